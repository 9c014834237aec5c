import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryHero } from '@/components/learn/SummaryHero';
import { SummaryScreen } from '@/components/learn/SummaryScreen';
import { NameSection } from '@/components/names/NameSection';
import { ScoreRing } from '@/components/ui/ScoreRing';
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
      <SummaryHero
        title={t('flashcards.finished')}
        message={t('progress.streak', { count: streak })}
      >
        <ScoreRing value={knownCount} total={knownCount + missedCount} />
      </SummaryHero>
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
