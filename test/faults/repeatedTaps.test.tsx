import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFavourites, createHistory } from '../../dev/sampleData';
import { createFreeScenario, createProScenario } from '../../dev/scenarioBuilders';
import {
  fireAccessibilityAction,
  getScheduleWithoutRepeats,
  renderOneEggCook,
  renderThreeEggCook,
} from '../appSteps';
import { expectNoAlarm, getStoredSlice } from '../deviceState';
import type { FakeServices } from '../fakes/createFakeServices';
import {
  advanceSeconds,
  enterText,
  goBack,
  pressButton,
  pressControl,
  renderApp,
} from '../renderApp';

const TAP_COUNT = 8;

/**
 * Every tap arrives before the next render, which the enclosing `act` defers. `click` also calls
 * `onPress` but, unlike `fireEvent.press`, does not wait for the promise that it returns.
 */
async function pressRepeatedly(name: string | RegExp, role = 'button'): Promise<void> {
  const element = screen.getByRole(role, { name });
  await act(async () => {
    for (let tapIndex = 0; tapIndex < TAP_COUNT; tapIndex += 1) await fireEvent(element, 'click');
  });
  await advanceSeconds(0);
}

/** `id1` is the first id that the fake generates, so no later cook has replaced the first. */
function expectOneStartedCook(services: FakeServices, expectedSeconds: number): void {
  expect(getStoredSlice(services, 'cook')?.id).toBe('id1');
  expect(getScheduleWithoutRepeats(services.alarmScheduler)).toEqual([['finish', expectedSeconds]]);
  expect(screen.queryByText('Replace the timer?', { includeHiddenElements: true })).toBeNull();
}

describe('starting', () => {
  test('"Start" starts one cook', async () => {
    const services = await renderApp();

    await pressRepeatedly('Start');

    expectOneStartedCook(services, 455);
  });

  test.each([
    ['History', /^Cook again/],
    ['Favourites', /^Toast soldiers/],
    ['Favourites', /^Start, /],
  ])('on %s, %s starts one cook', async (screenName, buttonName) => {
    const services = await renderApp(
      createProScenario({ history: createHistory(1), favourites: createFavourites(1) }),
    );
    await pressButton(screenName);

    await pressRepeatedly(buttonName);

    expectOneStartedCook(services, 390);
  });

  test('"Replace" starts one cook', async () => {
    const services = await renderOneEggCook(100);
    await goBack();
    await pressButton('Start');

    await pressRepeatedly('Replace');

    expectOneStartedCook(services, 455);
  });

  test('"Ring in 5 seconds" schedules one test alarm', async () => {
    const { alarmScheduler } = await renderApp();
    await pressButton('Settings');
    await pressButton('Test the alarm');

    await pressRepeatedly('Ring in 5 seconds');

    expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([['test', 5]]);
  });
});

describe('cooking', () => {
  test('"Pause" and "Resume" keep the remaining time and one alarm', async () => {
    const { alarmScheduler } = await renderOneEggCook(400);

    await pressRepeatedly('Pause');
    await pressRepeatedly('Resume');

    expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([['finish', 400]]);
  });

  test('each "+30 s" counts, and a slow scheduler keeps only the last alarm', async () => {
    const { alarmScheduler } = await renderOneEggCook(400, {}, { alarms: { latencyMs: 500 } });

    await pressRepeatedly('+30 s');
    await advanceSeconds(3);

    expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([['finish', 400 + TAP_COUNT * 30]]);
  });

  test('"Cancel egg" cancels one egg', async () => {
    const services = await renderThreeEggCook(100);
    await pressButton('Cancel egg 1');

    await pressRepeatedly('Cancel egg');

    expect(getStoredSlice(services, 'cook')?.eggs).toMatchObject([
      { eggNumber: 2 },
      { eggNumber: 3 },
    ]);
  });

  test('"Stop" leaves one history entry and no alarm', async () => {
    const services = await renderOneEggCook(0);

    await pressRepeatedly('Stop');

    expect(getStoredSlice(services, 'history')?.entries).toHaveLength(1);
    expectNoAlarm(services);
  });
});

