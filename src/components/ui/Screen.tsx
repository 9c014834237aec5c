import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';

/** Screens stay mounted behind the focused one, so only that one sets the status bar. */
function HeroStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

interface ScreenProps {
  children: ReactNode;
  /** Whether a hero surface lies under the status bar. */
  hasHeroTop?: boolean;
}

export function Screen({ children, hasHeroTop = false }: ScreenProps): ReactElement {
  const colors = useColors();
  return (
    <View role="main" style={[styles.screen, { backgroundColor: colors.background }]}>
      {hasHeroTop && <HeroStatusBar />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
