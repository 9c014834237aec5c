import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of a rounded card, so that a virtualised list can look like one card. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {children}
    </View>
  );
}

/** A rounded card with a separator between its children. */
export function RowGroup({ children, ...viewProps }: ViewProps): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View {...viewProps}>
      {Children.map(rows, (row, index) => (
        <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderLeftWidth: 1, borderRightWidth: 1, borderBottomWidth: 1 },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
