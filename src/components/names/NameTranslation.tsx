import type { ReactElement } from 'react';

import { LocalizedText, type LocalizedTextProps } from '@/components/ui/LocalizedText';
import { getTranslation } from '@/content/names';
import type { Name } from '@/content/types';
import { useLanguage } from '@/hooks/useAppStores';

interface NameTranslationProps extends Omit<LocalizedTextProps, 'language'> {
  name: Name;
}

/** The short translation of a name, in the selected language. */
export function NameTranslation({ name, ...textProps }: NameTranslationProps): ReactElement {
  const language = useLanguage();
  return (
    <LocalizedText language={language} {...textProps}>
      {getTranslation(name, language)}
    </LocalizedText>
  );
}
