import { screen } from '@testing-library/react-native';

import { SCENARIOS } from '../../dev/scenarios';
import {
  getSchedule,
  getScheduleWithoutRepeats,
  launchFromNotification,
  relaunchApp,
  renderOneEggCook,
  renderThreeEggCook,
  respondToNotification,
} from '../appSteps';
import type { FakeAlarmBehaviour } from '../fakes/createFakeAlarmScheduler';
import type { FakeServices } from '../fakes/createFakeServices';
import {
  advanceSeconds,
  goBack,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
  terminateApp,
} from '../renderApp';

const LOOPING_ALARM = { name: 'cowbell', shouldLoop: true };
const SCHEDULING_FAILURE_MESSAGE = /^The alarm couldn’t be set/;

async function startCook(alarms: Partial<FakeAlarmBehaviour> = {}) {
  const services = await renderApp();
  Object.assign(services.alarmScheduler.behaviour, alarms);
  await pressButton('Start');
  return services;
}

describe('the schedule', () => {
  test('has the finish and its three repeats, and no chime by default', async () => {
    const { alarmScheduler } = await startCook();

    expect(getSchedule(alarmScheduler)).toEqual([
      ['finish', 455],
      ['repeat', 485],
      ['repeat', 515],
      ['repeat', 545],
    ]);
  });

  test('has one finish alarm for six eggs', async () => {
    const { alarmScheduler } = await renderApp(SCENARIOS['six-eggs']());

    await pressButton('Start 6 eggs');

    expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([
      ['addIn', 115],
      ['addIn', 200],
      ['addIn', 290],
      ['addIn', 325],
      ['addIn', 355],
      ['finish', 745],
    ]);
  });

  test('is restored at launch after a force-stop cleared it', async () => {
    const services = await startCook();
    await terminateApp();
    await services.alarmScheduler.cancelAllAlarms({ retainedIds: [] });

    await launchApp(services);

    expect(getScheduleWithoutRepeats(services.alarmScheduler)).toEqual([['finish', 455]]);
  });

  test('has a chime 20 s before the finish when it is switched on', async () => {
    const { alarmScheduler } = await renderOneEggCook(100);
    await goBack();
    await pressButton('Settings');

    await pressControl('switch', 'Chime 20 s before');

    expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([
      ['chime', 80],
      ['finish', 100],
    ]);
  });
});

describe('Stop', () => {
  let services: FakeServices;

  function expectSilence() {
    expect(services.soundPlayer.sound).toBeNull();
    expect(services.haptics.vibration).toBeNull();
    expect(services.alarmScheduler.getScheduledAlarms()).toEqual([]);
    expect(services.alarmScheduler.getDeliveredAlarms()).toEqual([]);
  }

  beforeEach(async () => {
    services = await renderOneEggCook(5);
    await advanceSeconds(5);
  });

  test('is preceded by continuous vibration', async () => {
    await advanceSeconds(100);

    expect(services.haptics.vibration).toEqual({ shouldLoop: true });
  });

  test('on Done ends the sound, vibration, repeats and notifications', async () => {
    await pressButton('Stop');

    expectSilence();
  });

  test('on the notification ends everything and starts the cooling timer', async () => {
    await respondToNotification(services.alarmScheduler, 'stop');

    expectSilence();
    expect(screen.getByText('Cooling in cold water')).toBeVisible();
  });

  test('on a repeat ends everything', async () => {
    await advanceSeconds(30);

    await respondToNotification(services.alarmScheduler, 'stop');

    expectSilence();
  });

  test('on the notification ends everything from a cold start', async () => {
    await launchFromNotification(services, 'stop');

    expectSilence();
  });

  test('on the notification does not restart the sound during a cold start', async () => {
    const playSound = jest.spyOn(services.soundPlayer, 'playSound');

    await launchFromNotification(services, 'stop');

    expect(playSound).not.toHaveBeenCalled();
  });

  test('lasts across a relaunch', async () => {
    await pressButton('Stop');

    await relaunchApp(services);

    expectSilence();
  });

  test('cancels the repeats before the first one when a cancellation fails', async () => {
    services.alarmScheduler.behaviour.failingMethods = ['cancelAlarm', 'cancelAllAlarms'];
    await pressButton('Stop');

    services.alarmScheduler.behaviour.failingMethods = [];
    await advanceSeconds(29);

    expectSilence();
  });
});

