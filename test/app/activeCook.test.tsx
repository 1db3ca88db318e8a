import { screen } from '@testing-library/react-native';

import { createCook } from '../../dev/sampleData';
import { createProScenario } from '../../dev/scenarioBuilders';
import {
  changeAltitude,
  getHistoryTitles,
  getSchedule,
  getScheduleWithoutRepeats,
  openHistoryFromDone,
  relaunchApp,
  renderOneEggCook,
  renderThreeEggCook,
  suspendApp,
} from '../appSteps';
import { advanceSeconds, goBack, pressButton, renderApp } from '../renderApp';

describe('the countdown', () => {
  test('counts down from the tap on Start', async () => {
    await renderApp();

    await pressButton('Start');
    await advanceSeconds(5);

    expect(screen.getByRole('timer')).toHaveTextContent('07:30');
  });

  test('shows the clock time of the alarm', async () => {
    await renderOneEggCook(180);

    expect(screen.getByText(/^Rings at 0?7:03$/)).toBeVisible();
  });

  test('includes the time spent in the background', async () => {
    const services = await renderOneEggCook(300);

    await suspendApp(services, 99);
    await advanceSeconds(1);

    expect(screen.getByRole('timer')).toHaveTextContent('03:20');
  });

  test('does not move when the altitude changes', async () => {
    const { alarmScheduler } = await renderOneEggCook(300);
    await goBack();

    await changeAltitude('4000');

    expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([['finish', 300]]);
  });

  test('continues on Timer Setup, which leads back to it', async () => {
    await renderOneEggCook(300);
    await goBack();
    await advanceSeconds(10);

    await pressButton('Cooking, 4 minutes 50 seconds left');

    expect(screen.getByRole('timer')).toHaveTextContent('04:50');
  });

  test('keeps the screen awake only while it is open', async () => {
    const { systemUi } = await renderOneEggCook(300);
    expect(systemUi.keepAwakeCount).toBe(1);

    await goBack();

    expect(systemUi.keepAwakeCount).toBe(0);
  });
});

describe('pause', () => {
  test('cancels every alarm', async () => {
    const { alarmScheduler } = await renderThreeEggCook(0);

    await pressButton('Pause');

    expect(getSchedule(alarmScheduler)).toEqual([]);
  });

  test('warns that the eggs keep cooking', async () => {
    await renderOneEggCook(10);

    await pressButton('Pause');

    expect(screen.getByText(/^Eggs left in the water keep cooking/)).toBeVisible();
  });

  test('holds the remaining time, also across a force-close', async () => {
    const services = await renderOneEggCook(10);
    await pressButton('Pause');

    await advanceSeconds(60);
    await relaunchApp(services, { afterSeconds: 600 });

    expect(screen.getByRole('timer')).toHaveTextContent('00:10');
    expect(screen.getByRole('button', { name: 'Resume' })).toBeVisible();
  });

  test('delays the finish and each add-in by its length', async () => {
    const { alarmScheduler } = await renderThreeEggCook(0);

    await pressButton('Pause');
    await advanceSeconds(100);
    await pressButton('Resume');

    expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([
      ['addIn', 330],
      ['addIn', 395],
      ['finish', 785],
    ]);
  });
});

describe('cancel', () => {
  test('asks while the countdown continues', async () => {
    await renderOneEggCook(300);

    await pressButton('Cancel');
    await advanceSeconds(5);
    await pressButton('Keep cooking');

    expect(screen.getByRole('timer')).toHaveTextContent('04:55');
  });

  test('of all eggs returns to Timer Setup with no alarm', async () => {
    const { alarmScheduler } = await renderThreeEggCook(100);

    await pressButton('Cancel all');
    await pressButton('Cancel timer');

    expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
    expect(getSchedule(alarmScheduler)).toEqual([]);
  });

  test('saves nothing to history', async () => {
    await renderOneEggCook(5);

    await pressButton('Cancel');
    await pressButton('Cancel timer');
    await advanceSeconds(5);
    await pressButton('History');

    expect(screen.getByText('No eggs cooked yet.')).toBeVisible();
  });

  test('withdraws its question when the egg finishes', async () => {
    await renderOneEggCook(5);
    await pressButton('Cancel');

    await advanceSeconds(5);
    await pressButton('Stop');
    await pressButton('Back to timer');

    expect(screen.queryByText('Cancel the timer?')).toBeNull();
  });
});

