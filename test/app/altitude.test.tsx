import { fireEvent, screen } from '@testing-library/react-native';

import { createAltitude } from '../../dev/sampleData';
import { createFreeScenario } from '../../dev/scenarioBuilders';
import { DAY_MS, formatTimestamp } from '../../src/utils/time';
import { relaunchApp, suspendApp } from '../appSteps';
import type { Scenario } from '../fakes/createFakeServices';
import { advanceSeconds, enterText, pressButton, pressControl, renderApp } from '../renderApp';

const US_LOCALE = { formatLocale: 'en-US', usesFeet: true, usesFahrenheit: true };

async function enterFirstAltitude(text: string, scenario: Scenario = {}) {
  const services = await renderApp(scenario);
  await pressButton('Enter altitude');
  await enterText('Your altitude', text);
  await pressButton('Save altitude');
  return services;
}

describe('first run', () => {
  test('requests no location for manual entry', async () => {
    const { altitudeLocator } = await enterFirstAltitude('1600');

    expect(altitudeLocator.requestCount).toBe(0);
  });

  test('says that sea level is assumed after Skip', async () => {
    await renderApp({});

    await pressButton('Skip and use sea level');

    expect(screen.getByText('boils at 100.0 °C')).toBeVisible();
    expect(screen.getByText(/^Sea level assumed/)).toBeVisible();
  });

  test('does not appear at the next launch', async () => {
    const services = await renderApp({});
    await pressButton('Skip and use sea level');

    await relaunchApp(services);

    expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
  });

  test('takes the units from the device locale', async () => {
    await enterFirstAltitude('5280', { locale: US_LOCALE });

    expect(screen.getByText('5,280 ft')).toBeVisible();
    expect(screen.getByText('boils at 202.2 °F')).toBeVisible();
  });
});

describe('manual entry', () => {
  test.each([
    ['1.600', '1,600 m'],
    [' 1 600 m ', '1,600 m'],
    ['−400', '−400 m'],
    ['5280 ft', '5,280 ft'],
  ])('saves "%s" as %s', async (text, expectedAltitude) => {
    await enterFirstAltitude(text);

    expect(screen.getByText(expectedAltitude)).toBeVisible();
  });

  test.each([
    ['', 'Enter your altitude first.'],
    ['high', 'That isn’t a number. Try something like 1600.'],
    ['2 km', 'Use metres (m) or feet (ft).'],
    ['19686 ft', 'Enter an altitude between −1,312 and 19,685 ft.'],
  ])('rejects "%s" with its cause', async (text, expectedMessage) => {
    await enterFirstAltitude(text);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('reads 5,280 ft back as 5,280 ft after a relaunch', async () => {
    const services = await renderApp({});
    await pressButton('Enter altitude');
    await pressControl('radio', 'Feet');
    await enterText('Your altitude', '5,280');
    await pressButton('Save altitude');

    await relaunchApp(services);
    await pressButton(/boils at/);

    expect(screen.getByLabelText('Your altitude')).toHaveDisplayValue('5,280');
  });

  test('converts the saved altitude when the unit changes', async () => {
    await renderApp();
    await pressButton(/boils at/);

    await pressControl('radio', 'Feet');

    expect(screen.getByLabelText('Your altitude')).toHaveDisplayValue('5,249');
  });
});

describe('unsaved input', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton(/boils at/);
  });

  test('previews its boiling point', async () => {
    await enterText('Your altitude', '3000');

    expect(screen.getByText('89.8 °C')).toBeVisible();
  });

  test('stays in the field after "Keep editing"', async () => {
    await enterText('Your altitude', '3000');

    await pressHeaderBackButton();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Your altitude')).toHaveDisplayValue('3000');
  });

  test('is discarded by "Leave"', async () => {
    await enterText('Your altitude', '3000');

    await pressHeaderBackButton();
    await pressButton('Leave');

    expect(screen.getByText('1,600 m')).toBeVisible();
  });

  test('causes no question when the field is unchanged', async () => {
    await pressHeaderBackButton();

    expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
  });

  /** Unlike `goBack`, fires the event of a back press that the app can still prevent. */
  async function pressHeaderBackButton() {
    await fireEvent(screen.getByLabelText('Your altitude'), 'headerBackButtonClicked');
  }
});

