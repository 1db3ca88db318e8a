import { screen } from '@testing-library/react-native';

import { createAltitude, createEggSetup } from '../../dev/sampleData';
import { createFreeScenario, createProScenario } from '../../dev/scenarioBuilders';
import { changeAltitude, openHistoryFromDone, relaunchApp, suspendApp } from '../appSteps';
import { enterText, fireSliderEvent, pressButton, pressControl, renderApp } from '../renderApp';

function renderAtAltitude(altitudeM: number, yolkTempC = 68) {
  const eggSetup = createEggSetup([yolkTempC]);
  return renderApp(createFreeScenario({ altitude: createAltitude({ altitudeM }), eggSetup }));
}

describe('one egg', () => {
  test('defaults to a large fridge egg at 68 °C', async () => {
    await renderApp();

    expect(screen.getByRole('radio', { name: 'L, 64 g' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Fridge' })).toBeChecked();
    expect(screen.getByText('68.0 °C')).toBeVisible();
  });

  test('says that the egg goes into boiling water', async () => {
    await renderApp();

    expect(screen.getByText('Start as the egg goes into boiling water')).toBeVisible();
  });

  test.each([
    ['Runny', '64.0 °C', '06:30'],
    ['Jammy', '68.0 °C', '07:35'],
    ['Medium', '72.5 °C', '09:05'],
    ['Firm', '80.0 °C', '12:25'],
  ])('the %s label sets %s and %s', async (label, expectedTemperature, expectedTime) => {
    await renderAtAltitude(1600, 62);

    await pressButton(label);

    expect(screen.getByText(expectedTemperature)).toBeVisible();
    expect(screen.getByRole('timer')).toHaveTextContent(expectedTime);
  });

  test.each([
    ['S, 50 g', '06:25'],
    ['M, 57 g', '07:05'],
    ['XL, 71 g', '08:10'],
    ['Room', '05:55'],
  ])('choosing "%s" gives %s', async (option, expectedTime) => {
    await renderApp();

    await pressControl('radio', option);

    expect(screen.getByRole('timer')).toHaveTextContent(expectedTime);
  });

  test.each([
    [3000, '2 min 10 s longer than at sea level'],
    [0, 'Same as at sea level'],
    [-400, '15 s shorter than at sea level'],
  ])('at %i m, says "%s"', async (altitudeM, expectedCaption) => {
    await renderAtAltitude(altitudeM);

    expect(screen.getByText(expectedCaption)).toBeVisible();
  });

  test('gives haptic feedback only when a drag changes the doneness label', async () => {
    const { haptics } = await renderApp();

    for (const yolkTempC of [69, 69.5, 70, 70.5]) await fireSliderEvent('valueChange', yolkTempC);

    expect(haptics.feedback).toEqual(['selection']);
  });

  test('restores the last setup at the next launch', async () => {
    const services = await renderApp();
    await fireSliderEvent('slidingComplete', 71.5);
    await pressControl('radio', 'S, 50 g');
    await pressControl('radio', 'Room');

    await relaunchApp(services);
    await pressButton('Start');

    expect(screen.getByText('S · Room · 71.5 °C')).toBeVisible();
  });
});

describe('the yolk temperature cap', () => {
  test('limits 80 °C to 77 °C at 6,000 m', async () => {
    await renderAtAltitude(6000, 80);

    expect(screen.getByText('77.0 °C')).toBeVisible();
    expect(screen.getByRole('timer')).toHaveTextContent('25:15');
  });

  test('is explained by a note', async () => {
    await renderAtAltitude(6000, 80);

    expect(
      screen.getByText('Water boils at 79.4 °C up here, so the yolk stops at 77.0 °C.'),
    ).toBeVisible();
  });

  test('limits a drag', async () => {
    await renderAtAltitude(6000);

    await fireSliderEvent('valueChange', 79);

    expect(screen.getByText('77.0 °C')).toBeVisible();
  });

  test('keeps the saved value for a lower altitude', async () => {
    await renderAtAltitude(6000, 80);

    await changeAltitude('0');

    expect(screen.getByText('80.0 °C')).toBeVisible();
    expect(screen.queryByText(/the yolk stops at/)).toBeNull();
  });
});

describe('exact weight', () => {
  async function renderWithWeight(text: string) {
    const services = await renderApp(createProScenario());
    await pressControl('radio', 'Exact weight');
    await enterText('Weight in grams', text);
    await pressButton('Use this weight');
    return services;
  }

  test.each([
    ['35', '05:05'],
    ['83,5', '09:05'],
    ['90', '09:35'],
  ])('%s g gives %s', async (text, expectedTime) => {
    await renderWithWeight(text);

    expect(screen.getByRole('timer')).toHaveTextContent(expectedTime);
  });

  test.each(['34', '91'])('%s g is rejected with the range', async (text) => {
    await renderWithWeight(text);

    expect(screen.getByText('Enter a weight between 35 and 90 g.')).toBeVisible();
    expect(screen.getByLabelText('Weight in grams')).toHaveDisplayValue(text);
  });

  test('replaces the selected size', async () => {
    await renderWithWeight('83.5');

    expect(screen.getByRole('radio', { name: 'Exact weight, 83.5 g' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'L, 64 g' })).not.toBeChecked();
  });

  test('is cleared by choosing a size', async () => {
    await renderWithWeight('83.5');

    await pressControl('radio', 'L, 64 g');

    expect(screen.getByRole('timer')).toHaveTextContent('07:35');
  });

  test('carries into a favourite', async () => {
    await renderWithWeight('83.5');

    await pressButton('Save favourite');
    await pressButton('Save');
    await pressButton('Favourites');

    expect(screen.getByText('Jammy · 83.5 g · Fridge')).toBeVisible();
  });

  test('carries into history', async () => {
    const services = await renderWithWeight('83.5');
    await pressButton('Start');

    await suspendApp(services, 545);
    await openHistoryFromDone();

    expect(screen.getByText('83.5 g · Fridge · 68.0 °C')).toBeVisible();
  });
});

describe('several eggs', () => {
  function renderEggs(yolkTempsC: number[]) {
    return renderApp(createProScenario({ eggSetup: createEggSetup(yolkTempsC) }));
  }

  function getTabLabels() {
    return screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
  }

  test('"Add egg" selects the new egg', async () => {
    await renderEggs([68]);

    await pressButton('Add egg');

    expect(screen.getByRole('tab', { name: /^Egg 2/ })).toBeSelected();
  });

  test('an edit changes only the selected egg', async () => {
    await renderEggs([68, 68]);

    await pressControl('tab', /^Egg 2/);
    await pressButton('Firm');

    expect(getTabLabels()).toEqual([
      'Egg 1 · Jammy, 7 minutes 35 seconds',
      'Egg 2 · Firm, 12 minutes 25 seconds',
    ]);
  });

  test('removing an egg renumbers the others', async () => {
    await renderEggs([78, 68, 64]);

    await pressControl('tab', /^Egg 2/);
    await pressButton('Remove egg 2');

    expect(getTabLabels()).toEqual([
      'Egg 1 · Firm, 11 minutes 25 seconds',
      'Egg 2 · Runny, 6 minutes 30 seconds',
    ]);
  });

  test('the last egg cannot be removed', async () => {
    await renderEggs([78, 68]);

    await pressButton('Remove egg 1');

    expect(screen.queryByRole('button', { name: /^Remove egg/ })).toBeNull();
  });

  test.each([
    [[64, 78, 68], 'Egg 2 goes into boiling water first'],
    [[78, 64, 78], 'Eggs 1, 3 go into boiling water first'],
    [[68, 68], 'Start as all the eggs go into boiling water'],
  ])('for %j °C, says "%s"', async (yolkTempsC, expectedHint) => {
    await renderEggs(yolkTempsC);

    expect(screen.getByText(expectedHint)).toBeVisible();
  });

  test('a seventh egg is refused with a message', async () => {
    await renderEggs([64, 66, 68, 70, 72]);

    await pressButton('Add egg');
    await pressButton('Add egg');

    expect(screen.getAllByRole('tab')).toHaveLength(6);
    expect(screen.getByText('You can cook up to 6 different eggs at once.')).toBeVisible();
  });

  test('an added egg is restored at the next launch', async () => {
    const services = await renderEggs([68]);
    await pressButton('Add egg');

    await relaunchApp(services);

    expect(screen.getByRole('button', { name: 'Start 2 eggs' })).toBeVisible();
  });
});
