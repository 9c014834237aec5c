import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN } from '@/constants/layout';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <View style={styles.content}>
        <EmptyState
          icon="refresh"
          title={t('error.title')}
          message={t('error.message')}
          action={{ label: t('error.retry'), onPress: onRetry }}
        />
      </View>
    </Screen>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <ErrorScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flex: 1, justifyContent: 'center' },
});
