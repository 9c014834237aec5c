import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MAX_FONT_SCALE, TEXT_PRESETS, type TextVariant } from '@/constants/typography';
import type { Language } from '@/content/types';
import { useColors } from '@/hooks/useColors';
import { useFontScale } from '@/hooks/useFontScale';

const TITLE_FONT_SIZE = 22;

export interface StyledTextProps extends Omit<TextProps, 'maxFontSizeMultiplier'> {
  /** The limit of the system text scale. */
  maxFontScale?: number;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

interface AppTextProps extends StyledTextProps {
  variant?: TextVariant;
  /** For text that is not French. Arabic goes through `ArabicText`. */
  language?: Language;
}

/** Declares the language of a text, so that a screen reader uses the matching voice. */
export function getLanguageProps(language: Language): TextProps & { lang: Language } {
  return { accessibilityLanguage: language, lang: language };
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  language,
  maxFontScale,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const { fontSize, lineHeight } = TEXT_PRESETS[variant];
  const defaultMaxScale = fontSize >= TITLE_FONT_SIZE ? MAX_FONT_SCALE.title : MAX_FONT_SCALE.text;
  const scale = useFontScale(maxFontScale ?? defaultMaxScale);
  const scaledStyle = scale !== 1 && { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return (
    <Text
      allowFontScaling={false}
      {...(language && getLanguageProps(language))}
      {...textProps}
      style={[styles[variant], scaledStyle, { color: colors[color], textAlign: align }, style]}
    />
  );
}

const styles = StyleSheet.create(TEXT_PRESETS);
