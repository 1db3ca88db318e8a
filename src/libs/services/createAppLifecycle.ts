import { AppState } from 'react-native';

import type { AppLifecycle } from '../../types/device';

export function createAppLifecycle(): AppLifecycle {
  return {
    addForegroundListener(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        // Under a system prompt, iOS reports `inactive`. Android reports `background`.
        if (state === 'active' || state === 'background') {
          listener(state === 'active');
        }
      });
      return () => subscription.remove();
    },
  };
}
