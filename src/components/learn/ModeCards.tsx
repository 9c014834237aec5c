import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { getTheme } from '@/content/themes';
import { toLocalDate } from '@/domain/dates';
import { getPercent } from '@/domain/progressSummary';
import { useRecords, useToday } from '@/hooks/useAppStores';
import { useMasteredCount } from '@/hooks/useMasteredCount';
import { formatDuration, formatRelativeDate } from '@/locales/formatters';

import { ModeCard } from './ModeCard';

/** The four learning modes, each with its last result. */
export function ModeCards(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { flashcards, pairs, themeId } = useRecords((records) => records.lastResults);
  const quiz = useRecords((records) => records.quizResults.at(-1) ?? null);
  const theme = themeId && getTheme(themeId);
  const themeMasteredCount = useMasteredCount(theme?.nameIds ?? []);

  function formatDay(timestamp: string): string {
    return formatRelativeDate(toLocalDate(timestamp), today);
  }

  return (
    <View style={styles.grid}>
      <ModeCard
        mode="flashcards"
        lastResult={
          flashcards &&
          t('learn.flashcardResult', { ...flashcards, date: formatDay(flashcards.date) })
        }
        onPress={() => navigation.navigate('FlashcardSetup')}
      />
      <ModeCard
        mode="quiz"
        lastResult={
          quiz &&
          t('learn.quizResult', {
            percent: getPercent(quiz.correct, quiz.total),
            date: formatDay(quiz.date),
          })
        }
        onPress={() => navigation.navigate('QuizSetup')}
      />
      <ModeCard
        mode="pairs"
        lastResult={
          pairs && t('pairs.result', { count: pairs.moves, time: formatDuration(pairs.seconds) })
        }
        onPress={() => navigation.navigate('PairsSetup')}
      />
      <ModeCard
        mode="themes"
        lastResult={theme && `${theme.titleFr} · ${themeMasteredCount}/${theme.nameIds.length}`}
        onPress={() => navigation.navigate('ThemeList')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
