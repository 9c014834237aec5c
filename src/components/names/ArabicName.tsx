import type { ReactElement } from 'react';

import type { StyledTextProps } from '@/components/ui/AppText';
import { ArabicText } from '@/components/ui/ArabicText';
import { MAX_FONT_SCALE } from '@/constants/typography';
import type { Name } from '@/content/types';

/** The widest that the letters of a name get, on average, as a share of the font size. */
const LETTER_WIDTH_RATIO = 0.44;

interface ArabicNameProps extends StyledTextProps {
  name: Name;
  fontSize: number;
  /** A long name shrinks to fit this width on one line. */
  maxWidth: number;
  /** Below this size, a long name wraps instead of shrinking. */
  minFontSize?: number;
}

/** The Arabic form of a name, which is never truncated. */
export function ArabicName({
  name,
  fontSize,
  maxWidth,
  minFontSize = 0,
  ...textProps
}: ArabicNameProps): ReactElement {
  const fittingSize = Math.floor(maxWidth / (name.arabicPlain.length * LETTER_WIDTH_RATIO));
  return (
    <ArabicText
      variant="name"
      color="heroAccent"
      align="center"
      fontSize={Math.max(minFontSize, Math.min(fontSize, fittingSize))}
      maxFontSizeMultiplier={MAX_FONT_SCALE.none}
      {...textProps}
    >
      {name.arabic}
    </ArabicText>
  );
}
