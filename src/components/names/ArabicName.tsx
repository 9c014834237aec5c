import type { ReactElement } from 'react';

import type { StyledTextProps } from '@/components/ui/AppText';
import { ArabicText } from '@/components/ui/ArabicText';
import { MAX_FONT_SCALE } from '@/constants/typography';
import type { Name } from '@/content/types';

/** The widest name of one, two and three words in the name font, padding included, in em. */
const WIDTHS_BY_WORD_COUNT = [3.8, 4.9, 7.4] as const;

interface ArabicNameProps extends Pick<StyledTextProps, 'color' | 'align'> {
  name: Name;
  fontSize: number;
  /** The name shrinks to fit this width on one line. */
  maxWidth: number;
  /** Below this size, a name of several words wraps instead of shrinking. */
  minFontSize?: number;
}

/** The Arabic form of a name. It is never truncated, and never broken inside a word. */
export function ArabicName({
  name,
  fontSize,
  maxWidth,
  minFontSize = 0,
  color = 'heroAccent',
  align = 'center',
}: ArabicNameProps): ReactElement {
  const [wordWidth] = WIDTHS_BY_WORD_COUNT;
  const lineWidth = WIDTHS_BY_WORD_COUNT[name.arabic.split(' ').length - 1] ?? wordWidth;
  const preferredSize = Math.min(fontSize, Math.max(minFontSize, maxWidth / lineWidth));
  return (
    <ArabicText
      variant="name"
      color={color}
      align={align}
      fontSize={Math.floor(Math.min(preferredSize, maxWidth / wordWidth))}
      maxFontScale={MAX_FONT_SCALE.none}
      style={{ maxWidth }}
    >
      {name.arabic}
    </ArabicText>
  );
}
