import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ArabicName } from '@/components/names/ArabicName';
import { Star } from '@/components/ui/Star';
import type { Name } from '@/content/types';
import { useContentLayout } from '@/hooks/useContentLayout';

/** The height of everything else on the Player, at the default text size. */
const RESERVED_HEIGHT = 370;
const MIN_SIZE = 160;
const MAX_SIZE = 420;

/** The current name, inside a star as large as the screen allows. */
export function PlayerArtwork({ name }: { name: Name }): ReactElement {
  const { height } = useWindowDimensions();
  const { contentWidth } = useContentLayout();
  const size = Math.max(
    MIN_SIZE,
    Math.min(MAX_SIZE, contentWidth * 0.92, height - RESERVED_HEIGHT),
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
