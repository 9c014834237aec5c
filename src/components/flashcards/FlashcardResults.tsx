import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoreHero } from '@/components/learn/ScoreHero';
import { SummaryScreen } from '@/components/learn/SummaryScreen';
import { NameSection } from '@/components/names/NameSection';
import { StatTiles } from '@/components/ui/StatTiles';
import { useCurrentStreak } from '@/hooks/useAppStores';
import type { FlashcardSummary } from '@/hooks/useFlashcardSession';

interface FlashcardResultsProps {
  title: string;
  summary: FlashcardSummary;
  onReviewMissed: () => void;
}

export function FlashcardResults({
  title,
  summary: { knownCount, missedIds, newlyMasteredIds },
  onReviewMissed,
}: FlashcardResultsProps): ReactElement {
  const { t } = useTranslation();
  const streak = useCurrentStreak();
  const missedCount = missedIds.length;
  return (
    <SummaryScreen
      title={title}
      action={
        missedCount > 0 ? { label: t('summary.reviewMissed'), onPress: onReviewMissed } : undefined
      }
    >
      <ScoreHero
        score={knownCount}
        total={knownCount + missedCount}
        title={t('flashcards.finished')}
        message={t('progress.streak', { count: streak })}
      />
      <StatTiles
        stats={[
          { value: knownCount, label: t('flashcards.knownCount', { count: knownCount }) },
          { value: missedCount, label: t('flashcards.toReviewCount') },
        ]}
      />
      <NameSection title={t('summary.newlyMastered')} nameIds={newlyMasteredIds} />
      <NameSection title={t('summary.missed')} nameIds={missedIds} />
    </SummaryScreen>
  );
}
