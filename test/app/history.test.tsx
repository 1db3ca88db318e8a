import { screen } from '@testing-library/react-native';

import { createAltitude, createCook, createHistory } from '../../dev/sampleData';
import { createFreeScenario } from '../../dev/scenarioBuilders';
import {
  fireAccessibilityAction,
  getHistoryTitles,
  openHistoryFromDone,
  relaunchApp,
  renderOneEggCook,
  suspendApp,
} from '../appSteps';
import type { Scenario } from '../fakes/createFakeServices';
import { advanceSeconds, goBack, pressButton, renderApp } from '../renderApp';

async function openHistory(entryCount: number, storedState: Scenario['storedState'] = {}) {
  const services = await renderApp(
    createFreeScenario({ history: createHistory(entryCount), ...storedState }),
  );
  await pressButton('History');
  return services;
}

function getDayHeadings() {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

describe('the list', () => {
  test('leads to the timer when it is empty', async () => {
    await openHistory(0);
    expect(screen.getByText('No eggs cooked yet.')).toBeVisible();

    await pressButton('Go to the timer');

    expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
  });

  test('has the newest egg first', async () => {
    await renderOneEggCook(0, { history: createHistory(1) });

    await openHistoryFromDone();

    expect(getHistoryTitles()).toEqual(['Jammy · 07:35', 'Runny · 06:30']);
  });

  test('is grouped by day', async () => {
    await openHistory(5);

    expect(getDayHeadings()).toEqual(['Today', 'Yesterday', 'Thursday 7 January']);
  });

  test('renames Today after midnight', async () => {
    const services = await openHistory(1);

    await suspendApp(services, 17 * 3600 - 1);
    await advanceSeconds(1);

    expect(getDayHeadings()).toEqual(['Yesterday']);
  });

  test('renders only the first rows of 100 entries', async () => {
    await openHistory(100);

    expect(screen.getAllByRole('button', { name: 'Cook again' }).length).toBeLessThan(20);
  });
});

describe('"Cook again"', () => {
  test('recomputes the time for the current altitude', async () => {
    await openHistory(1, { altitude: createAltitude({ altitudeM: 3000 }) });

    await pressButton('Cook again');

    expect(screen.getByRole('timer')).toHaveTextContent('07:25');
  });

  test('loads the egg into Timer Setup', async () => {
    await openHistory(1);
    await pressButton('Cook again');

    await pressButton('Cancel');
    await pressButton('Cancel timer');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /^Runny, 64\.0/ });
  });

  test('applies and explains the yolk temperature cap', async () => {
    await renderApp(
      createFreeScenario({
        altitude: createAltitude({ altitudeM: 6000 }),
        cook: createCook([80], 745),
      }),
    );
    await openHistoryFromDone();

    await pressButton('Cook again');

    expect(screen.getByRole('timer')).toHaveTextContent('25:15');
    expect(screen.getByText(/the yolk stops at 77\.0 °C/)).toBeVisible();
  });

  test('asks before replacing a running cook', async () => {
    await renderOneEggCook(100, { history: createHistory(1) });
    await goBack();
    await pressButton('History');

    await pressButton('Cook again');
    await pressButton('Replace');

    expect(screen.getByRole('timer')).toHaveTextContent('06:30');
  });
});

describe('deletion by accessibility action', () => {
  async function deleteMiddleEntry() {
    const services = await openHistory(3);
    await fireAccessibilityAction('button', /^Jammy/, 'delete');
    return services;
  }

  test('lasts across a relaunch', async () => {
    const services = await deleteMiddleEntry();

    await relaunchApp(services);
    await pressButton('History');

    expect(getHistoryTitles()).toEqual(['Runny · 06:30', 'Firm · 11:25']);
  });

  test('is undone at the same index', async () => {
    await deleteMiddleEntry();

    await pressButton('Undo');

    expect(getHistoryTitles()).toEqual(['Runny · 06:30', 'Jammy · 07:35', 'Firm · 11:25']);
  });

  test('of the last entry still offers Undo', async () => {
    await openHistory(1);

    await fireAccessibilityAction('button', /^Runny/, 'delete');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();
  });
});
