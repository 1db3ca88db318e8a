import { screen } from '@testing-library/react-native';

import { createAltitude, createEggSetup, createHistory } from '../../dev/sampleData';
import { createFreeScenario } from '../../dev/scenarioBuilders';
import {
  advanceSeconds,
  enterText,
  fireSliderEvent,
  goBack,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
  setForeground,
  START_TIME_MS,
  terminateApp,
} from '../renderApp';

function renderEggAtSeaLevel() {
  return renderApp(
    createFreeScenario({
      altitude: createAltitude({ altitudeM: 0 }),
      eggSetup: createEggSetup([70]),
    }),
  );
}

describe('1. Sea level', () => {
  test('a large fridge egg with a 70 °C yolk takes 07:05 in water at 100.0 °C', async () => {
    await renderEggAtSeaLevel();

    expect(screen.getByText('boils at 100.0 °C')).toBeVisible();
    expect(screen.getByRole('timer')).toHaveTextContent('07:05');
  });
});

describe('2. Higher altitude', () => {
  test('1,600 m lowers the boiling point and lengthens the time', async () => {
    await renderEggAtSeaLevel();

    await pressButton(/boils at/);
    await enterText('Your altitude', '1,600');
    await pressButton('Save altitude');

    expect(screen.getByText('boils at 94.6 °C')).toBeVisible();
    expect(screen.getByRole('timer')).toHaveTextContent('08:15');
  });
});

describe('3. Live update', () => {
  test('the time rises at every step of a drag from 64 to 78 °C', async () => {
    await renderEggAtSeaLevel();

    const displayedTimes = [];
    for (let yolkTempC = 64; yolkTempC <= 78; yolkTempC += 0.5) {
      await fireSliderEvent('valueChange', yolkTempC);
      displayedTimes.push(screen.getByRole('timer').props.children);
    }

    expect(displayedTimes).toEqual([...new Set(displayedTimes)].sort());
    expect([displayedTimes[0], displayedTimes.at(-1)]).toEqual(['05:40', '09:35']);
  });

  test('the label changes from Runny to Firm during the drag', async () => {
    await renderEggAtSeaLevel();

    await fireSliderEvent('valueChange', 64);
    expect(screen.getByRole('heading', { name: 'Runny' })).toBeVisible();

    await fireSliderEvent('valueChange', 78);
    expect(screen.getByRole('heading', { name: 'Firm' })).toBeVisible();
  });
});

describe('4. Units', () => {
  test('switching to °F converts the boiling point and the yolk temperature', async () => {
    await renderEggAtSeaLevel();

    await pressButton('Settings');
    await pressControl('radio', 'Fahrenheit');
    await goBack();

    expect(screen.getByText('boils at 212.0 °F')).toBeVisible();
    expect(screen.getByText('158.0 °F')).toBeVisible();
  });
});

describe('5. Altitude validation', () => {
  test('9,000 m is rejected with the range', async () => {
    const { storage } = await renderApp({});

    await pressButton('Enter altitude');
    await enterText('Your altitude', '9,000');
    await pressButton('Save altitude');

    expect(screen.getByText('Enter an altitude between −400 and 6,000 m.')).toBeVisible();
    expect(storage.writtenKeys).toEqual([]);
  });
});

describe('6. Location denied', () => {
  test('manual entry appears with an explanation', async () => {
    await renderApp({ location: { result: { status: 'failed', reason: 'permissionDenied' } } });

    await pressButton('Use my location');

    expect(
      screen.getByText(/^Location access is off, so enter your altitude by hand/),
    ).toBeVisible();
    expect(screen.getByLabelText('Your altitude')).toBeVisible();
  });
});

describe('7. Alarm with screen off', () => {
  test('the system delivers a notification with the alarm sound at zero', async () => {
    const services = await renderApp();
    await pressButton('Start');
    await setForeground(services, false);

    await advanceSeconds(455);

    expect(services.alarmScheduler.getDeliveredAlarms()).toMatchObject([
      {
        fireAtMs: START_TIME_MS + 455_000,
        sound: 'cowbell',
        body: 'Your jammy egg is ready. Move it to cold water now.',
      },
    ]);
  });
});

