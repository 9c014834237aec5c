import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DailyBanner } from '@/components/learn/DailyBanner';
import { ModeCards } from '@/components/learn/ModeCards';
import { TabScreen } from '@/components/ui/TabScreen';

export function LearnScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.Learn')}>
      <DailyBanner />
      <ModeCards />
    </TabScreen>
  );
}
