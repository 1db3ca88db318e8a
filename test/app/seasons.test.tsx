import { screen } from '@testing-library/react-native';
import { processColor } from 'react-native';

import { createAltitude } from '../../dev/sampleData';
import { getScene } from '../../src/libs/theme/scenes';
import { SEASONS } from '../../src/types/settings';
import { suspendApp } from '../appSteps';
import { goBack, pressButton, pressControl, renderApp } from '../renderApp';

/** The scene is decorative and has no label, so it is identified by the colour of its mountains. */
function getDisplayedSeason() {
  const fillColors = screen.container
    .queryAll(({ type }) => type === 'RNSVGPath')
    .map((path) => path.props.fill?.payload);
  return [null, ...SEASONS].find((season) =>
    fillColors.includes(processColor(getScene(season, 'light').mountainFar)),
  );
}

function renderWithDefaultSettings(date: string, regionCode: string) {
  jest.setSystemTime(Date.parse(date));
  return renderApp({ storedState: { altitude: createAltitude() }, locale: { regionCode } });
}

test.each([
  ['2027-01-15', 'US', 'winter'],
  ['2027-04-15', 'US', 'spring'],
  ['2027-01-15', 'BO', 'summer'],
  ['2027-04-15', 'AU', 'autumn'],
])('the default look on %s in %s is %s', async (date, regionCode, expectedSeason) => {
  await renderWithDefaultSettings(date, regionCode);

  expect(getDisplayedSeason()).toBe(expectedSeason);
});

test('Auto changes at the first foreground of a new season', async () => {
  const services = await renderWithDefaultSettings('2027-02-28', 'US');

  await suspendApp(services, 86_400);

  expect(getDisplayedSeason()).toBe('spring');
});

test.each([
  ['Summer', 'summer'],
  ['Off', null],
])('choosing %s overrides the month', async (label, expectedSeason) => {
  await renderWithDefaultSettings('2027-01-15', 'US');
  await pressButton('Settings');
  await pressButton(/^Seasonal look/);

  await pressControl('radio', label);
  await goBack();
  await goBack();

  expect(getDisplayedSeason()).toBe(expectedSeason);
});
