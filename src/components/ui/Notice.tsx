import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** An explanation of why something cannot go ahead, with an optional action below it. */
export function Notice({
  message,
  children,
}: {
  message: string;
  children?: ReactNode;
}): ReactElement {
  const colors = useColors();
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor: colors.accentSoft }]}>
      <View style={styles.line}>
        <Icon name="information-circle" color="accentText" />
        <AppText role="alert" variant="caption" color="accentText" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.button },
  line: { flexDirection: 'row', gap: SPACING.sm },
  message: { flex: 1 },
});
