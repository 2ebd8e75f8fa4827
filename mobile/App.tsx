import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { useAccountSync } from './src/data/account';
import { restoreCache } from './src/data/persistedCache';
import { observeDeviceState, queryClient } from './src/data/queryClient';
import { restoreSession } from './src/data/session';
import { useSessionCache } from './src/data/useSessionCache';
import { useCvSync } from './src/hooks/useCvSync';
import { useLetterSync } from './src/hooks/useLetterSync';
import { useNotificationDelivery } from './src/hooks/useNotificationDelivery';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ServicesProvider, type AppServices } from './src/services';
import { getUserId } from './src/stores/session';
import { fontAssets, ThemeProvider } from './src/theme';

void SplashScreen.preventAutoHideAsync();

async function restoreStoredState(services: AppServices): Promise<void> {
  await restoreSession(services);
  await restoreCache(getUserId());
}

/** The screens, and the work that continues whichever of them is open. */
function AppContent(): ReactElement {
  useSessionCache();
  useAccountSync();
  useNotificationDelivery();
  useCvSync();
  useLetterSync();
  return <RootNavigator />;
}

export function App({ services }: { services: AppServices }): ReactElement | null {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // No step waits for the API, and a failed step must not leave the splash screen up.
    void Promise.allSettled([loadAsync(fontAssets), observeDeviceState(), restoreStoredState(services)]).then(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
  }, [services]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <QueryClientProvider client={queryClient}>
              <ThemeProvider>
                {/* A cached response can be the cause of the error, so a restart discards the cache. */}
                <ErrorBoundary onReset={() => queryClient.clear()}>
                  <AppContent />
                </ErrorBoundary>
              </ThemeProvider>
            </QueryClientProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
