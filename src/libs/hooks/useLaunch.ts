import { useEffect, useState } from 'react';

import type { Services } from '../../types/services';
import { startRuntime } from '../startRuntime';
import type { Runtime } from '../startRuntime';
import { loadStoredState } from '../store/persistence/loadStoredState';

type Launch =
  { status: 'ready'; runtime: Runtime } | { status: 'loading' | 'readFailed' | 'newerVersion' };

/** Loads the fonts and the stored state, then runs the app until the component unmounts. */
export function useLaunch(services: Services): Launch {
  const [launch, setLaunch] = useState<Launch>({ status: 'loading' });
  const [startError, setStartError] = useState<unknown>(null);

  useEffect(() => {
    let isMounted = true;
    let runtime: Runtime | undefined;

    async function launchApp(): Promise<void> {
      // If the fonts fail to load, text uses the system font.
      const [storageResult] = await Promise.allSettled([
        loadStoredState(services.storage),
        services.systemUi.loadFonts(),
      ]);
      if (!isMounted) return;

      if (storageResult.status === 'rejected') {
        setLaunch({ status: 'readFailed' });
      } else if (storageResult.value === 'newerVersion') {
        setLaunch({ status: 'newerVersion' });
      } else {
        runtime = startRuntime(services, storageResult.value);
        setLaunch({ status: 'ready', runtime });
      }
    }

    launchApp().catch(setStartError);
    return () => {
      isMounted = false;
      runtime?.dispose();
    };
  }, [services]);

  if (startError) throw startError;
  return launch;
}
