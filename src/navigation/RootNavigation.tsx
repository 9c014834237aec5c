import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { isNameId } from '@/content/names';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useAppStores } from '@/hooks/useAppStores';
import { useColors } from '@/hooks/useColors';

import type { StackParamList } from './routes';
import { StackNavigator } from './StackNavigator';

export function RootNavigation(): ReactElement {
  const colors = useColors();
  const { reminderScheduler } = useAppStores().services;
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  useAppLifecycle();

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    return reminderScheduler.subscribeToTaps((nameId) => {
      // One action, so that a drill in progress confirms or cancels the whole of it.
      navigationRef.reset({
        routes: [
          { name: 'Tabs' },
          ...(isNameId(nameId) ? [{ name: 'NameDetail' as const, params: { nameId } }] : []),
        ],
      });
    });
  }, [isReady, navigationRef, reminderScheduler]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <StackNavigator />
    </NavigationContainer>
  );
}