describe('cancelling one egg', () => {
  async function cancelEgg(eggNumber: number) {
    await pressButton(`Cancel egg ${eggNumber}`);
    await pressButton('Cancel egg');
  }

  test('removes only its own add-in when it is waiting', async () => {
    const { alarmScheduler } = await renderThreeEggCook(0);

    await cancelEgg(2);

    expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([
      ['addIn', 295],
      ['finish', 685],
    ]);
  });

  test('keeps the schedule when another egg is in the water', async () => {
    const { alarmScheduler } = await renderThreeEggCook(240);
    await pressButton('It’s in');

    await cancelEgg(1);

    expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([
      ['addIn', 55],
      ['finish', 445],
    ]);
  });

  test('starts the next egg now when no other is in the water', async () => {
    const { alarmScheduler } = await renderThreeEggCook(100);

    await cancelEgg(1);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Add egg now.*Egg 2 · Jammy/);
    expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([
      ['addIn', 65],
      ['finish', 455],
    ]);
  });

  test('leaves it out of history', async () => {
    const services = await renderThreeEggCook(0);
    await cancelEgg(2);

    await suspendApp(services, 685);
    await openHistoryFromDone();

    expect(getHistoryTitles()).toEqual(['Firm · 11:25', 'Runny · 06:30']);
  });
});

describe('+30 s', () => {
  test('moves the finish and every pending add-in', async () => {
    const { alarmScheduler } = await renderThreeEggCook(0);

    await pressButton('+30 s');

    expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([
      ['addIn', 260],
      ['addIn', 325],
      ['finish', 715],
    ]);
  });

  test('extends a paused cook without scheduling an alarm', async () => {
    const { alarmScheduler } = await renderOneEggCook(10);
    await pressButton('Pause');

    await pressButton('+30 s');

    expect(screen.getByRole('timer')).toHaveTextContent('00:40');
    expect(getSchedule(alarmScheduler)).toEqual([]);
  });

  test('is recorded in history for the eggs that were in the water', async () => {
    const services = await renderThreeEggCook(240);
    await pressButton('It’s in');
    await pressButton('+30 s');

    await suspendApp(services, 475);
    await openHistoryFromDone();

    expect(getHistoryTitles()).toEqual(['Firm · 11:55', 'Jammy · 08:05', 'Runny · 06:30']);
  });
});

describe('the add-in alert', () => {
  test('is preceded by a countdown in the row of the egg', async () => {
    await renderThreeEggCook(100);

    expect(screen.getByLabelText(/^Egg 2 · Jammy/)).toHaveTextContent(/Add in\s*02:10$/);
  });

  test('appears at the add-in second', async () => {
    await renderThreeEggCook(229);
    expect(screen.queryByRole('alert')).toBeNull();

    await advanceSeconds(1);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Add egg now.*Egg 2 · Jammy/);
  });

  test('shows how long ago the egg was due', async () => {
    await renderThreeEggCook(230);

    await advanceSeconds(12);

    expect(screen.getByRole('alert')).toHaveTextContent(/Due 00:12 ago$/);
  });

  test('is dismissed by "It’s in" without moving the schedule', async () => {
    const { alarmScheduler } = await renderThreeEggCook(250);

    await pressButton('It’s in');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([
      ['addIn', 45],
      ['finish', 435],
    ]);
  });

  test.each(['Settings', 'History', 'Save favourite'])('appears over "%s"', async (buttonLabel) => {
    await renderThreeEggCook(225);
    await goBack();
    await pressButton(buttonLabel);

    await advanceSeconds(5);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Add egg now/);
  });

  test('is shared by eggs with the same add-in time', async () => {
    const { alarmScheduler } = await renderApp(
      createProScenario({ cook: createCook([78, 68, 68], 225) }),
    );

    await advanceSeconds(5);

    expect(screen.getByRole('alert')).toHaveTextContent(/Egg 2 · Jammy, Egg 3 · Jammy/);
    expect(alarmScheduler.getDeliveredAlarms()).toMatchObject([{ kind: 'addIn', sound: 'addEgg' }]);
  });

  test('names every egg that became due while the app was closed', async () => {
    const services = await renderThreeEggCook(0);

    await relaunchApp(services, { afterSeconds: 300 });

    expect(screen.getByRole('alert')).toHaveTextContent(/Egg 2 · Jammy, Egg 3 · Runny/);
  });
});

describe('Start during a cook', () => {
  test.each([
    ['Keep cooking', 100],
    ['Replace', 455],
  ])('"%s" leaves one finish alarm, in %i s', async (answer, expectedSeconds) => {
    const { alarmScheduler } = await renderOneEggCook(100);
    await goBack();

    await pressButton('Start');
    await pressButton(answer);

    expect(getScheduleWithoutRepeats(alarmScheduler)).toEqual([['finish', expectedSeconds]]);
  });
});
