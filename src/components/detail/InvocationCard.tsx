import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ArabicText } from '@/components/ui/ArabicText';
import { Card } from '@/components/ui/Card';
import { getInvocationTranslation } from '@/content/names';
import type { Language, Name } from '@/content/types';

export function InvocationCard({
  name,
  language,
}: {
  name: Name;
  language: Language;
}): ReactElement {
  const { t } = useTranslation();
  const translation = getInvocationTranslation(name, language);
  return (
    <Card title={t('detail.invocation')}>
      <ArabicText variant="invocation">{name.invocationAr}</ArabicText>
      <AppText variant="caption" color="textSecondary">
        {name.invocationPhonetic}
      </AppText>
      {translation !== null && <AppText language={language}>{translation}</AppText>}
    </Card>
  );
}
