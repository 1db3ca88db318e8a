import { fireEvent, screen } from '@testing-library/react-native';

import { createAltitude, createFavourites } from '../../dev/sampleData';
import { createProScenario } from '../../dev/scenarioBuilders';
import { SCENARIOS } from '../../dev/scenarios';
import { changeAltitude, fireAccessibilityAction, relaunchApp } from '../appSteps';
import type { Scenario } from '../fakes/createFakeServices';
import { enterText, goBack, pressButton, renderApp } from '../renderApp';

async function openFavourites(favouriteCount: number, storedState: Scenario['storedState'] = {}) {
  const services = await renderApp(
    createProScenario({ favourites: createFavourites(favouriteCount), ...storedState }),
  );
  await pressButton('Favourites');
  return services;
}

describe('saving', () => {
  async function saveFavourite(name: string) {
    const services = await renderApp(createProScenario());
    await pressButton('Save favourite');
    await enterText('Name', name);
    await pressButton('Save');
    return services;
  }

  test('suggests a name', async () => {
    await renderApp(createProScenario());

    await pressButton('Save favourite');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jammy egg');
  });

  test('keeps a name of 30 characters after trimming across a relaunch', async () => {
    const services = await saveFavourite('  Sunday breakfast with soldiers  ');

    await relaunchApp(services);
    await pressButton('Favourites');

    expect(screen.getByText('Sunday breakfast with soldiers')).toBeVisible();
  });

  test.each([
    ['   ', 'Enter a name.'],
    ['Sunday breakfast with soldiers!', 'Use 30 characters or fewer. This has 31.'],
  ])('rejects the name "%s"', async (name, expectedMessage) => {
    await saveFavourite(name);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('stops at 100 favourites with a message', async () => {
    await renderApp(createProScenario({ favourites: createFavourites(99) }));
    await pressButton('Save favourite');
    await pressButton('Save');

    await pressButton('Save favourite');

    expect(screen.getByText('You have 100 favourites. Delete one to save another.')).toBeVisible();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });
});

test('the empty list says where to save a favourite', async () => {
  await openFavourites(0);

  expect(screen.getByText('Save a setup from the timer.')).toBeVisible();
});

describe('a tap', () => {
  test('starts the egg at the current altitude', async () => {
    await openFavourites(2, { altitude: createAltitude({ altitudeM: 0 }) });

    await pressButton(/^Toast soldiers/);

    expect(screen.getByRole('timer')).toHaveTextContent('05:40');
  });

  test('asks before replacing a running cook', async () => {
    await openFavourites(2);
    await pressButton(/^Toast soldiers/);
    await goBack();

    await pressButton(/^Ramen night/);

    expect(screen.getByRole('heading', { name: 'Replace the timer?' })).toBeVisible();
  });
});

describe('a favourite of 78 °C at 6,000 m', () => {
  beforeEach(async () => {
    await openFavourites(3, { altitude: createAltitude({ altitudeM: 6000 }) });
    await pressButton(/^Lunchbox/);
  });

  test('cooks to the cap, with an explanation', () => {
    expect(screen.getByText('L · Fridge · 77.0 °C')).toBeVisible();
    expect(screen.getByText(/the yolk stops at 77\.0 °C/)).toBeVisible();
  });

  test('keeps its saved value for a lower altitude', async () => {
    await pressButton('Cancel');
    await pressButton('Cancel timer');
    await changeAltitude('0');

    await pressButton('Favourites');
    await pressButton(/^Lunchbox/);

    expect(screen.getByText('L · Fridge · 78.0 °C')).toBeVisible();
  });
});

describe('editing', () => {
  function getNames() {
    return screen
      .getAllByText(/^(Toast soldiers|Ramen night|Lunchbox|Noodles)$/)
      .map((name) => name.props.children);
  }

  beforeEach(() => openFavourites(3));

  test('a long press renames', async () => {
    await fireEvent(screen.getByRole('button', { name: /^Ramen night/ }), 'longPress');
    await enterText('Name', 'Noodles');
    await pressButton('Save');

    expect(getNames()).toEqual(['Toast soldiers', 'Noodles', 'Lunchbox']);
  });

  test('renaming is available as an accessibility action', async () => {
    await fireAccessibilityAction('button', /^Ramen night/, 'rename');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ramen night');
  });

  test('deletion is available as an accessibility action', async () => {
    await fireAccessibilityAction('button', /^Ramen night/, 'delete');

    expect(getNames()).toEqual(['Toast soldiers', 'Lunchbox']);
  });

  test('a deletion is undone at the same index', async () => {
    await fireAccessibilityAction('button', /^Ramen night/, 'delete');
    await pressButton('Undo');

    expect(getNames()).toEqual(['Toast soldiers', 'Ramen night', 'Lunchbox']);
  });
});

describe('after the trial', () => {
  beforeEach(async () => {
    await renderApp(SCENARIOS['trial-expired']());
    await pressButton('Favourites');
  });

  test('the favourites are locked', () => {
    expect(screen.getByText(/^Your 3 favourites are safe/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Ramen night/ })).toBeNull();
  });

  test('a purchase returns to the kept favourites', async () => {
    await pressButton('Unlock Pro');
    await pressButton('Unlock Pro (one-time)');
    await pressButton('Continue');

    expect(screen.getByRole('button', { name: /^Ramen night/ })).toBeVisible();
  });
});
