import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroSurface } from '@/components/ui/HeroSurface';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { NAME_COUNT } from '@/content/names';
import { countMasteryStates } from '@/domain/progressSummary';
import { MASTERY_STATES } from '@/domain/records';
import { useRecords } from '@/hooks/useAppStores';
import { useColors } from '@/hooks/useColors';
import { useContentLayout } from '@/hooks/useContentLayout';

/** The ring, and the count of each mastery state, which opens the names in that state. */
export function MasteryHero(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const { isNarrow, hasLargeText } = useContentLayout();
  const counts = countMasteryStates(useRecords((records) => records.progress));
  const dotStyles = {
    mastered: { backgroundColor: colors.heroSuccess },
    learning: { backgroundColor: colors.heroAccent },
    new: { borderWidth: 1, borderColor: colors.onHeroSecondary },
  };

  return (
    <HeroSurface
      style={[styles.hero, isNarrow && styles.narrowHero, hasLargeText && styles.stackedHero]}
    >
      <ScoreRing
        value={counts.mastered}
        total={NAME_COUNT}
        label={t('mastery.ratio', { count: counts.mastered, total: NAME_COUNT })}
      />
      <View style={hasLargeText ? styles.stackedCounts : styles.counts}>
        {MASTERY_STATES.map((masteryState) => (
          <Touchable
            key={masteryState}
            aria-label={`${t(`mastery.group.${masteryState}`)}, ${counts[masteryState]}`}
            onPress={() => navigation.navigate('NamesByState', { masteryState })}
            style={styles.countRow}
          >
            <View style={[styles.dot, dotStyles[masteryState]]} />
            <AppText color="onHeroSecondary" style={styles.countLabel}>
              {t(`mastery.group.${masteryState}`)}
            </AppText>
            <AppText variant="bodyBold" color="onHero">
              {counts[masteryState]}
            </AppText>
          </Touchable>
        ))}
      </View>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.md,
  },
  narrowHero: { gap: SPACING.md, paddingHorizontal: SPACING.md },
  stackedHero: { flexDirection: 'column' },
  counts: { flex: 1 },
  stackedCounts: { alignSelf: 'stretch' },
  countRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
  countLabel: { flex: 1 },
});
