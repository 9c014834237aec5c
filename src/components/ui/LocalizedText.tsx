import type { ReactElement } from 'react';

import type { ArabicVariant, TextVariant } from '@/constants/typography';
import type { Language } from '@/content/types';

import { AppText, type StyledTextProps } from './AppText';
import { ArabicText } from './ArabicText';

/** The Arabic preset that looks as large as each Latin one. */
const ARABIC_VARIANTS = {
  heading: 'heading',
  body: 'body',
  bodySemiBold: 'body',
  label: 'body',
  caption: 'caption',
  captionBold: 'caption',
  small: 'small',
} satisfies Partial<Record<TextVariant, ArabicVariant>>;

export interface LocalizedTextProps extends StyledTextProps {
  language: Language;
  variant?: keyof typeof ARABIC_VARIANTS;
}

/** A text in one of the three translation languages. */
export function LocalizedText({
  language,
  variant = 'body',
  ...textProps
}: LocalizedTextProps): ReactElement {
  return language === 'ar' ? (
    <ArabicText variant={ARABIC_VARIANTS[variant]} {...textProps} />
  ) : (
    <AppText variant={variant} language={language} {...textProps} />
  );
}
