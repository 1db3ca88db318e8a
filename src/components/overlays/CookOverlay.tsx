import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NoticeSnackbar } from './NoticeSnackbar';
import { WindowOverlay } from './WindowOverlay';
import {
  addInAlertDismissed,
  coolingClosed,
  finishAlarmStopped,
  selectCook,
} from '../../libs/store/slices/cookSlice';
import { useAppDispatch, useAppSelector } from '../../libs/store/storeHooks';
import { applyAtCurrentTime } from '../../libs/store/thunks/timeThunks';
import { createStylesHook } from '../../libs/theme/createStylesHook';
import { SCREEN_MARGIN } from '../../libs/theme/layout';
import { getDueEggs } from '../../utils/cookProgress';
import { AddInAlert } from '../cook/AddInAlert';
import { CoolingScreen } from '../screens/CoolingScreen';
import { DoneScreen } from '../screens/DoneScreen';

type CookOverlayProps = { shouldShowAddInAlert: boolean; onBackToTimer(): void };

/** Shows the add-in alert, Done and the cooling timer over any screen. */
export function CookOverlay({
  shouldShowAddInAlert,
  onBackToTimer,
}: CookOverlayProps): ReactElement | null {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const cook = useAppSelector(selectCook);
  if (cook === null) return null;

  function stopAlarm(): void {
    dispatch(applyAtCurrentTime(finishAlarmStopped));
  }

  function closeCooling(): void {
    dispatch(coolingClosed());
  }

  function returnToTimer(): void {
    closeCooling();
    onBackToTimer();
  }

  if (cook.state === 'finished') {
    const isAlarmStopped = cook.alarmStoppedAt !== null;
    return (
      <WindowOverlay onBackPress={isAlarmStopped ? closeCooling : stopAlarm}>
        {isAlarmStopped ? (
          <CoolingScreen cook={cook} onClose={closeCooling} onBackToTimer={returnToTimer} />
        ) : (
          <DoneScreen cook={cook} onStop={stopAlarm} />
        )}
        <NoticeSnackbar />
      </WindowOverlay>
    );
  }

  const dueEggs = getDueEggs(cook);
  if (dueEggs.length === 0 || !shouldShowAddInAlert) return null;
  return (
    <WindowOverlay onBackPress={() => dispatch(addInAlertDismissed(dueEggs))}>
      <View style={styles.scrim}>
        <AddInAlert eggs={dueEggs} />
      </View>
    </WindowOverlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'center',
    padding: SCREEN_MARGIN,
    backgroundColor: colors.scrim,
  },
}));
