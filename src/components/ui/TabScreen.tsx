import { useScrollToTop } from '@react-navigation/native';
import { type ComponentRef, type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';

import { AppText } from './AppText';
import { Screen } from './Screen';

/** A titled tab whose content scrolls between the status bar and the floating tab bar. */
export function TabScreen({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const { contentPadding } = useTabBarLayout();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollRef);
  return (
    <Screen>
      <ScrollView
        ref={scrollRef}
        style={{ marginTop: insets.top }}
        contentContainerStyle={[styles.content, { paddingBottom: contentPadding }]}
      >
        <AppText role="heading" variant="screenTitle" style={styles.title}>
          {title}
        </AppText>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACING.md, paddingTop: SPACING.lg },
  title: { paddingHorizontal: SPACING.xs },
});
