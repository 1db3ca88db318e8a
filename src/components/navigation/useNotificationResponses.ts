import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import type { RouteParams } from './routes';
import { useRuntime } from '../../libs/RuntimeContext';
import { selectCookInProgress } from '../../libs/store/slices/cookSlice';
import { applyNotificationResponse } from '../../libs/store/thunks/alarmThunks';

/** Done needs no navigation: it covers every screen once the cook has finished. */
export function useNotificationResponses(
  navigation: NavigationContainerRef<RouteParams>,
  isNavigationReady: boolean,
): void {
  const { store, services } = useRuntime();

  useEffect(() => {
    if (!isNavigationReady) return;
    return services.alarmScheduler.addResponseListener((response) => {
      store.dispatch(applyNotificationResponse(response));
      if (response.kind === 'test') {
        navigation.navigate('AlarmTest', undefined, { pop: true });
      } else if (selectCookInProgress(store.getState())) {
        navigation.navigate('ActiveCook', undefined, { pop: true });
      }
    });
  }, [isNavigationReady, navigation, services, store]);
}
