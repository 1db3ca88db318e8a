import { screen } from '@testing-library/react-native';

import { createCook, createHistory, createSettings } from '../../dev/sampleData';
import { createFreeScenario, createProScenario } from '../../dev/scenarioBuilders';
import { renderOneEggCook, suspendApp } from '../appSteps';
import type { FakeServices } from '../fakes/createFakeServices';
import { enterText, pressButton, pressControl, renderApp } from '../renderApp';

const COLOMBIA = { language: 'es', formatLocale: 'es-CO', uses24HourClock: false } as const;

function renderInSpanish(scenario = createFreeScenario()) {
  return renderApp({ ...scenario, locale: COLOMBIA });
}

describe('screens', () => {
  test('an egg is cooked from the first run to the rating', async () => {
    const services = await renderInSpanish({});

    await pressButton('Escribir altitud');
    await enterText('Tu altitud', '1.600');
    await pressButton('Guardar altitud');
    await pressButton('Iniciar');
    await suspendApp(services, 455);
    await pressButton('Detener');
    await pressControl('radio', 'Muy blando');

    expect(screen.getByText(/^La próxima vez: 08:00/)).toBeVisible();
  });

  test.each([
    [['Historial'], 'Aún no has cocinado ningún huevo.'],
    [['Favoritos'], 'Activar Pro'],
    [['Añadir huevo'], 'Probar gratis 24 h'],
    [['Ajustes', /^Sonido/], 'Timbre de cocina'],
    [['Ajustes', 'Probar la alarma'], '¿La vas a oír?'],
    [['Ajustes', /^Estación/], 'Otoño'],
    [['Ajustes', 'Cómo funciona'], 'Se queda en tu teléfono'],
  ])('%p shows "%s"', async (buttonLabels, expectedText) => {
    await renderInSpanish();

    for (const label of buttonLabels) await pressButton(label);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('city search shows Spanish names', async () => {
    await renderInSpanish({});
    await pressButton('Escribir altitud');
    await pressButton('Buscar mi ciudad');

    await enterText('Ciudad', 'nueva york');

    expect(screen.getByRole('button', { name: /^Nueva York/ })).toHaveTextContent(/Estados Unidos/);
  });

  test('the slider speaks Spanish', async () => {
    await renderInSpanish();

    expect(screen.getByRole('adjustable', { name: 'Punto de cocción' })).toHaveAccessibilityValue({
      text: /^Cremoso, 68,0\s°C, 7 minutos 35 segundos$/,
    });
  });
});

describe('formats', () => {
  test.each([
    ['es-CO', '1.600 m', 'hierve a 94,6 °C'],
    ['es-MX', '1,600 m', 'hierve a 94.6 °C'],
  ])('numbers follow %s', async (formatLocale, expectedAltitude, expectedBoilingPoint) => {
    await renderApp(createFreeScenario({}, { locale: { language: 'es', formatLocale } }));

    expect(screen.getByText(expectedAltitude)).toBeVisible();
    expect(screen.getByText(expectedBoilingPoint)).toBeVisible();
  });

  test.each([
    [false, /^Alarma: 7:03 p\. ?m\.$/],
    [true, /^Alarma: 19:03$/],
  ])('clock times follow uses24HourClock (%s)', async (uses24HourClock, expectedText) => {
    jest.setSystemTime(Date.parse('2027-01-09T19:00:00Z'));

    await renderOneEggCook(180, {}, { locale: { ...COLOMBIA, uses24HourClock } });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('dates follow the locale', async () => {
    await renderInSpanish(createFreeScenario({ history: createHistory(5) }));

    await pressButton('Historial');

    expect(screen.getByRole('heading', { name: 'Jueves, 7 de enero' })).toBeVisible();
  });
});

test('notifications, their buttons and their channels are in Spanish', async () => {
  const { alarmScheduler } = await renderInSpanish(
    createProScenario({
      cook: createCook([78, 68], 0),
      settings: createSettings({ isChimeEnabled: true }),
    }),
  );

  expect(alarmScheduler.getScheduledAlarms().slice(0, 3)).toMatchObject([
    { title: 'Añade el huevo ya: Huevo 2 · Cremoso', stopLabel: 'Hecho' },
    { title: 'Faltan 20 segundos', body: 'Prepara el agua fría.' },
    { title: '¡Listo!', stopLabel: 'Detener', channelName: 'Alarma: Cencerro' },
  ]);
});

describe('a language change during a cook', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderOneEggCook(180);
    Object.assign(services.locale, COLOMBIA);
    await suspendApp(services);
  });

  test('translates the open screen', () => {
    expect(screen.getByRole('button', { name: 'Pausar' })).toBeVisible();
    expect(screen.getByText('L · Frío · 68,0 °C')).toBeVisible();
  });

  test('translates the scheduled alarm', () => {
    expect(services.alarmScheduler.getScheduledAlarms()[0]).toMatchObject({
      body: 'Tu huevo cremoso está listo. Pásalo ya a agua fría.',
    });
  });

  test('translates the lock screen status', () => {
    expect(services.cookStatusNotifier.status).toMatchObject({
      body: 'Cremoso',
      channelName: 'Temporizador en marcha',
    });
  });
});
