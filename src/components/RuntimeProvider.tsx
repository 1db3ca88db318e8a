import { useSyncExternalStore } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider as StoreProvider } from 'react-redux';

import { ThemeProvider } from './ThemeProvider';
import { RuntimeContext } from '../libs/RuntimeContext';
import type { Runtime } from '../libs/startRuntime';
import { selectSettings } from '../libs/store/slices/settingsSlice';

type RuntimeProviderProps = { runtime: Runtime; children: ReactNode };

/** Provides the services, the store, the translations and the user's theme. */
export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactElement {
  const { store, i18n, services } = runtime;
  const theme = useSyncExternalStore(store.subscribe, () => selectSettings(store.getState()).theme);

  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider theme={theme} systemUi={services.systemUi}>
            {children}
          </ThemeProvider>
        </I18nextProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