describe('location', () => {
  test('fills in the fix, ready to save', async () => {
    await renderApp({});

    await pressButton('Use my location');
    await pressButton('Save altitude');

    expect(screen.getByText('1,610 m')).toBeVisible();
  });

  test.each([
    ['permissionDenied', /^Location access is off/, 'appSettings'],
    ['approximateOnly', /^An approximate location has no altitude/, 'appSettings'],
    ['servicesDisabled', /^Location is switched off/, 'locationSettings'],
  ] as const)('explains %s and links to its setting', async (reason, message, expectedTarget) => {
    const { systemUi } = await renderApp({ location: { result: { status: 'failed', reason } } });

    await pressButton('Use my location');
    await pressButton(message);

    expect(systemUi.openedTargets).toEqual([expectedTarget]);
  });

  test.each([
    ['timeout', /^No location after 15 seconds.*Try again$/],
    ['noAltitude', /^Your phone found you, but not your altitude.*Try again$/],
    ['outOfRange', /^Your phone gave an altitude outside the range.*Try again$/],
    ['error', /^Your location couldn’t be read.*Try again$/],
    ['permissionDenied', 'Use my location'],
  ] as const)('offers a retry after %s', async (reason, retryLabel) => {
    const { altitudeLocator } = await renderApp({
      location: { result: { status: 'failed', reason } },
    });
    await pressButton('Use my location');

    altitudeLocator.behaviour.result = { status: 'found', fix: { altitudeM: 820, accuracyM: 5 } };
    await pressButton(retryLabel);

    expect(screen.getByLabelText('Your altitude')).toHaveDisplayValue('820');
  });

  test('says that it is locating while the fix is pending', async () => {
    await renderApp({ location: { latencyMs: 10_000 } });

    await pressButton('Use my location');

    expect(screen.getByText(/^Finding your altitude/)).toBeVisible();
  });

  test('keeps typed text when a pending fix arrives', async () => {
    await renderApp({ location: { latencyMs: 10_000 } });
    await pressButton('Use my location');

    await enterText('Your altitude', '300');
    await advanceSeconds(10);

    expect(screen.getByLabelText('Your altitude')).toHaveDisplayValue('300');
  });
});

describe('"Recheck altitude?"', () => {
  const DAY_SECONDS = 86_400;

  function renderAltitudeOfAge(source: 'gps' | 'manual', ageDays: number) {
    const updatedAt = formatTimestamp(Date.now() - ageDays * DAY_MS);
    return renderApp(createFreeScenario({ altitude: createAltitude({ source, updatedAt }) }));
  }

  function queryPrompt() {
    return screen.queryByRole('button', { name: /Recheck altitude\?/ });
  }

  test('appears once a GPS altitude is older than 7 days', async () => {
    const services = await renderAltitudeOfAge('gps', 7);
    expect(queryPrompt()).toBeNull();

    await suspendApp(services, 1);

    expect(queryPrompt()).toBeVisible();
  });

  test('does not appear for a manual altitude', async () => {
    await renderAltitudeOfAge('manual', 30);

    expect(queryPrompt()).toBeNull();
  });

  test('does not block cooking', async () => {
    await renderAltitudeOfAge('gps', 8);

    await pressButton('Start');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
  });

  test('disappears once a new fix is saved', async () => {
    await renderAltitudeOfAge('gps', 8);

    await pressButton(/Recheck altitude\?/);
    await pressButton('Save altitude');

    expect(screen.getByText('1,610 m')).toBeVisible();
    expect(queryPrompt()).toBeNull();
  });

  test('stays dismissed for 7 days', async () => {
    const services = await renderAltitudeOfAge('gps', 8);
    await pressButton('Dismiss');

    await relaunchApp(services, { afterSeconds: 7 * DAY_SECONDS });
    expect(queryPrompt()).toBeNull();

    await suspendApp(services, 1);
    expect(queryPrompt()).toBeVisible();
  });
});
