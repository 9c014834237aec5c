import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { MAX_FONT_SCALE } from '@/constants/typography';
import { getPercent } from '@/domain/progressSummary';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';

const RING_SIZE = 124;
const RING_WIDTH = 10;

interface ScoreRingProps {
  value: number;
  total: number;
  /** Defaults to reading the figures as a score. */
  label?: string;
}

/** A ring around "value/total" and its percentage, for a hero surface. It is gold when full. */
export function ScoreRing({ value, total, label }: ScoreRingProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const percent = getPercent(value, total);
  const percentText = t('common.percent', { percent });
  const textProps = { maxFontScale: MAX_FONT_SCALE.none };
  return (
    <View
      accessible
      role="img"
      aria-label={`${label ?? t('summary.score', { score: value, total })},  ${percentText}`}
    >
      <CircularProgress
        size={RING_SIZE}
        width={RING_WIDTH}
        fill={percent}
        rotation={0}
        lineCap="round"
        tintColor={value === total ? colors.heroAccent : colors.heroSuccess}
        backgroundColor={colors.heroOverlay}
      />
      <View style={styles.center}>
        <AppText variant="figure" color="onHero" {...textProps}>
          {value}
          <AppText color="onHero" style={styles.total} {...textProps}>
            /{total}
          </AppText>
        </AppText>
        <AppText variant="caption" color="onHeroSecondary" style={styles.percent} {...textProps}>
          {percentText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  // A nested line height would replace that of the figure and clip it on Android.
  total: { lineHeight: undefined },
  percent: { marginTop: -4 },
});
