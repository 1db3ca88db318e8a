import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AlarmChecklist } from './AlarmChecklist';
import { useAnnouncement } from '../../../libs/hooks/useAnnouncement';
import { useClockValue } from '../../../libs/hooks/useClockValue';
import { alarmSyncRequested } from '../../../libs/store/actions';
import {
  selectAlarmState,
  TEST_ALARM_DELAY_SECONDS,
  testAlarmStarted,
  testAlarmStopped,
} from '../../../libs/store/slices/alarmsSlice';
import { useAppDispatch, useAppSelector } from '../../../libs/store/storeHooks';
import { requestAlarmPermission } from '../../../libs/store/thunks/alarmThunks';
import { applyAtCurrentTime } from '../../../libs/store/thunks/timeThunks';
import { SPACING } from '../../../libs/theme/layout';
import { getProgress } from '../../../utils/cookProgress';
import { getSecondsUntil } from '../../../utils/time';
import { SchedulingFailureBanner } from '../../cook/SchedulingFailureBanner';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { FittedSquare } from '../../ui/FittedSquare';
import { Icon } from '../../ui/Icon';
import { ProgressRing } from '../../ui/ProgressRing';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { Text } from '../../ui/Text';

export function AlarmTestScreen({ navigation }: ScreenProps<'AlarmTest'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { testAlarmAtMs, permissionStatus, hasSchedulingFailed } = useAppSelector(selectAlarmState);
  const isStarted = testAlarmAtMs !== null;
  const remainingSeconds = useClockValue(
    (nowMs) => (isStarted ? getSecondsUntil(testAlarmAtMs, nowMs) : TEST_ALARM_DELAY_SECONDS),
    isStarted,
  );
  const startedPhase = remainingSeconds > 0 ? 'waiting' : 'ringing';
  const phase = isStarted ? startedPhase : 'idle';
  useAnnouncement(isStarted ? t(`alarmTest.${phase}.title`) : null);

  useEffect(() => {
    // Do Not Disturb can change without the app leaving the foreground.
    dispatch(alarmSyncRequested());
    return () => {
      dispatch(testAlarmStopped());
    };
  }, [dispatch]);

  async function startTest(): Promise<void> {
    await dispatch(requestAlarmPermission());
    if (navigation.isFocused()) dispatch(applyAtCurrentTime(testAlarmStarted));
  }

  const footer = isStarted ? (
    <Button
      variant="inverse"
      label={t('alarmTest.stop')}
      onPress={() => dispatch(testAlarmStopped())}
    />
  ) : (
    <Button
      icon={BellRing}
      label={t('alarmTest.start', { seconds: TEST_ALARM_DELAY_SECONDS })}
      onPress={startTest}
    />
  );

  return (
    <ScrollScreen footer={footer}>
      {hasSchedulingFailed && <SchedulingFailureBanner />}
      <FittedSquare minSize={104} maxSize={220}>
        {(size) => (
          <ProgressRing
            size={size}
            variant={isStarted ? 'cooking' : 'waiting'}
            progress={getProgress(TEST_ALARM_DELAY_SECONDS, remainingSeconds)}
          >
            {phase === 'waiting' ? (
              <Text variant="display">{remainingSeconds}</Text>
            ) : (
              <Icon icon={BellRing} size={size * 0.38} color="accent" />
            )}
          </ProgressRing>
        )}
      </FittedSquare>
      <View style={styles.instructions}>
        <Text variant="title" role="heading" align="center">
          {t(`alarmTest.${phase}.title`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`alarmTest.${phase}.message`)}
        </Text>
      </View>
      {permissionStatus && <AlarmChecklist status={permissionStatus} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
});
