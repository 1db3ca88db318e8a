import { screen } from '@testing-library/react-native';
import { runInThisContext } from 'node:vm';

import { createTrial } from '../../dev/sampleData';
import {
  getScheduleWithoutRepeats,
  openHistoryFromDone,
  relaunchApp,
  renderOneEggCook,
  renderThreeEggCook,
  suspendApp,
} from '../appSteps';
import { expectNoAlarm, getStoredSlice } from '../deviceState';
import type { FakeServices } from '../fakes/createFakeServices';
import { advanceSeconds, pressButton } from '../renderApp';

/** Pending timeouts keep their remaining delay. */
function moveClock(offsetSeconds: number): void {
  jest.setSystemTime(Date.now() + offsetSeconds * 1000);
}

/** `offsetSeconds` includes the one-second tick on which the app detects the change. */
async function moveClockWhileOpen(_services: FakeServices, offsetSeconds: number): Promise<void> {
  moveClock(offsetSeconds - 1);
  await advanceSeconds(1);
}

async function moveClockWhileClosed(services: FakeServices, offsetSeconds: number): Promise<void> {
  moveClock(offsetSeconds);
  await relaunchApp(services);
}

describe.each([
  ['open', moveClockWhileOpen],
  ['in the background', suspendApp],
  ['closed', moveClockWhileClosed],
])('a clock change while the app is %s', (_appState, changeClock) => {
  test('forwards shortens the countdown and keeps the alarm', async () => {
    const services = await renderOneEggCook(400);

    await changeClock(services, 100);
    await advanceSeconds(1);

    expect(screen.getByRole('timer')).toHaveTextContent('04:59');
    expect(getScheduleWithoutRepeats(services.alarmScheduler)).toEqual([['finish', 400]]);
  });

  test('backwards limits the countdown to the total and moves the alarms to match', async () => {
    const services = await renderThreeEggCook(100);

    await changeClock(services, -3600);

    expect(screen.getByRole('timer')).toHaveTextContent('11:25');
    expect(getScheduleWithoutRepeats(services.alarmScheduler)).toEqual([
      ['addIn', 230 - 3600],
      ['addIn', 295 - 3600],
      ['finish', 685 - 3600],
    ]);
  });

  test('past the finish and back records the egg once and leaves no alarm after Stop', async () => {
    const services = await renderOneEggCook(400);

    await changeClock(services, 3600);
    await changeClock(services, -3600);
    await pressButton('Stop');

    expect(getStoredSlice(services, 'history')?.entries).toHaveLength(1);
    expectNoAlarm(services);
  });

  test.each([3600, -3600])('of %d s does not affect a paused cook', async (offsetSeconds) => {
    const services = await renderOneEggCook(400);
    await pressButton('Pause');

    await changeClock(services, offsetSeconds);
    await pressButton('Resume');

    expect(getScheduleWithoutRepeats(services.alarmScheduler)).toEqual([
      ['finish', offsetSeconds + 400],
    ]);
  });
});

describe('a clock change of an hour backwards', () => {
  test('does not schedule an add-in alarm that has already fired', async () => {
    const services = await renderThreeEggCook(240);

    await suspendApp(services, -3600);

    expect(services.alarmScheduler.getScheduledAlarms().map(({ title }) => title)).not.toContain(
      'Add egg now: Egg 2 · Jammy',
    );
  });

  test('ends a trial that began later, and lets the cook finish', async () => {
    const services = await renderOneEggCook(400, { entitlement: createTrial(0.5) });

    await suspendApp(services, -3600);
    await suspendApp(services, 455);

    expect(getStoredSlice(services, 'entitlement')?.hasTrialEnded).toBe(true);
    expect(screen.getByRole('button', { name: 'Stop' })).toBeVisible();
  });
});

describe('a time-zone change from UTC to UTC−8', () => {
  /** Jest gives each test file a copy of `process.env`, and only the original sets the time zone. */
  const nodeEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');

  afterEach(() => {
    nodeEnvironment.TZ = 'UTC';
  });

  /** The cook ends at 07:06:40 UTC. */
  async function renderTimeZoneChange() {
    const services = await renderOneEggCook(400, { entitlement: createTrial(1) });
    nodeEnvironment.TZ = 'America/Los_Angeles';
    services.locale.timeZone = 'America/Los_Angeles';
    await suspendApp(services);
    return services;
  }

  test('moves neither the countdown nor the alarm', async () => {
    const { alarmScheduler } = await renderTimeZoneChange();

    expect(screen.getByRole('timer')).toHaveTextContent('06:40');
    expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([['finish', 400]]);
  });

  test('shows the finish time in the new zone, also on the lock screen', async () => {
    const { cookStatusNotifier } = await renderTimeZoneChange();

    expect(screen.getByText('Rings at 23:06')).toBeVisible();
    expect(cookStatusNotifier.status?.title).toBe('Ready at 23:06');
  });

  test('does not end the trial', async () => {
    const services = await renderTimeZoneChange();

    expect(getStoredSlice(services, 'entitlement')?.hasTrialEnded).toBe(false);
  });

  test('lists the egg under Yesterday after midnight in the new zone', async () => {
    const services = await renderTimeZoneChange();

    await suspendApp(services, 3600);
    await openHistoryFromDone();

    expect(screen.getByText('Yesterday')).toBeVisible();
  });
});

test('moving the clock back does not silence Done', async () => {
  const services = await renderOneEggCook(1);
  await advanceSeconds(2);

  await suspendApp(services, -3600);

  expect(services.soundPlayer.sound).toEqual({ name: 'cowbell', shouldLoop: true });
});
