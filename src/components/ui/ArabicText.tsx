import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { ARABIC_PRESETS, type ArabicVariant, MAX_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

import { getLanguageProps, type StyledTextProps } from './AppText';

/** Android clips the marks of ٱ and آ at the start of a line without this room. */
const SIDE_PADDING_RATIO = 0.15;

interface ArabicTextProps extends StyledTextProps {
  variant?: ArabicVariant;
  /** Replaces the size of the preset. */
  fontSize?: number;
}

/** Every Arabic text goes through this component, for its font, direction and language. */
export function ArabicText({
  variant = 'body',
  color = 'text',
  align = 'right',
  fontSize = ARABIC_PRESETS[variant].fontSize,
  style,
  ...textProps
}: ArabicTextProps): ReactElement {
  const colors = useColors();
  const { fontFamily, lineHeightRatio } = ARABIC_PRESETS[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE.text}
      {...getLanguageProps('ar')}
      {...textProps}
      style={[
        {
          fontFamily,
          fontSize,
          lineHeight: Math.round(fontSize * lineHeightRatio),
          paddingHorizontal: Math.ceil(fontSize * SIDE_PADDING_RATIO),
          color: colors[color],
          textAlign: align,
          writingDirection: 'rtl',
        },
        style,
      ]}
    />
  );
}
