import { screen } from '@testing-library/react-native';

import { createCook, createEggSetup, createTrial } from '../../dev/sampleData';
import { createFreeScenario } from '../../dev/scenarioBuilders';
import { getSchedule, relaunchApp, suspendApp } from '../appSteps';
import type { FakeServices, Scenario } from '../fakes/createFakeServices';
import { advanceSeconds, pressButton, renderApp, START_TIME_MS } from '../renderApp';

const HOUR_SECONDS = 3600;

function renderTrial(remainingSeconds: number, storedState: Scenario['storedState'] = {}) {
  const entitlement = createTrial(24 - remainingSeconds / HOUR_SECONDS);
  return renderApp(createFreeScenario({ entitlement, ...storedState }));
}

describe('the offer', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Settings');
    await pressButton('Unlock Pro');
  });

  test('states its length and what locks afterwards', () => {
    expect(screen.getByText(/lasts 24 hours.*extra eggs and favourites lock/)).toBeVisible();
  });

  test('says that identical eggs can share the free timer', () => {
    expect(screen.getByText(/Identical eggs can always share the free timer/)).toBeVisible();
  });

  test('closes back to Settings, which counts the trial down', async () => {
    await pressButton('Try free for 24 h');
    expect(screen.getByText('24 h left')).toBeVisible();

    await advanceSeconds(60);

    expect(screen.getByText('23 h 59 min left')).toBeVisible();
  });
});

test('a started trial continues after a relaunch', async () => {
  const services = await renderApp();
  await pressButton('Add egg');
  await pressButton('Try free for 24 h');

  await relaunchApp(services, { afterSeconds: 6 * HOUR_SECONDS });
  await pressButton('Settings');

  expect(screen.getByText('18 h left')).toBeVisible();
});

describe('the clock', () => {
  let services: FakeServices;

  function queryLock() {
    return screen.queryByRole('heading', { name: 'Favourites come with Pro' });
  }

  beforeEach(async () => {
    services = await renderTrial(HOUR_SECONDS);
    await pressButton('Favourites');
  });

  test('locks Pro at the second that the trial ends, with the app open', async () => {
    await advanceSeconds(HOUR_SECONDS - 1);
    expect(queryLock()).toBeNull();

    await advanceSeconds(1);
    expect(queryLock()).toBeVisible();
  });

  test('ends the trial by moving to before its start', async () => {
    await suspendApp(services, -24 * HOUR_SECONDS);

    expect(queryLock()).toBeVisible();
  });

  test('does not end the trial by moving back within it', async () => {
    await suspendApp(services, -HOUR_SECONDS);

    expect(queryLock()).toBeNull();
  });

  test('does not restart an ended trial by moving back within it', async () => {
    await advanceSeconds(HOUR_SECONDS);

    jest.setSystemTime(START_TIME_MS);
    await relaunchApp(services);
    await pressButton('Favourites');

    expect(queryLock()).toBeVisible();
  });
});

describe('after the trial ends', () => {
  test('it is not offered again', async () => {
    await renderTrial(0);

    await pressButton('Add egg');

    expect(screen.getByRole('button', { name: 'Unlock Pro (one-time)' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Try free for 24 h' })).toBeNull();
  });

  test('a paused cook of several eggs still finishes', async () => {
    const services = await renderTrial(HOUR_SECONDS, { cook: createCook([78, 68, 64], 0) });
    await pressButton('Pause');
    await advanceSeconds(HOUR_SECONDS);

    await pressButton('Resume');
    await suspendApp(services, 685);

    expect(screen.getByText(/^Your 3 eggs are ready/)).toBeVisible();
  });

  test('starting several eggs shows the upsell and schedules nothing', async () => {
    const { alarmScheduler } = await renderTrial(0, { eggSetup: createEggSetup([78, 68]) });

    await pressButton('Start 2 eggs');

    expect(screen.getByRole('heading', { name: 'Yolkpeak Pro' })).toBeVisible();
    expect(getSchedule(alarmScheduler)).toEqual([]);
  });

  test('removing the extra egg allows a free cook', async () => {
    await renderTrial(0, { eggSetup: createEggSetup([78, 68]) });

    await pressButton('Remove egg 1');
    await pressButton('Start');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
  });

  test('the ad returns', async () => {
    await renderTrial(HOUR_SECONDS);

    await advanceSeconds(HOUR_SECONDS);

    expect(screen.getByRole('link', { name: /^Ad/ })).toBeVisible();
  });
});
