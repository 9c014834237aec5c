import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Star } from '@/components/ui/Star';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { findPairsBest } from '@/domain/gameResults';
import type { PairsLevel } from '@/domain/records';
import { useRecords } from '@/hooks/useAppStores';
import { formatPairsBest } from '@/locales/formatters';

export function LevelCard({
  level,
  onPress,
}: {
  level: PairsLevel;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const best = useRecords((records) => findPairsBest(records.pairsBests, level));
  const title = t('pairs.level', { level });
  return (
    <Card action={{ label: `${title}, ${formatPairsBest(best)}`, onPress }} style={styles.card}>
      <Star size={60} fill="accentSoft" stroke="accent">
        <AppText variant="heading" color="accentText" maxFontScale={MAX_FONT_SCALE.none}>
          {level}
        </AppText>
      </Star>
      <View style={styles.texts}>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`pairs.levelDescription.${level}`)}
        </AppText>
        <AppText variant="captionBold" color={best ? 'primary' : 'textSecondary'}>
          {formatPairsBest(best)}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
});
