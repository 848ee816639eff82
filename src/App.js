import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { NEARBY_TARGET } from './domain/launchTarget';
import { useLaunch } from './hooks/useLaunch';
import { ServicesContext } from './hooks/useServices';
import { TickerProvider } from './hooks/useTicker';
import { ToastProvider } from './hooks/useToast';
import { AppNavigator } from './navigation/AppNavigator';
import { ErrorScreen } from './screens/ErrorScreen';
import { refreshScheduleIfDue } from './store/scheduleRefresh';

/** Renders nothing, so that the splash screen stays, until fonts and stored data are loaded. */
export function App({ services }) {
  const launch = useLaunch(services);

  if (!launch) return null;
  return <LaunchedApp services={services} store={launch.store} launchTarget={launch.target} />;
}

function LaunchedApp({ services, store, launchTarget }) {
  const [initialTarget, setInitialTarget] = useState(launchTarget);

  useEffect(() => {
    services.splashScreen.hide();
    store.dispatch(refreshScheduleIfDue());
  }, [services, store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary
          FallbackComponent={ErrorScreen}
          onError={(error) => services.logger.error(`Render failed: ${error.message}`)}
          // The launch target may be the screen that failed.
          onReset={() => setInitialTarget(NEARBY_TARGET)}
        >
          <ServicesContext value={services}>
            <Provider store={store}>
              <TickerProvider>
                <ToastProvider>
                  <AppNavigator initialTarget={initialTarget} />
                </ToastProvider>
              </TickerProvider>
            </Provider>
          </ServicesContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
