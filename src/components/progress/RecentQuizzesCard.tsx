import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { toLocalDate } from '@/domain/dates';
import { getRecentQuizResults, RECENT_QUIZ_RESULT_COUNT } from '@/domain/gameResults';
import type { QuizResult } from '@/domain/records';
import { useRecords, useToday } from '@/hooks/useAppStores';
import { useColors } from '@/hooks/useColors';
import { formatRelativeDate, formatShortDate } from '@/locales/formatters';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 6;

function ScoreBar({ result, isLatest }: { result: QuizResult; isLatest: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const today = useToday();
  const { correct, total } = result;
  const date = toLocalDate(result.date);
  const height = Math.max(MIN_BAR_HEIGHT, (correct / total) * MAX_BAR_HEIGHT);
  return (
    <Touchable
      aria-label={t('progress.quizLabel', {
        correct,
        total,
        date: formatRelativeDate(date, today),
      })}
      onPress={() => navigation.navigate('PastQuiz', { result })}
      style={styles.column}
    >
      <AppText variant="captionBold" maxFontScale={MAX_FONT_SCALE.control}>
        {correct}/{total}
      </AppText>
      <View
        style={[
          styles.bar,
          { height, backgroundColor: isLatest ? colors.primary : colors.primarySoft },
        ]}
      />
      <AppText
        variant="small"
        color="textSecondary"
        align="center"
        maxFontScale={MAX_FONT_SCALE.none}
      >
        {formatShortDate(date, today)}
      </AppText>
    </Touchable>
  );
}

export function RecentQuizzesCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const results = getRecentQuizResults(useRecords((records) => records.quizResults));

  if (results.length === 0) {
    return (
      <Card title={t('progress.quizzes')}>
        <AppText color="textSecondary">{t('progress.noQuiz')}</AppText>
        <Button
          tone="soft"
          label={t('progress.startQuiz')}
          onPress={() => navigation.navigate('QuizSetup')}
        />
      </Card>
    );
  }
  return (
    <Card title={t('progress.quizzes')}>
      <View style={styles.chart}>
        {results.map((result, index) => (
          <ScoreBar key={index} result={result} isLatest={index === results.length - 1} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  column: {
    width: `${100 / RECENT_QUIZ_RESULT_COUNT}%`,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  bar: { width: 34, borderRadius: RADIUS.tile - 2 },
});
