import { screen } from '@testing-library/react-native';

import { createEggSetup, createFavourites } from '../../dev/sampleData';
import { createProScenario } from '../../dev/scenarioBuilders';
import {
  changeAltitude,
  getScheduleWithoutRepeats,
  relaunchApp,
  renderOneEggCook,
  renderThreeEggCook,
} from '../appSteps';
import { expectNoAlarm, getStoredSlice } from '../deviceState';
import type { FakeServices } from '../fakes/createFakeServices';
import { advanceSeconds, pressButton, pressControl, renderApp } from '../renderApp';

/** Runs `action`, lets only its first `writeCount` storage writes complete, and relaunches. */
async function terminateAfterWrites(
  services: FakeServices,
  writeCount: number,
  action: () => Promise<void>,
): Promise<void> {
  const { storage } = services;
  const setItem = jest.spyOn(storage, 'setItem');
  storage.behaviour.remainingWriteCount = writeCount;

  await action();
  // The last call is the write that the termination interrupts.
  expect(setItem).toHaveBeenCalledTimes(writeCount + 1);

  storage.behaviour.remainingWriteCount = Infinity;
  await relaunchApp(services);
}

describe('termination during Start', () => {
  async function terminateStart(writeCount: number) {
    const services = await renderApp(
      createProScenario({ eggSetup: createEggSetup([80]), favourites: createFavourites(1) }),
    );
    await pressButton('Favourites');
    await terminateAfterWrites(services, writeCount, () => pressButton(/^Toast soldiers/));
    return services;
  }

  test('before the cook is written leaves no alarm', async () => {
    expectNoAlarm(await terminateStart(0));
  });

  test('between the cook and the egg setup keeps the cook and its alarm', async () => {
    const { alarmScheduler } = await terminateStart(1);

    expect(screen.getByRole('timer')).toHaveTextContent('06:30');
    expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([['finish', 390]]);
  });
});

describe('termination before a change to the cook is written', () => {
  test.each(['Pause', '+30 s'])('restores the alarm that "%s" cancelled', async (buttonName) => {
    const services = await renderOneEggCook(400);

    await terminateAfterWrites(services, 0, () => pressButton(buttonName));

    expect(getScheduleWithoutRepeats(services.alarmScheduler)).toEqual([['finish', 400]]);
  });

  test('cancels the alarm that "Resume" scheduled', async () => {
    const services = await renderOneEggCook(400);
    await pressButton('Pause');

    await terminateAfterWrites(services, 0, () => pressButton('Resume'));

    expect(services.alarmScheduler.getScheduledAlarms()).toEqual([]);
  });

  test('restores a cancelled cook together with its alarm', async () => {
    const services = await renderOneEggCook(400);
    await pressButton('Cancel');

    await terminateAfterWrites(services, 0, () => pressButton('Cancel timer'));

    expect(screen.getByRole('timer')).toHaveTextContent('06:40');
    expect(getScheduleWithoutRepeats(services.alarmScheduler)).toEqual([['finish', 400]]);
  });

  test('shows Done again after Stop, and a second Stop leaves no alarm', async () => {
    const services = await renderOneEggCook(0);

    await terminateAfterWrites(services, 0, () => pressButton('Stop'));
    await pressButton('Stop');

    expectNoAlarm(services);
  });
});

test('termination before the entitlement is written keeps the purchase, even offline', async () => {
  const services = await renderApp();
  await pressButton('Add egg');

  await terminateAfterWrites(services, 0, async () => {
    await pressButton('Unlock Pro (one-time)');
    services.billingModule.behaviour.failingMethods = ['getPurchases'];
  });

  expect(getStoredSlice(services, 'entitlement')?.isProPurchased).toBe(true);
});

describe.each([0, 1])('termination after %d of 2 writes', (writeCount) => {
  test('at the finish records each egg once', async () => {
    const services = await renderThreeEggCook(684);

    await terminateAfterWrites(services, writeCount, () => advanceSeconds(1));

    expect(getStoredSlice(services, 'history')?.entries).toMatchObject([
      { cookSeconds: 685 },
      { cookSeconds: 455 },
      { cookSeconds: 390 },
    ]);
  });

  test('of a rating does not compound when the cook is rated again', async () => {
    const services = await renderOneEggCook(0);
    await pressButton('Stop');

    await terminateAfterWrites(services, writeCount, () => pressControl('radio', 'Too soft'));
    await pressControl('radio', 'Too soft');

    expect(getStoredSlice(services, 'history')?.entries).toMatchObject([{ rating: 'tooSoft' }]);
    expect(getStoredSlice(services, 'settings')?.adjustmentPercent).toBe(5);
  });

  test('of an altitude in feet shows the old or the new altitude in the old unit', async () => {
    const services = await renderApp();

    await terminateAfterWrites(services, writeCount, () => changeAltitude('5,280 ft'));

    expect(screen.getByText(writeCount === 0 ? '1,600 m' : '1,609 m')).toBeVisible();
  });

  test('of the reset of a corrupt value keeps that value as the backup', async () => {
    const services = await renderApp();
    services.storage.values.set('yolkpeak.history', '{"vers');

    await terminateAfterWrites(services, writeCount, () => relaunchApp(services));

    expect(services.storage.values.get('yolkpeak.history.backup')).toBe('{"vers');
    expect(getStoredSlice(services, 'history')?.entries).toEqual([]);
  });
});
