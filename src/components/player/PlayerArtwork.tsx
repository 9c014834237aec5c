import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ArabicName } from '@/components/names/ArabicName';
import { Star } from '@/components/ui/Star';
import type { Name } from '@/content/types';
import { useContentLayout } from '@/hooks/useContentLayout';

/** The share of the screen's height that the titles and the controls leave free. */
const HEIGHT_RATIOS = { regular: 0.39, compact: 0.33, largeText: 0.24 };

/** The current name, inside a star as large as the screen allows. */
export function PlayerArtwork({ name }: { name: Name }): ReactElement {
  const { height } = useWindowDimensions();
  const { contentWidth, isShort, hasLargeText } = useContentLayout();
  const regularRatio = isShort ? HEIGHT_RATIOS.compact : HEIGHT_RATIOS.regular;
  const size = Math.min(
    contentWidth,
    height * (hasLargeText ? HEIGHT_RATIOS.largeText : regularRatio),
  );

  return (
    <Star size={size} fill="heroDeep" stroke="heroAccent">
      <Star size={size * 0.93} stroke="heroBorder">
        <ArabicName
          name={name}
          fontSize={size * 0.21}
          minFontSize={size * 0.14}
          maxWidth={size * 0.76}
        />
      </Star>
    </Star>
  );
}