describe('saving', () => {
  test('"Save" creates one favourite', async () => {
    const services = await renderApp(createProScenario());
    await pressButton('Save favourite');

    await pressRepeatedly('Save');

    expect(getStoredSlice(services, 'favourites')).toHaveLength(1);
  });

  test('"Save altitude" goes back by one screen', async () => {
    await renderApp();
    await pressButton('Settings');
    await pressButton(/^Altitude/);
    await enterText('Your altitude', '2240');

    await pressRepeatedly('Save altitude');

    expect(screen.getByRole('button', { name: /^Altitude/ })).toHaveTextContent(/2,240 m/);
  });

  test('a city result fills in the altitude field', async () => {
    await renderApp();
    await pressButton(/boils at/);
    await pressButton('Find my city');
    await enterText('City', 'Denver');

    await pressRepeatedly(/^Denver/);

    expect(screen.getByLabelText('Your altitude')).toHaveDisplayValue('1,609');
  });

  test('"Skip and use sea level" opens Timer Setup', async () => {
    await renderApp({});

    await pressRepeatedly('Skip and use sea level');

    expect(screen.getByRole('timer')).toHaveTextContent('06:35');
  });

  test('"Use this weight" changes one egg', async () => {
    const services = await renderApp();
    await pressControl('radio', 'Exact weight');
    await enterText('Weight in grams', '58');

    await pressRepeatedly('Use this weight');

    expect(getStoredSlice(services, 'eggSetup')?.specs).toMatchObject([{ weightG: 58 }]);
  });

  test('"Add egg" stops at six eggs', async () => {
    const services = await renderApp(createProScenario());

    await pressRepeatedly('Add egg');

    expect(getStoredSlice(services, 'eggSetup')?.specs).toHaveLength(6);
  });

  test('"Too soft" adjusts the time once', async () => {
    const services = await renderOneEggCook(0);
    await pressButton('Stop');

    await pressRepeatedly('Too soft', 'radio');

    expect(getStoredSlice(services, 'settings')?.adjustmentPercent).toBe(5);
  });

  test.each([
    ['History', /^Runny · 06:30/],
    ['Favourites', /^Toast soldiers/],
  ])('on %s, "Undo" restores one row', async (screenName, rowName) => {
    await renderApp(
      createProScenario({ history: createHistory(1), favourites: createFavourites(1) }),
    );
    await pressButton(screenName);
    await fireAccessibilityAction('button', rowName, 'delete');

    await pressRepeatedly('Undo');

    expect(screen.getAllByText(rowName)).toHaveLength(1);
  });
});

describe('buying', () => {
  test('"Unlock Pro (one-time)" opens one payment sheet', async () => {
    const { billingModule } = await renderApp(
      createFreeScenario({}, { billing: { sheetLatencyMs: 1000 } }),
    );
    await pressButton('Add egg');

    await pressRepeatedly('Unlock Pro (one-time)');
    await advanceSeconds(10);

    expect(billingModule.sheetCount).toBe(1);
  });

  test.each([
    ['the upsell', 'Add egg'],
    ['Settings', 'Settings'],
  ])('on %s, "Restore purchase" asks the store once', async (_screenName, buttonName) => {
    const { billingModule } = await renderApp();
    await pressButton(buttonName);
    billingModule.behaviour.latencyMs = 500;

    await pressRepeatedly('Restore purchase');
    await advanceSeconds(10);

    expect(billingModule.syncCount).toBe(1);
  });

  test('"Try free for 24 h" starts the trial and closes only the upsell', async () => {
    await renderApp();
    await pressButton('Settings');
    await pressButton('Unlock Pro');

    await pressRepeatedly('Try free for 24 h');

    expect(screen.getByText('24 h left')).toBeVisible();
  });
});

test('"Enter altitude by hand" goes back by one screen', async () => {
  await renderApp({});
  await pressButton('Enter altitude');
  await pressButton('Find my city');
  await enterText('City', 'zzzz');

  await pressRepeatedly('Enter altitude by hand');

  expect(screen.getByLabelText('Your altitude')).toBeVisible();
});
