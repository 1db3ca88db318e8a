import { createChangePredicate } from './createChangePredicate';
import { getAlarmSound, isLoopingAlarm } from '../../../utils/alarmRinging';
import {
  selectInAppAlarm,
  selectRingingAlarm,
  selectVibratingAlarm,
  selectShouldNotificationSound,
} from '../selectors/alarmSelectors';
import { previewSoundChanged, selectPreviewSound } from '../slices/alarmsSlice';
import { noticeRaised } from '../slices/noticeSlice';
import { selectSettings } from '../slices/settingsSlice';
import type { ListenerContext } from '../storeTypes';

/** Sounds and vibrates in the foreground, from one sound source at a time. */
export function addRingingListeners({ store, services, startListening }: ListenerContext): void {
  const { alarmScheduler, haptics, soundPlayer } = services;

  startListening({
    predicate: createChangePredicate((state) => selectRingingAlarm(state)?.id),
    effect() {
      store.dispatch(previewSoundChanged(null));
    },
  });

  startListening({
    predicate: createChangePredicate(selectShouldNotificationSound),
    effect() {
      alarmScheduler.setForegroundSoundEnabled(selectShouldNotificationSound(store.getState()));
    },
  });

  startListening({
    predicate: createChangePredicate(
      (state) => selectInAppAlarm(state)?.id ?? selectPreviewSound(state),
    ),
    effect() {
      const state = store.getState();
      const alarm = selectInAppAlarm(state);
      const sound = alarm
        ? getAlarmSound(alarm.kind, selectSettings(state).alarmSound)
        : selectPreviewSound(state);
      if (sound === null) {
        soundPlayer.stopSound();
        return;
      }
      soundPlayer
        .playSound(sound, { shouldLoop: alarm !== null && isLoopingAlarm(alarm.kind) })
        .catch(() => store.dispatch(noticeRaised('soundFailed')));
    },
  });

  startListening({
    predicate: createChangePredicate((state) => selectVibratingAlarm(state)?.id),
    effect() {
      const alarm = selectVibratingAlarm(store.getState());
      haptics.stopVibration();
      if (alarm !== null) {
        haptics.startVibration({ shouldLoop: isLoopingAlarm(alarm.kind) });
      }
    },
  });
}
