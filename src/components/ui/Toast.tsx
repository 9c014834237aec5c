import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CONTENT_COLUMN, FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/layout';
import { TOAST_MS, TRANSITION_MS } from '@/constants/timing';
import { useAppStores } from '@/hooks/useAppStores';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { IconTile } from './IconTile';

const APPEARANCES = {
  audioUnavailable: { icon: 'volume-mute', tone: 'accent' },
  saveFailed: { icon: 'alert-circle', tone: 'danger' },
  progressReset: { icon: 'checkmark', tone: 'soft' },
} as const;

export function Toast(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { toast, hideToast } = useStore(useAppStores().toastStore);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(t(`toast.${toast.kind}`));
    const timer = setTimeout(hideToast, TOAST_MS);
    return () => clearTimeout(timer);
  }, [hideToast, t, toast]);

  if (!toast) {
    return null;
  }
  return (
    <View style={[styles.container, { top: insets.top + SPACING.sm }]}>
      <Animated.View
        role="alert"
        entering={FadeIn.duration(TRANSITION_MS)}
        style={[
          styles.toast,
          {
            backgroundColor: colors.text,
            boxShadow: `${FLOATING_SHADOW} ${colors.shadow}`,
          },
        ]}
      >
        <IconTile size="small" {...APPEARANCES[toast.kind]} />
        <AppText variant="label" color="background" style={styles.message}>
          {t(`toast.${toast.kind}`)}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...CONTENT_COLUMN, position: 'absolute', pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,

    borderRadius: RADIUS.card,
  },
  message: { flex: 1 },
});
