import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { ARABIC_PRESETS, type ArabicVariant, MAX_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';
import { useFontScale } from '@/hooks/useFontScale';

import { getLanguageProps, type StyledTextProps } from './AppText';

/** Android clips the marks of ٱ and آ at the start of a line without this room. */
const SIDE_PADDING_RATIO = 0.15;
/** Scheherazade's own line height. Under a tighter one, phones clip the top marks of a first line. */
const NATURAL_LINE_HEIGHT_RATIO = 2.04;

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
  maxFontScale = MAX_FONT_SCALE.text,
  style,
  ...textProps
}: ArabicTextProps): ReactElement {
  const colors = useColors();
  const { fontFamily, lineHeightRatio } = ARABIC_PRESETS[variant];
  const scaledSize = fontSize * useFontScale(maxFontScale);
  const topRoom = Math.ceil(scaledSize * Math.max(0, NATURAL_LINE_HEIGHT_RATIO - lineHeightRatio));
  return (
    <Text
      allowFontScaling={false}
      {...getLanguageProps('ar')}
      {...textProps}
      style={[
        {
          fontFamily,
          fontSize: scaledSize,
          lineHeight: Math.round(scaledSize * lineHeightRatio),
          paddingTop: topRoom,
          marginTop: -topRoom,
          paddingHorizontal: Math.ceil(scaledSize * SIDE_PADDING_RATIO),
          color: colors[color],
          textAlign: align,
          writingDirection: 'rtl',
        },
        style,
      ]}
    />
  );
}
