import { screen } from '@testing-library/react-native';

import { createCook } from '../../dev/sampleData';
import { createProScenario } from '../../dev/scenarioBuilders';
import { getScheduleWithoutRepeats } from '../appSteps';
import { getStoredSlice } from '../deviceState';
import { advanceSeconds, goBack, pressButton, renderApp } from '../renderApp';

/** The cook has 400 s left. The favourite sheet throws, because it calls `createId` as it renders. */
async function renderErrorDuringCook() {
  const services = await renderApp(
    createProScenario({ cook: createCook([68], 55) }, { alarms: { delivery: 'notification' } }),
  );
  await goBack();
  const createId = jest.spyOn(services, 'createId').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation();

  await pressButton('Save favourite');

  createId.mockRestore();
  logError.mockRestore();
  return services;
}

test('a render error shows an explanation', async () => {
  await renderErrorDuringCook();

  expect(screen.getByText('Something went wrong')).toBeVisible();
});

test('the alarm stays scheduled while the error is showing', async () => {
  const { alarmScheduler } = await renderErrorDuringCook();

  expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([['finish', 400]]);
});

test('the alarm notification is audible while the error is showing', async () => {
  const { alarmScheduler } = await renderErrorDuringCook();

  expect(alarmScheduler.isForegroundSoundEnabled).toBe(true);
});

test('"Restart" returns to the running cook', async () => {
  await renderErrorDuringCook();
  await advanceSeconds(60);

  await pressButton('Restart');

  expect(screen.getByRole('timer')).toHaveTextContent('05:40');
});

test('neither the error nor "Restart" changes the stored data', async () => {
  const { storage } = await renderErrorDuringCook();

  await pressButton('Restart');

  expect(storage.writtenKeys).toEqual([]);
});

test('an egg that finishes before "Restart" is in history once', async () => {
  const services = await renderErrorDuringCook();
  await advanceSeconds(410);

  await pressButton('Restart');

  expect(getStoredSlice(services, 'history')?.entries).toHaveLength(1);
});
