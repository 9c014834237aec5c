import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LANGUAGES } from '@/content/types';
import { useAppStores, useLanguage } from '@/hooks/useAppStores';
import { updateSettings } from '@/stores/recordStore';

export function LanguageControl(): ReactElement {
  const { t } = useTranslation();
  const { recordStore } = useAppStores();
  const selectedLanguage = useLanguage();
  return (
    <SegmentedControl
      label={t('settings.language')}
      options={LANGUAGES.map((value) => ({
        value,
        language: value,
        label: t(`settings.languageName.${value}`),
      }))}
      value={selectedLanguage}
      onChange={(language) => updateSettings(recordStore, { language })}
    />
  );
}
