import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { recordCount } from './recordCount';
import {
  advanceSeconds,
  createPlatformFakes,
  fireSliderEvent,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
  terminateApp,
} from './renderApp';
import { createScenario } from '../dev/scenarios';
import type { ScenarioName } from '../dev/scenarios';
import { App } from '../src/components/App';
import * as rootReducerModule from '../src/libs/store/rootReducer';

/** Every dispatched action reaches the root reducer. */
const rootReducerSpy = jest.spyOn(rootReducerModule, 'rootReducer');

/** Returns a function that counts the work that an interaction causes in the whole app. */
async function renderProfiledApp(scenarioName: ScenarioName) {
  const services = createPlatformFakes(createScenario(scenarioName));
  const onRender = jest.fn();
  await render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>,
  );
  await advanceSeconds(0);

  return async function countWork(performInteraction: () => Promise<void>) {
    onRender.mockClear();
    rootReducerSpy.mockClear();
    const previousWriteCount = services.storage.writtenKeys.length;
    await performInteraction();
    await advanceSeconds(0);
    return {
      commitCount: onRender.mock.calls.length,
      actionTypes: rootReducerSpy.mock.calls.map(([, action]) => action.type),
      writtenKeys: services.storage.writtenKeys.slice(previousWriteCount),
    };
  };
}

describe('slider', () => {
  /** Every step from 62 to 80 °C. */
  const YOLK_TEMPS_C = Array.from({ length: 37 }, (_, index) => 62 + index / 2);

  async function dragSlider() {
    for (const yolkTempC of YOLK_TEMPS_C) await fireSliderEvent('valueChange', yolkTempC);
  }

  test.each(['free', 'six-eggs'] as const)('commits once a step (%s)', async (scenarioName) => {
    const countWork = await renderProfiledApp(scenarioName);

    const { commitCount } = await countWork(dragSlider);

    recordCount('commitsPerSliderStep', commitCount / YOLK_TEMPS_C.length);
    expect(commitCount).toBe(37);
  });

  test('writes nothing until release', async () => {
    const countWork = await renderProfiledApp('free');

    const drag = await countWork(dragSlider);
    const release = await countWork(() => fireSliderEvent('slidingComplete', 80));

    recordCount('writesDuringDrag', drag.writtenKeys.length);
    expect(drag.writtenKeys).toEqual([]);
    expect(release.writtenKeys).toEqual(['yolkpeak.eggSetup']);
  });
});

describe('countdown with six eggs', () => {
  /** The scenario's next add-in time is between one and two intervals after launch. */
  const INTERVAL_SECONDS = 40;

  /** Advances in quarters of a second, because `act` merges all its updates into one commit. */
  async function advanceInterval() {
    for (let seconds = 0; seconds < INTERVAL_SECONDS; seconds += 0.25) await advanceSeconds(0.25);
  }

  test('commits once a second', async () => {
    const countWork = await renderProfiledApp('cooking-six-eggs');

    const { commitCount } = await countWork(advanceInterval);

    recordCount('commitsPerSecond', commitCount / INTERVAL_SECONDS);
    expect(commitCount).toBe(INTERVAL_SECONDS);
  });

  test('dispatches nothing until the next deadline', async () => {
    const countWork = await renderProfiledApp('cooking-six-eggs');

    const beforeDeadline = await countWork(advanceInterval);
    const acrossDeadline = await countWork(advanceInterval);

    recordCount('dispatchesBetweenDeadlines', beforeDeadline.actionTypes.length);
    expect(beforeDeadline.actionTypes).toEqual([]);
    expect(acrossDeadline.actionTypes).toContain('app/timeAdvanced');
  });

  test('writes nothing until the next deadline', async () => {
    const countWork = await renderProfiledApp('cooking-six-eggs');

    const beforeDeadline = await countWork(advanceInterval);
    const acrossDeadline = await countWork(advanceInterval);

    recordCount('writesBetweenDeadlines', beforeDeadline.writtenKeys.length);
    expect(beforeDeadline.writtenKeys).toEqual([]);
    expect(acrossDeadline.writtenKeys).toEqual(['yolkpeak.cook']);
  });
});

describe('launch', () => {
  test('one tap starts the egg that was set up last', async () => {
    const services = await renderApp();
    await pressButton('Runny');
    await pressControl('radio', 'Room');
    await terminateApp();
    await launchApp(services);

    const buttonNames = ['Start'];
    for (const buttonName of buttonNames) await pressButton(buttonName);

    expect(screen.getByText('L · Room · 64.0 °C')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
    recordCount('tapsToCook', buttonNames.length);
  });

  test('the city data is not read until search opens', async () => {
    const services = createPlatformFakes(createScenario('free'));
    const readCityData = jest.spyOn(services, 'readCityData');
    await launchApp(services);

    await pressButton(/boils at/);
    expect(readCityData).not.toHaveBeenCalled();

    await pressButton('Find my city');
    expect(readCityData).toHaveBeenCalledTimes(1);
  });
});
