import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryHero } from '@/components/learn/SummaryHero';
import { SummaryScreen } from '@/components/learn/SummaryScreen';
import { NameSection } from '@/components/names/NameSection';
import { StreakCard } from '@/components/progress/StreakCard';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { toLocalDate } from '@/domain/dates';
import { createFreeDeck } from '@/domain/flashcards';
import type { QuizResult } from '@/domain/records';
import { useToday } from '@/hooks/useAppStores';
import { formatRelativeDate } from '@/locales/formatters';

interface QuizResultsProps {
  result: QuizResult;
  /** Given only at the end of the quiz, not for a past one. */
  newlyMasteredIds?: readonly number[];
}

export function QuizResults({ result, newlyMasteredIds }: QuizResultsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { correct, total, missedIds, direction, date } = result;
  const hasMissedNames = missedIds.length > 0;

  function reviewMissedNames(): void {
    navigation.navigate('Flashcards', { deck: createFreeDeck(missedIds, Math.random) });
  }

  return (
    <SummaryScreen
      title={t('quiz.resultTitle')}
      action={
        hasMissedNames
          ? { label: t('summary.reviewMissed'), onPress: reviewMissedNames }
          : undefined
      }
    >
      <SummaryHero
        title={hasMissedNames ? t('quiz.correctCount', { count: correct }) : t('quiz.perfect')}
        message={`${t(`quiz.direction.${direction}`)} · ${formatRelativeDate(toLocalDate(date), today)}`}
      >
        <ScoreRing value={correct} total={total} />
      </SummaryHero>
      {newlyMasteredIds && (
        <>
          <StreakCard hasStrip={false} />
          <NameSection title={t('summary.newlyMastered')} nameIds={newlyMasteredIds} />
        </>
      )}
      <NameSection title={t('summary.missed')} nameIds={missedIds} />
    </SummaryScreen>
  );
}
