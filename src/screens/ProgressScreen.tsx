import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompletionCard } from '@/components/progress/CompletionCard';
import { MasteryHero } from '@/components/progress/MasteryHero';
import { MasteryMosaic } from '@/components/progress/MasteryMosaic';
import { PairsBestsCard } from '@/components/progress/PairsBestsCard';
import { RecentQuizzesCard } from '@/components/progress/RecentQuizzesCard';
import { StreakCard } from '@/components/progress/StreakCard';
import { ThemeMasteryCard } from '@/components/progress/ThemeMasteryCard';
import { Deferred } from '@/components/ui/Deferred';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabScreen } from '@/components/ui/TabScreen';
import { hasLearningHistory } from '@/domain/progressSummary';
import { useRecords } from '@/hooks/useAppStores';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasHistory = useRecords(hasLearningHistory);
  return (
    <TabScreen title={t('tabs.Progress')}>
      <MasteryHero />
      <CompletionCard />
      <StreakCard hasStrip={hasHistory} />
      {hasHistory ? (
        <Deferred>
          <MasteryMosaic />
          <RecentQuizzesCard />
          <PairsBestsCard />
          <ThemeMasteryCard />
        </Deferred>
      ) : (
        <EmptyState
          icon="school"
          title={t('progress.emptyTitle')}
          message={t('progress.emptyMessage')}
          action={{
            label: t('tabs.Learn'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Learn' }),
          }}
        />
      )}
    </TabScreen>
  );
}