describe('a tap on a notification', () => {
  test('opens Done from a cold start after the finish', async () => {
    const services = await renderOneEggCook(5);
    await advanceSeconds(5);

    await launchFromNotification(services, 'open');

    expect(screen.getByRole('heading', { name: 'Done' })).toBeVisible();
  });

  test('opens the add-in alert from a cold start', async () => {
    const services = await renderThreeEggCook(225);
    await advanceSeconds(5);

    await launchFromNotification(services, 'open');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Add egg now/);
  });

  test('opens Active Cook from another screen for an add-in', async () => {
    const { alarmScheduler } = await renderThreeEggCook(225);
    await goBack();
    await pressButton('Settings');
    await advanceSeconds(5);

    await respondToNotification(alarmScheduler, 'open');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
  });

  test('on "It’s in" dismisses only that add-in', async () => {
    const { alarmScheduler } = await renderThreeEggCook(225);
    await advanceSeconds(5);

    await respondToNotification(alarmScheduler, 'stop');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([
      ['addIn', 70],
      ['finish', 460],
    ]);
  });
});

describe('a failing scheduler', () => {
  test('causes a message while the countdown continues', async () => {
    await startCook({ failingMethods: ['scheduleAlarm'] });

    await advanceSeconds(5);

    expect(screen.getByText(SCHEDULING_FAILURE_MESSAGE)).toBeVisible();
    expect(screen.getByRole('timer')).toHaveTextContent('07:30');
  });

  test('schedules the alarm at "Try again" once it works', async () => {
    const { alarmScheduler } = await startCook({ failingMethods: ['scheduleAlarm'] });

    alarmScheduler.behaviour.failingMethods = [];
    await pressButton(/Try again$/);

    expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([['finish', 455]]);
    expect(screen.queryByText(SCHEDULING_FAILURE_MESSAGE)).toBeNull();
  });

  test.each(['scheduleAlarm', 'getPermissionStatus'] as const)(
    'leaves the sound to the app when %s rejects',
    async (method) => {
      const { soundPlayer } = await renderOneEggCook(
        5,
        {},
        { alarms: { failingMethods: [method] } },
      );

      await advanceSeconds(5);

      expect(soundPlayer.sound).toEqual(LOOPING_ALARM);
    },
  );
});

describe('a slow scheduler', () => {
  test('delays neither the countdown nor the alarm', async () => {
    const { alarmScheduler } = await startCook({ latencyMs: 2000 });

    await advanceSeconds(10);

    expect(screen.getByRole('timer')).toHaveTextContent('07:25');
    expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([['finish', 455]]);
  });

  test('leaves no alarm after a pause during scheduling', async () => {
    const { alarmScheduler } = await startCook({ latencyMs: 2000 });

    await pressButton('Pause');
    await advanceSeconds(20);

    expect(getSchedule(alarmScheduler)).toEqual([]);
  });

  test('ends with the latest schedule after several quick changes', async () => {
    const { alarmScheduler } = await startCook({ latencyMs: 2000 });

    for (const label of ['+30 s', 'Pause', 'Resume', '+30 s']) await pressButton(label);
    await advanceSeconds(20);

    expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([['finish', 515]]);
  });
});

describe('a scheduler call that never resolves', () => {
  test('causes a message', async () => {
    await startCook({ latencyMs: Infinity });

    await advanceSeconds(10);

    expect(screen.getByText(SCHEDULING_FAILURE_MESSAGE)).toBeVisible();
  });

  test('leaves the sound to the app', async () => {
    const { soundPlayer } = await renderOneEggCook(10, {}, { alarms: { latencyMs: Infinity } });

    await advanceSeconds(10);

    expect(soundPlayer.sound).toEqual(LOOPING_ALARM);
  });

  test('does not block "Try again"', async () => {
    const { alarmScheduler } = await startCook({ latencyMs: Infinity });
    await advanceSeconds(120);

    alarmScheduler.behaviour.latencyMs = 0;
    await pressButton(/Try again$/);

    expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([['finish', 455]]);
  });
});
