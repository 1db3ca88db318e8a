import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import type { RouteParams } from './routes';
import { useRuntime } from '../../libs/RuntimeContext';
import { selectLastResponse } from '../../libs/store/slices/alarmsSlice';
import { selectCookInProgress } from '../../libs/store/slices/cookSlice';
import { useAppSelector } from '../../libs/store/storeHooks';

/** Done needs no navigation: it covers every screen once the cook has finished. */
export function useNotificationResponses(
  navigation: NavigationContainerRef<RouteParams>,
  isNavigationReady: boolean,
): void {
  const { store } = useRuntime();
  const response = useAppSelector(selectLastResponse);

  useEffect(() => {
    if (response === null || !isNavigationReady) return;
    if (response.kind === 'test') {
      navigation.navigate('AlarmTest', undefined, { pop: true });
    } else if (selectCookInProgress(store.getState())) {
      navigation.navigate('ActiveCook', undefined, { pop: true });
    }
  }, [isNavigationReady, navigation, response, store]);
}
