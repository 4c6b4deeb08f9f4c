import { QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { RootErrorBoundary, ThemeProvider, ToastHost } from './components/common';
import { ServicesContext } from './hooks/common/useServices';
import useLaunch from './hooks/useLaunch';
import './localization/i18n';
import RootNavigation from './navigation/RootNavigation';

/** `services` has the shape that `createDeviceServices` returns. */
export default function App({ services }) {
  const { runtime, isReady } = useLaunch(services);

  if (!isReady) return null;

  return (
    <ServicesContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemeProvider>
                <RootErrorBoundary>
                  <RootNavigation />
                </RootErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
