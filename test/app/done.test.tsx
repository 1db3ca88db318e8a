import { screen } from '@testing-library/react-native';

import { createCook } from '../../dev/sampleData';
import { createProScenario } from '../../dev/scenarioBuilders';
import {
  getHistoryTitles,
  openHistoryFromDone,
  relaunchApp,
  renderOneEggCook,
  renderThreeEggCook,
  suspendApp,
} from '../appSteps';
import { advanceSeconds, enterText, goBack, pressButton, renderApp } from '../renderApp';

describe('Done', () => {
  test('appears at the finish second', async () => {
    await renderOneEggCook(2);

    await advanceSeconds(1);
    expect(screen.queryByRole('heading', { name: 'Done' })).toBeNull();

    await advanceSeconds(1);
    expect(screen.getByRole('heading', { name: 'Done' })).toBeVisible();
  });

  test('says to move the eggs to cold water', async () => {
    await renderThreeEggCook(685);

    expect(screen.getByText('Your 3 eggs are ready. Move them to cold water now.')).toBeVisible();
  });

  test('counts the time since the finish', async () => {
    await renderOneEggCook(0);

    await advanceSeconds(8);

    expect(screen.getByText('Finished 00:08 ago')).toBeVisible();
  });

  test('appears over another screen, which keeps its typed text', async () => {
    await renderOneEggCook(5);
    await goBack();
    await pressButton(/boils at/);
    await enterText('Your altitude', '300');

    await advanceSeconds(5);
    await pressButton('Stop');
    await pressButton('Close');

    expect(screen.getByLabelText('Your altitude')).toHaveDisplayValue('300');
  });
});

describe('opening the app after the finish', () => {
  test('sounds the alarm within 5 minutes', async () => {
    const { soundPlayer } = await renderOneEggCook(-299);

    expect(soundPlayer.sound).toEqual({ name: 'cowbell', shouldLoop: true });
  });

  test('shows Done in silence after 5 minutes', async () => {
    const { haptics, soundPlayer } = await renderOneEggCook(-301);

    expect(screen.getByText('Finished 05:01 ago')).toBeVisible();
    expect(soundPlayer.sound).toBeNull();
    expect(haptics.vibration).toBeNull();
  });

  test('skips the cooling timer hours later', async () => {
    await renderOneEggCook(-7200);

    await pressButton('Stop');

    expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
  });

  test('saves the egg once, with the time of its finish', async () => {
    const services = await renderOneEggCook(120);

    await relaunchApp(services, { afterSeconds: 600 });
    await relaunchApp(services);
    await openHistoryFromDone();

    expect(getHistoryTitles()).toEqual(['Jammy · 07:35']);
    expect(screen.getByText(/^0?7:02 · 1,600 m$/)).toBeVisible();
  });
});

describe('the cooling timer', () => {
  async function renderCooling(yolkTempsC = [68]) {
    const services = await renderApp(createProScenario({ cook: createCook(yolkTempsC, 750) }));
    await pressButton('Stop');
    return services;
  }

  test.each([
    [[68], '01:00'],
    [[80, 74.5], '01:00'],
    [[80, 75], '05:00'],
  ])('for %j °C starts at %s', async (yolkTempsC, expectedTime) => {
    await renderCooling(yolkTempsC);

    expect(screen.getByRole('timer')).toHaveTextContent(expectedTime);
  });

  test('ends without an alarm', async () => {
    const { alarmScheduler, soundPlayer } = await renderCooling();

    await advanceSeconds(60);

    expect(screen.getByText('Cool enough to peel. Enjoy!')).toBeVisible();
    expect(alarmScheduler.getDeliveredAlarms()).toEqual([]);
    expect(soundPlayer.sound).toBeNull();
  });

  test('is left with one tap, which lets the screen sleep', async () => {
    const { systemUi } = await renderCooling();

    await pressButton('Back to timer');

    expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
    expect(systemUi.keepAwakeCount).toBe(0);
  });

  test('continues after a force-close', async () => {
    const services = await renderCooling();

    await relaunchApp(services, { afterSeconds: 20 });

    expect(screen.getByRole('timer')).toHaveTextContent('00:40');
  });

  test('is gone the next morning', async () => {
    const services = await renderCooling();

    await suspendApp(services, 86_400);

    expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
  });
});
