import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorFallback } from '@/components/common/ErrorFallback';
import { ToastHost } from '@/components/common/ToastHost';
import { FONT_ASSETS } from '@/constants/fonts';
import { RuntimeContext, useRuntime } from '@/hooks/useRuntime';
import { RootNavigator } from '@/navigation/RootNavigator';
import { watchForeground } from '@/services/device/connectivity';
import { type AppDependencies, createRuntime } from '@/stores/runtime';

/** Builds the services and stores once, and returns the root component. */
export function createApp(dependencies: AppDependencies): ComponentType {
  void preventAutoHideAsync();
  const runtime = createRuntime(dependencies);

  return function App(): ReactElement {
    return (
      <RuntimeContext value={runtime}>
        <I18nextProvider i18n={runtime.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <StatusBar style="auto" />
                <ErrorBoundary FallbackComponent={ErrorFallback}>
                  <LoadedApp />
                </ErrorBoundary>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </RuntimeContext>
    );
  };
}

/** Keeps the splash screen up until the fonts and local data are loaded. It needs no network. */
function LoadedApp(): ReactElement | null {
  const { languageStore, sessionStore } = useRuntime();
  const { showBoundary } = useErrorBoundary();
  const insets = useSafeAreaInsets();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    const { loadLanguage } = languageStore.getState();
    void Promise.all([
      loadAsync(FONT_ASSETS),
      loadLanguage(),
      sessionStore.getState().restoreSession(),
    ])
      .then(() => setIsLoaded(true), showBoundary)
      .finally(hide);
    return watchForeground(() => void loadLanguage());
  }, [languageStore, sessionStore, showBoundary]);

  if (!isLoaded) return null;
  return (
    <>
      <RootNavigator />
      <ToastHost topInset={insets.top} />
    </>
  );
}
