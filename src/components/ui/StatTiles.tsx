import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';
import { Card } from './Card';

interface StatTilesProps {
  stats: readonly { value: string | number; label: string }[];
}

/** A row of figures, each above its label. */
export function StatTiles({ stats }: StatTilesProps): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={styles.cell}
        >
          <Card style={styles.tile}>
            <AppText variant="screenTitle" color="primary">
              {value}
            </AppText>
            <AppText
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontScale={MAX_FONT_SCALE.title}
            >
              {label}
            </AppText>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1 },
  tile: { flexGrow: 1, alignItems: 'center', gap: 0, padding: SPACING.md },
});
