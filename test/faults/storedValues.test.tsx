import { screen } from '@testing-library/react-native';

import {
  createCook,
  createEggSetup,
  createFavourites,
  createHistory,
  createTrial,
} from '../../dev/sampleData';
import { createFreeScenario } from '../../dev/scenarioBuilders';
import { STORED_SLICE_NAMES } from '../../src/types/storedState';
import { getScheduleWithoutRepeats, relaunchApp, renderOneEggCook } from '../appSteps';
import { expectNoAlarm, getStoredSlice } from '../deviceState';
import { advanceSeconds, createPlatformFakes, launchApp, pressButton } from '../renderApp';

const STORAGE_KEYS = STORED_SLICE_NAMES.map((sliceName) => `yolkpeak.${sliceName}`);
const TRUNCATED_VALUE = '{"version":1,"data":{"id":"co';
const NEWER_VALUE = '{"version":999,"payload":"unknown"}';
const RESET_NOTICE = /^Some saved data was damaged/;

/** Every key has a valid value, except those in `initialValues`. The cook has 06:40 left. */
function createServices(initialValues: Record<string, string> = {}) {
  const storedState = {
    history: createHistory(2),
    cook: createCook([68], 55),
    entitlement: createTrial(1),
    eggSetup: createEggSetup([70]),
    favourites: createFavourites(2),
  };
  return createPlatformFakes(createFreeScenario(storedState, { storage: { initialValues } }));
}

async function launchWithValues(initialValues: Record<string, string>) {
  const services = createServices(initialValues);
  await launchApp(services);
  return services;
}

describe.each(STORAGE_KEYS)('%s', (key) => {
  async function launchWithFailingRead() {
    const services = createServices();
    services.storage.behaviour.failingReadKeys = [key];
    await launchApp(services);
    return services;
  }

  test('corrupt: the app opens and reports the reset once', async () => {
    const services = await launchWithValues({ [key]: TRUNCATED_VALUE });
    expect(screen.getByRole('timer')).toBeVisible();
    expect(screen.getByText(RESET_NOTICE)).toBeVisible();

    await relaunchApp(services);
    expect(screen.queryByText(RESET_NOTICE)).toBeNull();
  });

  test('corrupt: the value is backed up before its reset, and no other key is written', async () => {
    const { storage } = await launchWithValues({ [key]: TRUNCATED_VALUE });

    expect(storage.values.get(`${key}.backup`)).toBe(TRUNCATED_VALUE);
    expect(storage.writtenKeys).toEqual([`${key}.backup`, key]);
  });

  test('unreadable: the app explains the failure and writes nothing', async () => {
    const { storage, systemUi } = await launchWithFailingRead();
    await advanceSeconds(600);

    expect(screen.getByText('Couldn’t open your saved data')).toBeVisible();
    expect(systemUi.isSplashScreenVisible).toBe(false);
    expect(storage.writtenKeys).toEqual([]);
  });

  test('unreadable: "Try again" opens the running cook once the read succeeds', async () => {
    const { storage } = await launchWithFailingRead();
    await pressButton('Try again');

    storage.behaviour.failingReadKeys = [];
    await pressButton('Try again');

    expect(screen.getByRole('timer')).toHaveTextContent('06:40');
  });

  test('of a newer version: the app asks for an update and writes nothing', async () => {
    const { storage } = await launchWithValues({ [key]: NEWER_VALUE });
    await advanceSeconds(600);

    expect(screen.getByText('Update Yolkpeak')).toBeVisible();
    expect(storage.writtenKeys).toEqual([]);
  });
});

test.each([
  '',
  'null',
  '[]',
  '{"version":1}',
  '{"version":0,"data":null}',
  '{"version":"2","data":[]}',
  '{"version":1,"data":{}}',
  '{"version":1,"data":[null]}',
  '{"version":1,"data":"text"}',
])('with every key set to %j, the app backs up each and opens as on a first run', async (text) => {
  const { storage } = await launchWithValues(
    Object.fromEntries(STORAGE_KEYS.map((key) => [key, text])),
  );

  expect(screen.getByRole('button', { name: 'Enter altitude' })).toBeVisible();
  expect(STORAGE_KEYS.filter((key) => storage.values.get(`${key}.backup`) !== text)).toEqual([]);
});

test('a corrupt value is not reset while its backup cannot be written', async () => {
  const services = createServices({ 'yolkpeak.history': TRUNCATED_VALUE });
  services.storage.behaviour.failingWriteKeys = ['yolkpeak.history.backup'];

  await launchApp(services);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  expect(services.storage.writtenKeys).toEqual([]);
});

test('a corrupt value is not reset when another key is of a newer version', async () => {
  const { storage } = await launchWithValues({
    'yolkpeak.history': TRUNCATED_VALUE,
    'yolkpeak.favourites': NEWER_VALUE,
  });

  expect(storage.writtenKeys).toEqual([]);
});

test('a corrupt cook leaves no alarm behind', async () => {
  const services = await renderOneEggCook(400);
  services.storage.values.set('yolkpeak.cook', TRUNCATED_VALUE);

  await relaunchApp(services);

  expectNoAlarm(services);
});

test('an unreadable cook keeps its alarm', async () => {
  const services = await renderOneEggCook(400);
  services.storage.behaviour.failingReadKeys = ['yolkpeak.cook'];

  await relaunchApp(services);

  expect(getScheduleWithoutRepeats(services.alarmScheduler)).toEqual([['finish', 400]]);
});

test('the purchase token restores Pro offline after a corrupt entitlement', async () => {
  const services = createServices({ 'yolkpeak.entitlement': TRUNCATED_VALUE });
  services.purchaseTokenStore.token = 'token-1';
  services.billingModule.behaviour.failingMethods = ['getPurchases'];

  await launchApp(services);

  expect(getStoredSlice(services, 'entitlement')?.isProPurchased).toBe(true);
});
