import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from '@/constants/layout';

import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface StackScreenProps extends Pick<ScreenHeaderProps, 'title' | 'exitKind'> {
  children: ReactNode;
  footer?: ReactNode;
}

/** A header, scrolling content and an optional footer, all kept clear of the keyboard. */
export function StackScreen({ children, footer, ...headerProps }: StackScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.lg + (footer ? 0 : insets.bottom);
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <ScreenHeader {...headerProps} />
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { ...CONTENT_COLUMN, gap: SPACING.md, paddingTop: SPACING.xs },
});