describe('8. Free user limits', () => {
  test('"Add egg" shows the upsell and adds no egg', async () => {
    await renderApp();

    await pressButton('Add egg');
    expect(screen.getByRole('heading', { name: 'Yolkpeak Pro' })).toBeVisible();

    await pressButton('Close');
    expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
    expect(screen.queryAllByRole('tab')).toEqual([]);
  });

  test('Favourites is locked and leads to the upsell', async () => {
    await renderApp();

    await pressButton('Favourites');
    await pressButton('Unlock Pro');

    expect(screen.getByRole('heading', { name: 'Yolkpeak Pro' })).toBeVisible();
  });

  test('"Save favourite" shows the upsell and creates no favourite', async () => {
    const { storage } = await renderApp();

    await pressButton('Save favourite');

    expect(screen.getByRole('heading', { name: 'Yolkpeak Pro' })).toBeVisible();
    expect(storage.values.has('yolkpeak.favourites')).toBe(false);
  });
});

describe('9. Trial', () => {
  async function startTrial() {
    const services = await renderApp();
    await pressButton('Add egg');
    await pressButton('Try free for 24 h');
    return services;
  }

  test('three different eggs finish together, with an add-in alert for the later two', async () => {
    const { alarmScheduler } = await startTrial();

    await pressButton('Add egg');
    await pressButton('Firm');
    await pressButton('Add egg');
    await pressButton('Runny');
    await pressButton('Start 3 eggs');

    expect(
      alarmScheduler.getScheduledAlarms().filter(({ kind }) => kind !== 'repeat'),
    ).toMatchObject([
      { title: 'Add egg now: Egg 1 · Jammy', fireAtMs: START_TIME_MS + 290_000 },
      { title: 'Add egg now: Egg 3 · Runny', fireAtMs: START_TIME_MS + 355_000 },
      { title: 'Done', fireAtMs: START_TIME_MS + 745_000 },
    ]);
  });

  test('"Add egg" is locked again after 25 hours', async () => {
    await startTrial();

    await advanceSeconds(25 * 3600);
    await pressButton('Add egg');

    expect(screen.getByRole('heading', { name: 'Yolkpeak Pro' })).toBeVisible();
  });
});

describe('10. Recook', () => {
  test('"Cook again" starts a timer with the same settings', async () => {
    await renderApp(createFreeScenario({ history: createHistory(1) }));

    await pressButton('History');
    await pressButton('Cook again');

    expect(screen.getByText('L · Fridge · 64.0 °C')).toBeVisible();
    expect(screen.getByRole('timer')).toHaveTextContent('06:30');
    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
  });
});

describe('11. Purchase', () => {
  async function purchasePro() {
    const services = await renderApp();
    await pressControl('link', /^Ad/);
    await pressButton('Unlock Pro (one-time)');
    await pressButton('Continue');
    return services;
  }

  function expectTimerWithoutAd() {
    expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
    expect(screen.queryByTestId('adSlot')).toBeNull();
  }

  test('the ad disappears after the purchase', async () => {
    await purchasePro();

    expectTimerWithoutAd();
  });

  test('the ad stays hidden after a restart', async () => {
    const services = await purchasePro();

    await terminateApp();
    await launchApp(services);

    expectTimerWithoutAd();
  });

  test('"Restore purchase" hides the ad after a reinstall', async () => {
    const { billingModule } = await purchasePro();
    await terminateApp();
    await renderApp(
      createFreeScenario({}, { billing: { unsyncedPurchases: billingModule.behaviour.purchases } }),
    );

    await pressButton('Settings');
    await pressButton('Restore purchase');
    await pressButton('OK');
    await goBack();

    expectTimerWithoutAd();
  });
});

describe('12. Reopen mid-cook', () => {
  test('the countdown is 60 s further after 60 s with the app closed', async () => {
    const services = await renderApp();
    await pressButton('Start');

    await terminateApp();
    await advanceSeconds(60);
    await launchApp(services);

    expect(screen.getByRole('timer')).toHaveTextContent('06:35');
  });
});
