import { screen } from '@testing-library/react-native';

import { createFreeScenario } from '../../dev/scenarioBuilders';
import {
  getSchedule,
  getScheduleWithoutRepeats,
  launchFromNotification,
  openAlarmTest,
  pressButtonWithoutWaiting,
  renderOneEggCook,
  respondToNotification,
  suspendApp,
} from '../appSteps';
import type { FakeAlarmBehaviour } from '../fakes/createFakeAlarmScheduler';
import type { FakeServices } from '../fakes/createFakeServices';
import { advanceSeconds, goBack, pressButton, renderApp } from '../renderApp';

async function startAlarmTest(alarms: Partial<FakeAlarmBehaviour> = {}) {
  const services = await renderApp(createFreeScenario({}, { alarms }));
  await openAlarmTest();
  await pressButtonWithoutWaiting('Ring in 5 seconds');
  return services;
}

test('schedules a real alarm 5 s ahead', async () => {
  const { alarmScheduler } = await startAlarmTest();

  expect(getSchedule(alarmScheduler)).toEqual([['test', 5]]);
});

test('invites the user to lock the phone', async () => {
  await startAlarmTest();

  expect(screen.getByRole('heading', { name: 'Lock your phone now' })).toBeVisible();
});

test('counts the 5 s from the answer to the permission prompt', async () => {
  const { alarmScheduler } = await startAlarmTest({
    permission: 'undetermined',
    promptLatencyMs: 10_000,
  });

  await advanceSeconds(10);

  expect(getSchedule(alarmScheduler)).toEqual([['test', 15]]);
});

test('reports a scheduling failure', async () => {
  await startAlarmTest({ failingMethods: ['scheduleAlarm'] });

  expect(screen.getByText(/^The alarm couldn’t be set/)).toBeVisible();
});

describe('while ringing', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await startAlarmTest();
    await advanceSeconds(5);
  });

  test.each([
    ['"Stop test"', () => pressButton('Stop test')],
    ['Stop on the notification', () => respondToNotification(services.alarmScheduler, 'stop')],
    ['closing the screen', goBack],
  ])('%s ends the alarm', async (_action, stopAlarm) => {
    await stopAlarm();

    expect(services.alarmScheduler.getDeliveredAlarms()).toEqual([]);
    expect(services.soundPlayer.sound).toBeNull();
    expect(services.haptics.vibration).toBeNull();
  });

  test('a tap on the notification opens the test from a cold start', async () => {
    await launchFromNotification(services, 'open');

    expect(screen.getByRole('button', { name: 'Ring in 5 seconds' })).toBeVisible();
  });
});

describe('during a cook', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderOneEggCook(20);
    await goBack();
    await openAlarmTest();
    await pressButton('Ring in 5 seconds');
    await advanceSeconds(5);
  });

  test('leaves the alarm of the cook scheduled', async () => {
    await pressButton('Stop test');

    expect(getScheduleWithoutRepeats(services.alarmScheduler)).toEqual([['finish', 20]]);
  });

  test('Stop on Done also ends a ringing test', async () => {
    await advanceSeconds(15);

    await pressButton('Stop');

    expect(services.soundPlayer.sound).toBeNull();
    expect(services.haptics.vibration).toBeNull();
  });
});

describe('the checklist', () => {
  test('offers the prompt when permission has not been requested', async () => {
    await renderApp(createFreeScenario({}, { alarms: { permission: 'undetermined' } }));
    await openAlarmTest();

    await pressButton(/^Notifications are off.*Allow$/);

    expect(screen.getByText('Notifications are on')).toBeVisible();
  });

  test('clears a blocker on return from the system settings', async () => {
    const services = await renderApp(
      createFreeScenario({}, { alarms: { blockers: ['soundsOff'] } }),
    );
    await openAlarmTest();
    await pressButton(/^Notification sounds are off.*Open settings$/);

    services.alarmScheduler.behaviour.blockers = [];
    await suspendApp(services);

    expect(screen.getByText('Sounds are on')).toBeVisible();
  });
});
