import { screen } from '@testing-library/react-native';

import { relaunchApp, renderOneEggCook } from '../appSteps';
import type { FakeServices } from '../fakes/createFakeServices';
import {
  advanceSeconds,
  enterText,
  goBack,
  pressButton,
  pressControl,
  renderApp,
} from '../renderApp';

async function openSettings() {
  const services = await renderApp();
  await pressButton('Settings');
  return services;
}

describe('the kitchen', () => {
  test('Feet converts the altitude on Timer Setup', async () => {
    await openSettings();

    await pressControl('radio', 'Feet');
    await goBack();

    expect(screen.getByText('5,249 ft')).toBeVisible();
  });

  test('a new altitude returns to Settings', async () => {
    await openSettings();

    await pressButton(/^Altitude/);
    await enterText('Your altitude', '2000');
    await pressButton('Save altitude');

    expect(screen.getByRole('button', { name: /^Altitude/ })).toHaveTextContent(/2,000 m$/);
  });
});

describe('the theme', () => {
  test('follows the system by default', async () => {
    await openSettings();

    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });

  test('Dark applies to the text and to native views', async () => {
    const { systemUi } = await openSettings();

    await pressControl('radio', 'Dark');

    expect(screen.getByText('Vibration')).toHaveStyle({ color: '#FAF4E8' });
    expect(systemUi).toMatchObject({ colorScheme: 'dark', windowBackgroundColor: '#14161F' });
  });
});

test.each([
  ['radio', 'Dark'],
  ['radio', 'Fahrenheit'],
  ['switch', 'Chime 20 s before'],
])('the %s "%s" stays checked after a relaunch', async (role, name) => {
  const services = await openSettings();
  await pressControl(role, name);

  await relaunchApp(services);
  await pressButton('Settings');

  expect(screen.getByRole(role, { name })).toBeChecked();
});

test('"How it works" covers the cook time and what stays on the phone', async () => {
  await openSettings();

  await pressButton('How it works');

  expect(screen.getByRole('heading', { name: 'From egg to minutes' })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'What stays on your phone' })).toBeVisible();
});

describe('the sound preview', () => {
  async function previewSound(label: string) {
    const { soundPlayer } = await openSettings();
    await pressButton(/^Sound/);
    await pressControl('radio', new RegExp(`^${label}`));
    return soundPlayer;
  }

  test.each([
    ['Cowbell', 'cowbell'],
    ['Marimba', 'marimba'],
    ['Kitchen bell', 'kitchenBell'],
    ['Birdsong', 'birdsong'],
  ])('plays %s once', async (label, name) => {
    const soundPlayer = await previewSound(label);

    expect(soundPlayer.sound).toEqual({ name, shouldLoop: false });
  });

  test.each([
    ['at a second tap', () => pressControl('radio', /^Marimba/)],
    ['when the screen closes', goBack],
    ['after a few seconds', () => advanceSeconds(10)],
  ])('stops %s', async (_condition, endPreview) => {
    const soundPlayer = await previewSound('Marimba');

    await endPreview();

    expect(soundPlayer.sound).toBeNull();
  });
});

describe('during a cook', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderOneEggCook(3);
    await goBack();
    await pressButton('Settings');
  });

  test('a new sound applies to the scheduled alarm', async () => {
    await pressButton(/^Sound/);
    await pressControl('radio', /^Birdsong/);

    expect(services.alarmScheduler.getScheduledAlarms()[0]).toMatchObject({
      kind: 'finish',
      sound: 'birdsong',
    });
  });

  test('switching vibration off applies to the notification and to the app', async () => {
    await pressControl('switch', 'Vibration');

    await advanceSeconds(3);

    expect(services.alarmScheduler.getDeliveredAlarms()).toMatchObject([
      { isVibrationEnabled: false },
    ]);
    expect(services.haptics.vibration).toBeNull();
  });

  test('the alarm ends a sound preview', async () => {
    await pressButton(/^Sound/);
    await pressControl('radio', /^Birdsong/);

    await advanceSeconds(3);

    expect(services.soundPlayer.sound).not.toEqual({ name: 'birdsong', shouldLoop: false });
  });
});
