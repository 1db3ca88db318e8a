import { screen } from '@testing-library/react-native';

import type { Scenario } from '../fakes/createFakeServices';
import { advanceSeconds, enterText, pressButton, renderApp } from '../renderApp';

async function searchCity(query: string, scenario: Scenario = {}) {
  await renderApp(scenario);
  await pressButton('Enter altitude');
  await pressButton('Find my city');
  await enterText('City', query);
}

function getResults() {
  return screen.getAllByRole('button', { name: /\d\s(m|ft)$/ });
}

test.each(['bogota', 'BOGOTÁ'])(
  '"%s" lists Bogotá first, with its country and elevation',
  async (query) => {
    await searchCity(query);

    expect(getResults()[0]).toHaveTextContent(/^Bogotá.*Colombia.*2,582 m$/);
  },
);

test('shows the region where a name repeats', async () => {
  await searchCity('aurora');

  expect(screen.getByText('Colorado, United States')).toBeVisible();
  expect(screen.getByText('Illinois, United States')).toBeVisible();
});

test('shows elevations in feet on a device that uses feet', async () => {
  await searchCity('denver', { locale: { usesFeet: true } });

  expect(getResults()[0]).toHaveTextContent(/5,279 ft$/);
});

test('picking a city fills in the manual field', async () => {
  await searchCity('denver');

  await pressButton(/^Denver/);

  expect(screen.getByLabelText('Your altitude')).toHaveDisplayValue('1,609');
});

test('saving a picked city leads to the timer at its altitude', async () => {
  await searchCity('bogota');

  await pressButton(/^Bogotá/);
  await pressButton('Save altitude');

  expect(screen.getByRole('timer')).toHaveTextContent('08:25');
});

test('picking the same city again replaces text typed since', async () => {
  await searchCity('denver');
  await pressButton(/^Denver/);
  await enterText('Your altitude', '300');

  await pressButton('Find my city');
  await enterText('City', 'denver');
  await pressButton(/^Denver/);

  expect(screen.getByLabelText('Your altitude')).toHaveDisplayValue('1,609');
});

test('a picked city wins over a pending fix', async () => {
  await renderApp({ location: { latencyMs: 10_000 } });
  await pressButton('Use my location');

  await pressButton('Find my city');
  await enterText('City', 'quito');
  await pressButton(/^Quito/);
  await advanceSeconds(10);

  expect(screen.getByLabelText('Your altitude')).toHaveDisplayValue('2,854');
});

test('no match leads back to manual entry', async () => {
  await searchCity('xyzzy');

  await pressButton('Enter altitude by hand');

  expect(screen.getByLabelText('Your altitude')).toBeVisible();
});

test('credits GeoNames', async () => {
  await searchCity('');

  expect(screen.getByText(/GeoNames.*CC BY 4\.0/)).toBeVisible();
});

test('unreadable city data is explained, and manual entry is offered', async () => {
  await searchCity('denver', { cityData: '' });

  expect(screen.getByRole('heading', { name: 'Couldn’t open the city list' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Enter altitude by hand' })).toBeVisible();
});
