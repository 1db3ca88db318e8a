import { act, screen } from '@testing-library/react-native';

import { createSettings } from '../../dev/sampleData';
import { createFreeScenario } from '../../dev/scenarioBuilders';
import {
  openAlarmTest,
  relaunchApp,
  renderOneEggCook,
  renderThreeEggCook,
  suspendApp,
} from '../appSteps';
import type { FakeServices } from '../fakes/createFakeServices';
import { advanceSeconds, goBack, pressButton, renderApp } from '../renderApp';

const LOOPING_ALARM = { name: 'cowbell', shouldLoop: true };

describe('the foreground sound source', () => {
  test.each([
    ['finish', () => renderOneEggCook(5)],
    ['addIn', () => renderThreeEggCook(225)],
    ['chime', () => renderOneEggCook(25, { settings: createSettings({ isChimeEnabled: true }) })],
  ])('is the alarm channel alone for the %s alarm', async (kind, renderCook) => {
    const { alarmScheduler, soundPlayer } = await renderCook();

    await advanceSeconds(5);

    expect(alarmScheduler.getDeliveredAlarms()).toMatchObject([{ kind }]);
    expect(alarmScheduler.isForegroundSoundEnabled).toBe(true);
    expect(soundPlayer.sound).toBeNull();
  });

  test.each(['soundsOff', 'exactAlarmsOff', 'doNotDisturb'] as const)(
    'is the app alone with %s',
    async (blocker) => {
      const { alarmScheduler, soundPlayer } = await renderOneEggCook(
        5,
        {},
        { alarms: { blockers: [blocker] } },
      );

      await advanceSeconds(5);

      expect(soundPlayer.sound).toEqual(LOOPING_ALARM);
      expect(alarmScheduler.isForegroundSoundEnabled).toBe(false);
    },
  );

  test('becomes the app once the last repeat has ended', async () => {
    const { soundPlayer } = await renderOneEggCook(5);

    await advanceSeconds(125);

    expect(soundPlayer.sound).toEqual(LOOPING_ALARM);
  });

  test('is single after a cold start while the notification sounds', async () => {
    const services = await renderOneEggCook(5);

    await relaunchApp(services, { afterSeconds: 10 });

    const soundSources = [
      ...services.alarmScheduler.getDeliveredAlarms(),
      services.soundPlayer.sound,
    ];
    expect(soundSources.filter((source) => source !== null)).toHaveLength(1);
  });
});

describe('blockers', () => {
  test('"Test the alarm" lists each with its fix', async () => {
    const { alarmScheduler } = await renderApp(
      createFreeScenario(
        {},
        { alarms: { permission: 'denied', blockers: ['exactAlarmsOff', 'doNotDisturb'] } },
      ),
    );
    await openAlarmTest();

    await pressButton(/^Notifications are off/);
    await pressButton(/^Exact alarms are off/);
    await pressButton(/^Do Not Disturb is on/);

    expect(alarmScheduler.openedBlockerSettings).toEqual([
      'notificationsOff',
      'exactAlarmsOff',
      'doNotDisturb',
    ]);
  });

  test('allowing exact alarms mid-cook schedules again and clears the warning', async () => {
    const services = await renderOneEggCook(100, {}, { alarms: { blockers: ['exactAlarmsOff'] } });
    await pressButton(/^Exact alarms are off/);
    const scheduleAlarm = jest.spyOn(services.alarmScheduler, 'scheduleAlarm');

    services.alarmScheduler.behaviour.blockers = [];
    await suspendApp(services);

    expect(scheduleAlarm).toHaveBeenCalledWith(expect.objectContaining({ kind: 'finish' }));
    expect(screen.queryByText(/^Exact alarms are off/)).toBeNull();
  });
});

describe('the lock screen status', () => {
  let services: FakeServices;

  function getStatusTitle() {
    return services.cookStatusNotifier.status?.title;
  }

  beforeEach(async () => {
    services = await renderOneEggCook(100);
  });

  test('shows the finish time', () => {
    expect(getStatusTitle()).toMatch(/^Ready at 0?7:01$/);
  });

  test('follows "+30 s"', async () => {
    await pressButton('+30 s');

    expect(getStatusTitle()).toMatch(/^Ready at 0?7:02$/);
  });

  test('shows the remaining time during a pause', async () => {
    await pressButton('Pause');

    expect(getStatusTitle()).toBe('Paused with 01:40 left');
  });

  test('shows the new finish time after a pause', async () => {
    await pressButton('Pause');
    await advanceSeconds(600);

    await pressButton('Resume');

    expect(getStatusTitle()).toMatch(/^Ready at 0?7:11$/);
  });

  test('is removed on cancel', async () => {
    await pressButton('Cancel');
    await pressButton('Cancel timer');

    expect(services.cookStatusNotifier.status).toBeNull();
  });

  test('is removed on Stop', async () => {
    await advanceSeconds(100);
    await pressButton('Stop');

    expect(services.cookStatusNotifier.status).toBeNull();
  });

  test('is removed at the next foreground after the finish', async () => {
    await suspendApp(services, 200);

    expect(services.cookStatusNotifier.status).toBeNull();
  });

  test('is removed at the next launch after the finish', async () => {
    await relaunchApp(services, { afterSeconds: 200 });

    expect(services.cookStatusNotifier.status).toBeNull();
  });

  test('opens Active Cook when tapped', async () => {
    await goBack();

    await act(() =>
      services.alarmScheduler.sendResponse({
        id: 'cookStatus',
        kind: 'cookStatus',
        action: 'open',
      }),
    );

    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
  });
});
