import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { StorageNotice } from '@/components/ui/StorageNotice';
import { Toast } from '@/components/ui/Toast';
import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { FONT_ASSETS } from '@/constants/fonts';
import { AppStoresContext } from '@/hooks/useAppStores';
import { ColorsContext } from '@/hooks/useColors';
import { FontScaleContext } from '@/hooks/useFontScale';
import { i18n } from '@/locales/i18n';
import { RootNavigation } from '@/navigation/RootNavigation';
import type { AppServices } from '@/services/appServices';
import { type AppStores, loadAppStores } from '@/stores/appStores';

void preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactElement | null {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  const { fontScale } = useWindowDimensions();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [stores, setStores] = useState<AppStores | null>(null);
  // After a font error the app opens in the system's fonts, instead of never leaving the splash.
  const isReady = stores !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadAppStores(services).then(setStores);
  }, [services]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ColorsContext value={colors}>
            <FontScaleContext value={fontScale}>
              <AppStoresContext value={stores}>
                <StatusBar style="auto" verticalBarBehaviorIOS="disabled" />
                <ErrorBoundary>
                  <RootNavigation />
                </ErrorBoundary>
                <StorageNotice />
                <Toast />
              </AppStoresContext>
            </FontScaleContext>
          </ColorsContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
