import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface DialogProps {
  icon: IconName;
  title: string;
  message?: string;
  children?: ReactNode;
  confirm?: { label: string; onPress: () => void; isDestructive?: boolean };
  /** Also runs for Android's back button. */
  dismiss: { label: string; onPress: () => void };
}

/** The dialog is open while it is mounted. */
export function Dialog({
  icon,
  title,
  message,
  children,
  confirm,
  dismiss,
}: DialogProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isDestructive = confirm?.isDestructive ?? false;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={dismiss.onPress}
    >
      <ScrollView
        bounces={false}
        style={{ backgroundColor: colors.scrim }}
        contentContainerStyle={[
          styles.backdrop,
          { paddingTop: insets.top + SPACING.lg, paddingBottom: insets.bottom + SPACING.lg },
        ]}
      >
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <View style={styles.texts}>
            <IconTile icon={icon} size="large" tone={isDestructive ? 'danger' : 'soft'} />
            <AppText role="heading" variant="heading" align="center">
              {title}
            </AppText>
            {message !== undefined && (
              <AppText color="textSecondary" align="center">
                {message}
              </AppText>
            )}
          </View>
          {children}
          <View style={styles.buttons}>
            {confirm && (
              <Button
                label={confirm.label}
                onPress={confirm.onPress}
                tone={isDestructive ? 'danger' : 'primary'}
              />
            )}
            <Button {...dismiss} tone={confirm ? 'neutral' : 'primary'} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: SPACING.lg,
    padding: SPACING.lg + SPACING.xs,
    borderRadius: RADIUS.header,
  },
  texts: { alignItems: 'center', gap: SPACING.md },
  buttons: { gap: SPACING.sm },
});
