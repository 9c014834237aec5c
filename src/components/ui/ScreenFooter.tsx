import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

interface ScreenFooterProps {
  children: ReactNode;
  /** The line under which content scrolls. */
  hasSeparator?: boolean;
}

/** Holds a screen's main actions above the bottom safe area. */
export function ScreenFooter({ children, hasSeparator = true }: ScreenFooterProps): ReactElement {
  const colors = useColors();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.md);
  return (
    <View style={[hasSeparator && styles.separator, { borderColor: colors.border, paddingBottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  separator: { borderTopWidth: 1 },
  content: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingTop: SPACING.md },
});
