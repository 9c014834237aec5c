import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { findPairsBest } from '@/domain/gameResults';
import { PAIRS_LEVELS } from '@/domain/records';
import { useRecords } from '@/hooks/useAppStores';
import { useColors } from '@/hooks/useColors';
import { useContentLayout } from '@/hooks/useContentLayout';
import { formatDuration, formatPairsBest } from '@/locales/formatters';

/** The best result of each level. A tile starts a game at its level. */
export function PairsBestsCard(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const { isNarrow, hasLargeText } = useContentLayout();
  const bests = useRecords((records) => records.pairsBests);
  return (
    <Card title={t('progress.pairs')}>
      <View style={[styles.tiles, !hasLargeText && styles.inlineTiles]}>
        {PAIRS_LEVELS.map((level) => {
          const best = findPairsBest(bests, level);
          return (
            <Touchable
              key={level}
              aria-label={`${t('pairs.level', { level })}, ${formatPairsBest(best)}`}
              onPress={() => navigation.navigate('Pairs', { level })}
              style={[
                styles.tile,
                !hasLargeText && styles.inlineTile,
                { backgroundColor: colors.surfaceMuted },
              ]}
            >
              <AppText variant="caption" color="textSecondary">
                {t('pairs.level', { level })}
              </AppText>
              <AppText variant={isNarrow ? 'bodyBold' : 'cardTitle'} align="center">
                {best ? t('pairs.moveCount', { count: best.bestMoves }) : '—'}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {best ? formatDuration(best.bestSeconds) : t('progress.notPlayed')}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.sm },
  inlineTiles: { flexDirection: 'row' },
  tile: { alignItems: 'center', paddingVertical: SPACING.sm + 2, borderRadius: RADIUS.button },
  inlineTile: { flex: 1 },
});
