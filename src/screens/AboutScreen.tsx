import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutHero } from '@/components/settings/AboutHero';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { StackScreen } from '@/components/ui/StackScreen';

import audioCredit from '../../assets/audio/credit.json';

const SECTIONS = ['privacy', 'list', 'texts', 'verses', 'fonts'] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('about.title')}>
      <AboutHero />
      {SECTIONS.map((section) => (
        <Card key={section} title={t(`about.${section}.title`)}>
          <AppText>{t(`about.${section}.text`)}</AppText>
        </Card>
      ))}
      <Card title={t('about.audio')}>
        <AppText>{audioCredit.text}</AppText>
        {audioCredit.licenseUrl !== null && (
          <AppText selectable variant="caption" color="textSecondary">
            {audioCredit.licenseUrl}
          </AppText>
        )}
      </Card>
    </StackScreen>
  );
}
