import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

interface ProgressBarProps {
  value: number;
  total: number;
  isOnHero?: boolean;
}

/** Decorative: the figures always stand beside it as text. */
export function ProgressBar({ value, total, isOnHero = false }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const trackColor = isOnHero ? colors.heroOverlay : colors.surfaceMuted;
  const fillColor = isOnHero ? colors.heroAccent : colors.primary;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: trackColor }]}>
      <View
        style={[styles.bar, { width: `${(value / total) * 100}%`, backgroundColor: fillColor }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.pill },
});
