import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MASTERY_COLORS } from '@/components/names/MasteryBadge';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Star } from '@/components/ui/Star';
import { SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { CORRECT_ANSWERS_TO_MASTER, getMasteryStepCount, getProgress } from '@/domain/mastery';
import type { NameProgress } from '@/domain/records';
import { getNextReviewDay } from '@/domain/review';
import { useAppStores, useRecords, useToday } from '@/hooks/useAppStores';
import { formatRelativeDate } from '@/locales/formatters';

const LABEL_COLORS = { new: 'textSecondary', learning: 'accentText', mastered: 'primary' } as const;

function MasterySteps({ progress }: { progress: NameProgress }): ReactElement {
  const { t } = useTranslation();
  const { state } = progress;
  const stepCount = getMasteryStepCount(progress);
  const stepColor = MASTERY_COLORS[state].stroke;
  return (
    <View style={styles.steps}>
      {Array.from({ length: CORRECT_ANSWERS_TO_MASTER }, (_, index) => (
        <Star
          key={index}
          size={18}
          fill={index < stepCount ? stepColor : 'transparent'}
          stroke={stepColor}
        />
      ))}
      <AppText
        variant="captionBold"
        color={LABEL_COLORS[state]}
        maxFontScale={MAX_FONT_SCALE.title}
        style={styles.stateLabel}
      >
        {t(`detail.status.${state}`, { stepCount, total: CORRECT_ANSWERS_TO_MASTER })}
      </AppText>
    </View>
  );
}

/** The mastery of a name, its next review day, and the button that marks it. */
export function MasteryFooter({ nameId }: { nameId: number }): ReactElement {
  const { t } = useTranslation();
  const { learningActions } = useAppStores();
  const today = useToday();
  const progress = getProgress(
    useRecords((records) => records.progress),
    nameId,
  );
  const reviewEntry = useRecords((records) => records.reviewSchedule[nameId]);
  const reviewDay = getNextReviewDay(reviewEntry, progress, today);

  return (
    <ScreenFooter>
      <View style={styles.statusLine}>
        <MasterySteps progress={progress} />
        {reviewDay !== null && (
          <AppText variant="caption" color="textSecondary" maxFontScale={MAX_FONT_SCALE.title}>
            {t('detail.nextReview', {
              date: formatRelativeDate(reviewDay, today),
            })}
          </AppText>
        )}
      </View>
      {progress.state === 'mastered' ? (
        <Button
          tone="accent"
          icon="refresh"
          label={t('detail.markForReview')}
          onPress={() => learningActions.markNameForReview(nameId)}
        />
      ) : (
        <Button
          icon="checkmark-circle"
          label={t('detail.markAsLearned')}
          onPress={() => learningActions.markNameAsLearned(nameId)}
        />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
  steps: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 2 },
  stateLabel: { marginHorizontal: SPACING.xs },
});
