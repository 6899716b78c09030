import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/shared/ToastHost';
import { ServicesContext } from '@/contexts/ServicesContext';
import { useAppStartup } from '@/hooks/useAppStartup';
import { palette } from '@/theme/theme';
import type { PlatformServices } from '@/types/services.types';

import { AppNavigator } from './AppNavigator';
import { RecoveryScreen } from './RecoveryScreen';

const STARTUP_FAILURE_MESSAGE =
  'Your library could not be opened. Free up some storage or restart the phone, then try again.';
const RENDER_FAILURE_MESSAGE = 'Something went wrong while showing this screen.';

export function App({ services }: { services: PlatformServices }) {
  const { state, retryStartup } = useAppStartup(services);

  useEffect(() => {
    if (state.phase !== 'loading') {
      hideSplashScreen();
    }
  }, [state.phase]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="light" />
          {state.phase === 'failed' && (
            <RecoveryScreen
              error={state.error}
              fallbackMessage={STARTUP_FAILURE_MESSAGE}
              onRetry={retryStartup}
            />
          )}
          {state.phase === 'ready' && (
            <ErrorBoundary
              fallbackRender={({ error, resetErrorBoundary }) => (
                <RecoveryScreen
                  error={error}
                  fallbackMessage={RENDER_FAILURE_MESSAGE}
                  onRetry={resetErrorBoundary}
                />
              )}
            >
              <ServicesContext value={state.services}>
                <AppNavigator />
                <ToastHost />
              </ServicesContext>
            </ErrorBoundary>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.navy },
});
