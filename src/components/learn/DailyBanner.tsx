import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArabicName } from '@/components/names/ArabicName';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HeroSurface } from '@/components/ui/HeroSurface';
import { Icon } from '@/components/ui/Icon';
import { Star } from '@/components/ui/Star';
import { SPACING } from '@/constants/layout';
import { getName } from '@/content/names';
import { createDailyPlan, type DailyPlan } from '@/domain/dailyPlan';
import { createDailyDeck } from '@/domain/flashcards';
import { useRecords, useToday } from '@/hooks/useAppStores';
import { useContentLayout } from '@/hooks/useContentLayout';
import { formatRelativeDate } from '@/locales/formatters';

const ARTWORK_WIDTH_RATIO = 0.38;

interface BannerTexts {
  title: string;
  message: string | null;
  buttonLabel: string;
}

function getBannerTexts(plan: DailyPlan, today: string, t: TFunction): BannerTexts {
  const reviewCount = plan.reviewIds.length;
  const firstTimeCount = plan.firstTimeIds.length;

  if (plan.status === 'firstDay') {
    return {
      title: t('daily.firstDay', { count: firstTimeCount }),
      message: t('daily.firstDayMessage'),
      buttonLabel: t('common.start'),
    };
  }
  if (plan.status === 'due') {
    const parts = [
      reviewCount > 0 && t('daily.toReview', { count: reviewCount }),
      firstTimeCount > 0 && t('daily.toDiscover', { count: firstTimeCount }),
    ];
    return {
      title: parts.filter(Boolean).join(',\n'),
      message: null,
      buttonLabel: t('common.start'),
    };
  }
  return {
    title: t(`daily.${plan.status}`),
    message:
      plan.nextReviewDate &&
      t('daily.nextReview', { date: formatRelativeDate(plan.nextReviewDate, today) }),
    buttonLabel:
      firstTimeCount > 0
        ? t('daily.learnMore', { count: firstTimeCount })
        : t('daily.practice', { count: reviewCount }),
  };
}

/** The "Séance du jour" banner. */
export function DailyBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contentWidth, isNarrow, hasLargeText } = useContentLayout();
  const today = useToday();
  const progress = useRecords((records) => records.progress);
  const reviewSchedule = useRecords((records) => records.reviewSchedule);

  const plan = createDailyPlan({ progress, reviewSchedule }, today);
  const { title, message, buttonLabel } = getBannerTexts(plan, today, t);
  const isDone = plan.status === 'done';
  const featuredNameId = plan.firstTimeIds[0] ?? plan.reviewIds[0];
  const artwork =
    isDone || featuredNameId === undefined ? (
      <Star size={64} fill="heroAccent">
        <Icon name="checkmark" color="onHeroAccent" size={30} />
      </Star>
    ) : (
      <ArabicName
        name={getName(featuredNameId)}
        fontSize={38}
        minFontSize={24}
        maxWidth={contentWidth * ARTWORK_WIDTH_RATIO}
      />
    );

  return (
    <HeroSurface style={styles.banner}>
      <AppText role="heading" variant="overline" color="heroAccent">
        {t('daily.title')}
      </AppText>
      <View style={styles.body}>
        <View style={styles.texts}>
          <AppText variant={isNarrow ? 'cardTitle' : 'heading'} color="onHero">
            {title}
          </AppText>
          {message !== null && (
            <AppText variant="caption" color="onHeroSecondary">
              {message}
            </AppText>
          )}
        </View>
        {!hasLargeText && artwork}
      </View>
      <Button
        label={buttonLabel}
        tone={isDone ? 'overlay' : 'gold'}
        onPress={() =>
          navigation.navigate('Flashcards', {
            deck: createDailyDeck(plan.reviewIds, plan.firstTimeIds),
          })
        }
      />
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.sm },
  body: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
  texts: { flex: 1, gap: SPACING.xs },
});
