import { screen } from '@testing-library/react-native';

import { createFreeScenario } from '../../dev/scenarioBuilders';
import { getScheduleWithoutRepeats, renderOneEggCook, suspendApp } from '../appSteps';
import type { FakeServices } from '../fakes/createFakeServices';
import { advanceSeconds, pressButton, renderApp } from '../renderApp';

const DENIED_MESSAGE = /^Notifications are off, so the alarm only sounds while Yolkpeak is open/;

describe('the first Start', () => {
  async function startFirstCook(promptAnswer: 'granted' | 'denied') {
    const alarms = { permission: 'undetermined', promptAnswer, promptLatencyMs: 10_000 } as const;
    const services = await renderApp(createFreeScenario({}, { alarms }));
    await pressButton('Start');
    return services;
  }

  test('is not preceded by a prompt', async () => {
    const { alarmScheduler } = await renderApp({ alarms: { permission: 'undetermined' } });

    await pressButton('Skip and use sea level');

    expect(alarmScheduler.promptCount).toBe(0);
  });

  test('prompts over the running countdown, with no warning', async () => {
    const { alarmScheduler } = await startFirstCook('granted');

    await advanceSeconds(9);

    expect(alarmScheduler.promptCount).toBe(1);
    expect(screen.getByRole('timer')).toHaveTextContent('07:26');
    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
  });

  test('schedules from the time of the tap once permission is granted', async () => {
    const { alarmScheduler } = await startFirstCook('granted');

    await advanceSeconds(10);

    expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([['finish', 455]]);
  });

  test('warns once permission is denied', async () => {
    await startFirstCook('denied');

    await advanceSeconds(10);

    expect(screen.getByText(DENIED_MESSAGE)).toBeVisible();
  });
});

describe('with permission denied', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderOneEggCook(30, {}, { alarms: { permission: 'denied' } });
  });

  test('the warning links to the system settings', async () => {
    await pressButton(/Open settings$/);

    expect(services.alarmScheduler.openedBlockerSettings).toEqual(['notificationsOff']);
  });

  test('the app plays the alarm', async () => {
    await advanceSeconds(30);

    expect(services.soundPlayer.sound).toEqual({ name: 'cowbell', shouldLoop: true });
  });

  test('granting it mid-cook schedules the alarm and clears the warning', async () => {
    services.alarmScheduler.behaviour.permission = 'granted';
    await suspendApp(services, 10);

    expect(getScheduleWithoutRepeats(services.alarmScheduler)).toEqual([['finish', 30]]);
    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
  });
});

test('revoking permission mid-cook shows the warning', async () => {
  const services = await renderOneEggCook(100);

  services.alarmScheduler.behaviour.permission = 'denied';
  await suspendApp(services);

  expect(screen.getByText(DENIED_MESSAGE)).toBeVisible();
});

test('with notification sounds off, Active Cook links to the fix', async () => {
  const { alarmScheduler } = await renderOneEggCook(
    100,
    {},
    { alarms: { blockers: ['soundsOff'] } },
  );

  await pressButton(/^Notification sounds are off/);

  expect(alarmScheduler.openedBlockerSettings).toEqual(['soundsOff']);
});
