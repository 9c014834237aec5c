import type { TextStyle } from 'react-native';

import type { FontFamily } from './fonts';

type TextPreset = TextStyle & { fontFamily: FontFamily; fontSize: number; lineHeight: number };

export const TEXT_PRESETS = {
  figure: { fontFamily: 'Lora_600SemiBold', fontSize: 34, lineHeight: 42 },
  screenTitle: { fontFamily: 'Lora_600SemiBold', fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: 'Lora_600SemiBold', fontSize: 22, lineHeight: 29 },
  cardTitle: { fontFamily: 'Lora_600SemiBold', fontSize: 18, lineHeight: 24 },
  body: { fontFamily: 'Figtree_400Regular', fontSize: 16, lineHeight: 23 },
  bodySemiBold: { fontFamily: 'Figtree_600SemiBold', fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: 'Figtree_700Bold', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'Figtree_600SemiBold', fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: 'Figtree_400Regular', fontSize: 13.5, lineHeight: 19 },
  captionBold: { fontFamily: 'Figtree_700Bold', fontSize: 13.5, lineHeight: 18 },
  small: { fontFamily: 'Figtree_600SemiBold', fontSize: 12, lineHeight: 15 },
  tiny: { fontFamily: 'Figtree_700Bold', fontSize: 10.5, lineHeight: 14 },
  overline: {
    fontFamily: 'Figtree_700Bold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextPreset>;

export type TextVariant = keyof typeof TEXT_PRESETS;

interface ArabicPreset {
  fontFamily: FontFamily;
  fontSize: number;
  lineHeightRatio: number;
}

export const ARABIC_PRESETS = {
  name: { fontFamily: 'ScheherazadeNew_600SemiBold', fontSize: 27, lineHeightRatio: 1.9 },
  invocation: { fontFamily: 'ScheherazadeNew_400Regular', fontSize: 25, lineHeightRatio: 1.9 },
  heading: { fontFamily: 'ScheherazadeNew_400Regular', fontSize: 25, lineHeightRatio: 1.9 },
  body: { fontFamily: 'ScheherazadeNew_400Regular', fontSize: 21, lineHeightRatio: 1.9 },
  caption: { fontFamily: 'ScheherazadeNew_400Regular', fontSize: 17, lineHeightRatio: 1.7 },
  small: { fontFamily: 'ScheherazadeNew_400Regular', fontSize: 14, lineHeightRatio: 1.6 },
  verse: { fontFamily: 'AmiriQuran_400Regular', fontSize: 24, lineHeightRatio: 2.6 },
} satisfies Record<string, ArabicPreset>;

export type ArabicVariant = keyof typeof ARABIC_PRESETS;

/** Limits of the system text scale: reading text doubles, text in a fixed shape grows less. */
export const MAX_FONT_SCALE = { text: 2, title: 1.5, control: 1.2, none: 1 } as const;

/** A text field takes no line height, which would misplace its text on iOS. */
export const INPUT_PRESET = {
  fontFamily: TEXT_PRESETS.body.fontFamily,
  fontSize: TEXT_PRESETS.body.fontSize,
};
