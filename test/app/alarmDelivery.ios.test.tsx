import { screen } from '@testing-library/react-native';

import { createSettings } from '../../dev/sampleData';
import { createFreeScenario } from '../../dev/scenarioBuilders';
import { SCENARIOS } from '../../dev/scenarios';
import { createAlarmKitScheduler } from '../../src/libs/services/createAlarmKitScheduler';
import {
  getSchedule,
  openAlarmTest,
  relaunchApp,
  renderOneEggCook,
  renderThreeEggCook,
} from '../appSteps';
import { createFakeAlarmKitModule } from '../fakes/createFakeAlarmKitModule';
import type { FakeAlarmKitBehaviour } from '../fakes/createFakeAlarmKitModule';
import {
  advanceSeconds,
  createPlatformFakes,
  launchApp,
  pressButton,
  renderApp,
  setForeground,
  START_TIME_MS,
  terminateApp,
} from '../renderApp';

const SILENT_MODE_HINT = /^Silent mode mutes the alarm/;

describe('with notifications', () => {
  test.each([
    ['cowbell', true, () => renderOneEggCook(5)],
    ['addEgg', false, () => renderThreeEggCook(225)],
    [
      'chime',
      false,
      () => renderOneEggCook(25, { settings: createSettings({ isChimeEnabled: true }) }),
    ],
  ])('the app alone plays %s in the foreground', async (name, shouldLoop, renderCook) => {
    const { alarmScheduler, soundPlayer } = await renderCook();

    await advanceSeconds(5);

    expect(soundPlayer.sound).toEqual({ name, shouldLoop });
    expect(alarmScheduler.isForegroundSoundEnabled).toBe(false);
  });

  test('the repeats take over when the app enters the background', async () => {
    const services = await renderOneEggCook(5);
    await advanceSeconds(5);

    await setForeground(services, false);

    expect(services.soundPlayer.sound).toBeNull();
    expect(getSchedule(services.alarmScheduler)).toEqual([
      ['repeat', 35],
      ['repeat', 65],
      ['repeat', 95],
    ]);
  });

  test('the app keeps sounding after the last repeat', async () => {
    const { soundPlayer } = await renderOneEggCook(5);

    await advanceSeconds(200);

    expect(soundPlayer.sound).toEqual({ name: 'cowbell', shouldLoop: true });
  });

  test('"Test the alarm" warns about silent mode', async () => {
    await renderApp();

    await openAlarmTest();

    expect(screen.getByText(SILENT_MODE_HINT)).toBeVisible();
  });
});

async function startWithAlarmKit(
  behaviour: Partial<FakeAlarmKitBehaviour> = {},
  scenario = createFreeScenario(),
) {
  const fakes = createPlatformFakes(scenario);
  const alarmKit = createFakeAlarmKitModule(behaviour);
  const services = {
    ...fakes,
    alarmScheduler: createAlarmKitScheduler(alarmKit, fakes.alarmScheduler),
  };
  await launchApp(services);
  await pressButton(/^Start/);
  return {
    services,
    alarmKit,
    notifications: fakes.alarmScheduler,
    getAlarmKitSeconds: () =>
      [...alarmKit.alarms.values()].map(({ fireAtMs }) => (fireAtMs - START_TIME_MS) / 1000),
  };
}

describe('with AlarmKit', () => {
  test('add-in and finish alarms use AlarmKit and no notification', async () => {
    const { getAlarmKitSeconds, notifications } = await startWithAlarmKit(
      {},
      SCENARIOS['three-eggs'](),
    );

    expect(getAlarmKitSeconds()).toEqual([230, 295, 685]);
    expect(getSchedule(notifications)).toEqual([]);
  });

  test('authorization at the first Start moves the alarm to AlarmKit', async () => {
    const { getAlarmKitSeconds, notifications } = await startWithAlarmKit({
      authorization: 'notDetermined',
    });

    expect(getAlarmKitSeconds()).toEqual([455]);
    expect(getSchedule(notifications)).toEqual([]);
  });

  test.each(['granted', 'denied'] as const)(
    'Active Cook has no warning with notifications %s',
    async (permission) => {
      await startWithAlarmKit({}, createFreeScenario({}, { alarms: { permission } }));

      expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
      expect(screen.queryByText(/^(Silent mode|Notifications are off)/)).toBeNull();
    },
  );

  test('the chime is a notification', async () => {
    const settings = createSettings({ isChimeEnabled: true });

    const { notifications } = await startWithAlarmKit({}, createFreeScenario({ settings }));

    expect(getSchedule(notifications)).toEqual([['chime', 435]]);
  });

  test('a pause cancels the alarm', async () => {
    const { getAlarmKitSeconds } = await startWithAlarmKit();

    await pressButton('Pause');

    expect(getAlarmKitSeconds()).toEqual([]);
  });

  test('"+30 s" during slow calls leaves one alarm, at the new time', async () => {
    const { getAlarmKitSeconds } = await startWithAlarmKit({ latencyMs: 1000 });
    await advanceSeconds(2);

    await pressButton('+30 s');
    await advanceSeconds(20);

    expect(getAlarmKitSeconds()).toEqual([485]);
  });

  test('a relaunch leaves one alarm', async () => {
    const { getAlarmKitSeconds, services } = await startWithAlarmKit();

    await relaunchApp(services, { afterSeconds: 60 });

    expect(getAlarmKitSeconds()).toEqual([455]);
  });

  test('AlarmKit alone sounds in the foreground', async () => {
    const { getAlarmKitSeconds, services } = await startWithAlarmKit();

    await advanceSeconds(455);

    expect(getAlarmKitSeconds()).toEqual([455]);
    expect(services.soundPlayer.sound).toBeNull();
  });

  test('one source sounds after a cold start while AlarmKit is alerting', async () => {
    const { alarmKit, services } = await startWithAlarmKit();

    await relaunchApp(services, { afterSeconds: 460 });

    const soundSources = [...alarmKit.alarms.values(), services.soundPlayer.sound];
    expect(soundSources.filter((source) => source !== null)).toHaveLength(1);
  });

  test('Stop on Done ends an alarm that an earlier process scheduled', async () => {
    const { getAlarmKitSeconds, services } = await startWithAlarmKit();
    await relaunchApp(services, { afterSeconds: 460 });

    await pressButton('Stop');

    expect(getAlarmKitSeconds()).toEqual([]);
  });

  test('an alarm stopped on the lock screen does not ring again at a cold start', async () => {
    const { alarmKit, services } = await startWithAlarmKit();
    await terminateApp();
    await advanceSeconds(480);
    alarmKit.alarms.clear();

    await launchApp(services);

    expect(services.soundPlayer.sound).toBeNull();
  });
});

describe.each<[string, Partial<FakeAlarmKitBehaviour>]>([
  ['is unsupported', { authorization: 'unsupported' }],
  ['is denied at the prompt', { authorization: 'notDetermined', promptAnswer: 'denied' }],
  ['rejects the alarm', { failingMethods: ['scheduleAlarm'] }],
])('when AlarmKit %s', (_condition, behaviour) => {
  test('the finish is a notification with its repeats', async () => {
    const { notifications } = await startWithAlarmKit(behaviour);

    expect(getSchedule(notifications).map(([, seconds]) => seconds)).toEqual([455, 485, 515, 545]);
  });

  test('Active Cook warns about silent mode', async () => {
    await startWithAlarmKit(behaviour);

    expect(screen.getByText(SILENT_MODE_HINT)).toBeVisible();
  });
});
