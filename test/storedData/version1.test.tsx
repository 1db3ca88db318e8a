import { screen } from '@testing-library/react-native';

import storedValues from './version1.json';
import { getHistoryTitles, getScheduleWithoutRepeats, suspendApp } from '../appSteps';
import { getStoredSlice } from '../deviceState';
import { goBack, pressButton, renderApp } from '../renderApp';

// version1.json is what format version 1 stores. Never edit it: when a test here fails, add a
// migration as described in docs/storage.md.

/** Opens on Active Cook at 07:00:00, 450 s before the finish. */
function renderVersion1() {
  const initialValues = Object.fromEntries(
    Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  return renderApp({ storage: { initialValues } });
}

async function renderTimerSetup(): Promise<void> {
  await renderVersion1();
  await pressButton('It’s in');
  await goBack();
}

test('no value is treated as corrupt', async () => {
  const { storage } = await renderVersion1();

  expect(storage.writtenKeys.filter((key) => key.endsWith('.backup'))).toEqual([]);
});

describe('the running cook', () => {
  test('shows each egg with its setup and time', async () => {
    await renderVersion1();

    expect(screen.getAllByLabelText(/^Egg \d · /).map((row) => row.props['aria-label'])).toEqual([
      'Egg 3 · Firm, XL · Fridge · 172.4\u00A0°F, 7 minutes 30 seconds left',
      'Egg 1 · Jammy, L · Fridge · 154.4\u00A0°F, 7 minutes 30 seconds left',
      'Egg 2 · Runny, 62.5\u00A0g · Room · 147.2\u00A0°F, add in 2 minutes 30 seconds',
    ]);
  });

  test('shows its unanswered add-in alert', async () => {
    await renderVersion1();

    expect(screen.getByText(/Due 00:30 ago/)).toBeVisible();
  });

  test('has its remaining alarms', async () => {
    const { alarmScheduler } = await renderVersion1();

    expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([
      ['addIn', 150],
      ['chime', 430],
      ['finish', 450],
    ]);
  });

  test('adds its three eggs to the five stored entries when it finishes', async () => {
    const services = await renderVersion1();

    await suspendApp(services, 450);

    expect(getStoredSlice(services, 'history')?.entries).toHaveLength(8);
  });
});

describe('Timer Setup', () => {
  test('has the three eggs, with the second one selected', async () => {
    await renderTimerSetup();

    expect(screen.getByRole('button', { name: 'Start 3 eggs' })).toBeVisible();
    expect(screen.getByRole('tab', { name: /^Egg 2 · Runny/ })).toBeSelected();
    expect(screen.getByRole('radio', { name: 'Exact weight, 62.5 g' })).toBeChecked();
  });

  test('has the GPS altitude, with its recheck still dismissed', async () => {
    await renderTimerSetup();

    expect(screen.getByText('5,282 ft')).toBeVisible();
    expect(screen.queryByText('Recheck altitude?')).toBeNull();
  });
});

describe('History', () => {
  test('lists every egg, newest first', async () => {
    await renderTimerSetup();

    await pressButton('History');

    expect(getHistoryTitles()).toEqual([
      'Jammy · 08:00',
      'Runny · 05:00',
      'Firm · 11:25',
      'Medium · 08:50',
      'Jammy · 07:35',
    ]);
  });

  test('shows each finish time with the rating, or with the altitude when unrated', async () => {
    await renderTimerSetup();

    await pressButton('History');

    expect(screen.getAllByText(/^\d\d:\d\d · /).map((text) => text.props.children)).toEqual([
      '19:20 · Just right',
      '19:20 · Just right',
      '12:30 · Too soft',
      '10:45 · Too firm',
      '10:15 · 5,280\u00A0ft',
    ]);
  });
});

test('Favourites lists each name with its egg', async () => {
  await renderTimerSetup();

  await pressButton('Favourites');

  expect(screen.getByRole('button', { name: /^Pasado por agua 🥚/ })).toHaveTextContent(
    /Runny · 62.5 g · Room/,
  );
  expect(screen.getByRole('button', { name: /^Lunchbox/ })).toHaveTextContent(/Firm · XL · Fridge/);
});

describe('Settings', () => {
  test('shows the rest of the trial', async () => {
    await renderTimerSetup();

    await pressButton('Settings');

    expect(screen.getByText('12 h left')).toBeVisible();
  });

  test('has every stored preference', async () => {
    await renderTimerSetup();

    await pressButton('Settings');

    expect(screen.getByRole('radio', { name: 'Fahrenheit' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Feet' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Vibration' })).not.toBeChecked();
    expect(screen.getByRole('switch', { name: 'Chime 20 s before' })).toBeChecked();
    expect(screen.getByText('Autumn')).toBeVisible();
    expect(screen.getByText('Marimba')).toBeVisible();
    expect(screen.getByText('+5% from your feedback')).toBeVisible();
  });
});
