import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { Haptics } from '../../types/device';

/**
 * Three pulses, one a second. Android reads alternating off and on durations. iOS reads the delay
 * before each pulse, whose duration is fixed.
 */
const VIBRATION_PATTERN_MS =
  Platform.OS === 'android' ? [0, 600, 400, 600, 400, 600, 400] : [0, 1000, 1000];

export function createHaptics(): Haptics {
  return {
    playSelectionFeedback() {
      selectionAsync().catch(console.warn);
    },
    playStartFeedback() {
      impactAsync(ImpactFeedbackStyle.Medium).catch(console.warn);
    },
    startVibration({ shouldLoop }) {
      // On iOS, `vibrate` does nothing while a pattern is running.
      Vibration.cancel();
      Vibration.vibrate(VIBRATION_PATTERN_MS, shouldLoop);
    },
    stopVibration() {
      Vibration.cancel();
    },
  };
}
