import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ToastHost } from '../components/modals/ToastHost';
import { PlatformContext } from '../hooks/usePlatform';
import type { PlatformServices } from '../platform/PlatformServices';
import { MoveSetupScreen } from '../screens/moveSetup/MoveSetupScreen';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { LockProvider } from './providers/LockProvider';
import { MoveProvider } from './providers/MoveProvider';
import { OverlayProvider } from './providers/OverlayProvider';
import { ReminderProvider } from './providers/ReminderProvider';
import { StorageProvider } from './providers/StorageProvider';
import { ThemeProvider } from './providers/ThemeProvider';
import { TodayProvider } from './providers/TodayProvider';

export function App({
  platform,
}: {
  platform: PlatformServices;
}): ReactElement {
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={platform}>
          <ThemeProvider>
            <ErrorBoundary>
              <StorageProvider>
                <LockProvider>
                  <TodayProvider>
                    <ReminderProvider>
                      <MoveProvider
                        fallback={
                          <OverlayProvider>
                            <MoveSetupScreen />
                          </OverlayProvider>
                        }
                      >
                        <OverlayProvider>
                          <RootNavigator />
                        </OverlayProvider>
                      </MoveProvider>
                    </ReminderProvider>
                  </TodayProvider>
                  <ToastHost />
                </LockProvider>
              </StorageProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
