import { useState } from 'react';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { RuntimeProvider } from './RuntimeProvider';
import { LaunchFailureScreen } from './screens/LaunchFailureScreen';
import { useLaunch } from '../libs/hooks/useLaunch';
import type { Services } from '../types/services';

type AppProps = { services: Services };

function AppContent({
  services,
  onRelaunch,
}: AppProps & { onRelaunch(): void }): ReactElement | null {
  const launch = useLaunch(services);

  // The splash screen is still visible.
  if (launch.status === 'loading') return null;
  if (launch.status !== 'ready') {
    return (
      <LaunchFailureScreen failure={launch.status} services={services} onRelaunch={onRelaunch} />
    );
  }

  return (
    <RuntimeProvider runtime={launch.runtime}>
      <RootNavigator />
    </RuntimeProvider>
  );
}

export function App({ services }: AppProps): ReactElement {
  const [launchCount, setLaunchCount] = useState(1);

  function relaunchApp(): void {
    setLaunchCount(launchCount + 1);
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary
          key={launchCount}
          fallback={
            <LaunchFailureScreen
              failure="unexpectedError"
              services={services}
              onRelaunch={relaunchApp}
            />
          }
        >
          <AppContent services={services} onRelaunch={relaunchApp} />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
