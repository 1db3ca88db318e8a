import type { ReactElement } from 'react';

import { FirstRunScreen } from './FirstRunScreen';
import { TimerSetupScreen } from './TimerSetup/TimerSetupScreen';
import { selectIsFirstRun } from '../../libs/store/slices/altitudeSlice';
import { useAppSelector } from '../../libs/store/storeHooks';

export function HomeScreen(): ReactElement {
  return useAppSelector(selectIsFirstRun) ? <FirstRunScreen /> : <TimerSetupScreen />;
}
