import { screen } from '@testing-library/react-native';

import { createProScenario } from '../../dev/scenarioBuilders';
import { getScheduleWithoutRepeats, relaunchApp, renderOneEggCook } from '../appSteps';
import { getStoredSlice } from '../deviceState';
import { advanceSeconds, pressButton, renderApp } from '../renderApp';

const FAILURE_NOTICE = /^Couldn’t save your latest changes/;

function renderWithFailingWrites(key: string) {
  return renderApp(createProScenario({}, { storage: { failingWriteKeys: [key] } }));
}

async function saveFavourite(): Promise<void> {
  await pressButton('Save favourite');
  await pressButton('Save');
}

describe('when a favourite cannot be written', () => {
  async function renderFailedSave() {
    const services = await renderWithFailingWrites('yolkpeak.favourites');
    await saveFavourite();
    return services;
  }

  test('the failure is reported', async () => {
    await renderFailedSave();

    expect(screen.getByText(FAILURE_NOTICE)).toBeVisible();
  });

  test('a second failed save is reported as a failure too', async () => {
    await renderFailedSave();
    await advanceSeconds(60);

    await saveFavourite();

    expect(screen.queryByText('Saved to Favourites.')).toBeNull();
    expect(screen.getByText(FAILURE_NOTICE)).toBeVisible();
  });

  test('the automatic retries do not repeat the report', async () => {
    await renderFailedSave();

    await advanceSeconds(61);

    expect(screen.queryByText(FAILURE_NOTICE)).toBeNull();
  });

  test('the favourite is listed meanwhile', async () => {
    await renderFailedSave();

    await pressButton('Favourites');

    expect(screen.getByText('Jammy egg')).toBeVisible();
  });

  test('a retry stores it once, even after many failures', async () => {
    const services = await renderFailedSave();
    await advanceSeconds(600);

    services.storage.behaviour.failingWriteKeys = [];
    await advanceSeconds(5);

    expect(getStoredSlice(services, 'favourites')).toMatchObject([{ name: 'Jammy egg' }]);
  });

  test('the successful retry is reported', async () => {
    const { storage } = await renderFailedSave();
    await advanceSeconds(61);

    storage.behaviour.failingWriteKeys = [];
    await advanceSeconds(5);

    expect(screen.getByText('Your changes are saved now.')).toBeVisible();
  });
});

test('a failing key does not block the keys that are written after it', async () => {
  const services = await renderWithFailingWrites('yolkpeak.eggSetup');
  await pressButton('Firm');

  await saveFavourite();

  expect(getStoredSlice(services, 'favourites')).toMatchObject([{ name: 'Firm egg' }]);
});

test('a cook that cannot be written still counts down and has its alarm', async () => {
  const { alarmScheduler } = await renderWithFailingWrites('yolkpeak.cook');

  await pressButton('Start');
  await advanceSeconds(15);

  expect(screen.getByRole('timer')).toHaveTextContent('07:20');
  expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([['finish', 455]]);
});

test.each(['yolkpeak.history', 'yolkpeak.cook'])(
  'an egg that finishes while %s cannot be written is in history once after a relaunch',
  async (key) => {
    const services = await renderOneEggCook(0, {}, { storage: { failingWriteKeys: [key] } });
    await pressButton('Stop');
    await pressButton('Back to timer');

    services.storage.behaviour.failingWriteKeys = [];
    await relaunchApp(services);

    expect(getStoredSlice(services, 'history')?.entries).toMatchObject([{ cookSeconds: 455 }]);
  },
);
