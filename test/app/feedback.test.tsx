import { screen } from '@testing-library/react-native';

import { createHistory, createSettings } from '../../dev/sampleData';
import { createFreeScenario } from '../../dev/scenarioBuilders';
import { openHistoryFromDone, renderThreeEggCook, suspendApp } from '../appSteps';
import { goBack, pressButton, pressControl, renderApp } from '../renderApp';

function renderWithAdjustment(adjustmentPercent: number) {
  return renderApp(createFreeScenario({ settings: createSettings({ adjustmentPercent }) }));
}

describe('after Stop', () => {
  async function cookEgg(adjustmentPercent = 0) {
    const services = await renderWithAdjustment(adjustmentPercent);
    await pressButton('Start');
    await suspendApp(services, 600);
    await pressButton('Stop');
  }

  test.each([
    ['Too soft', 0, '+5%', '08:00'],
    ['Too firm', 0, '−5%', '07:15'],
    ['Just right', 10, '+10%', '08:20'],
    ['Too soft', 20, '+20%', '09:10'],
    ['Too firm', -20, '−20%', '06:05'],
  ])(
    '"%s" for a cook at %i percent sets %s',
    async (rating, adjustmentPercent, expectedPercent, expectedTime) => {
      await cookEgg(adjustmentPercent);

      await pressControl('radio', rating);
      await pressButton('Back to timer');

      expect(screen.getByText(`${expectedPercent} from your feedback`)).toBeVisible();
      expect(screen.getByRole('timer')).toHaveTextContent(expectedTime);
    },
  );

  test('a second rating replaces the first', async () => {
    await cookEgg();

    await pressControl('radio', 'Too soft');
    await pressControl('radio', 'Too firm');

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Too firm');
    expect(screen.getByText('Next time: 07:15 (−5%)')).toBeVisible();
  });

  test('the rating is shown in History', async () => {
    await cookEgg();
    await pressControl('radio', 'Too soft');
    await pressButton('Back to timer');

    await pressButton('History');

    expect(screen.getByRole('button', { name: /^Jammy/ })).toHaveTextContent(/Too soft/);
  });
});

describe('from History', () => {
  async function rateEntry(title: RegExp, rating: string) {
    await pressButton(title);
    await pressControl('radio', rating);
    await pressButton('Close');
  }

  test('rating several old cooks does not compound', async () => {
    await renderApp(createFreeScenario({ history: createHistory(2) }));
    await pressButton('History');

    await rateEntry(/^Runny/, 'Too soft');
    await rateEntry(/^Jammy/, 'Too soft');
    await goBack();

    expect(screen.getByText('+5% from your feedback')).toBeVisible();
  });

  test('the eggs of one cook share a rating', async () => {
    await renderThreeEggCook(685);
    await openHistoryFromDone();

    await rateEntry(/^Firm/, 'Too firm');
    await pressButton(/^Runny/);

    expect(screen.getByRole('radio', { name: 'Too firm' })).toBeChecked();
  });
});

test('Settings resets the adjustment', async () => {
  await renderWithAdjustment(10);

  await pressButton('Settings');
  await pressButton('Reset');
  await goBack();

  expect(screen.getByRole('timer')).toHaveTextContent('07:35');
  expect(screen.queryByText(/from your feedback/)).toBeNull();
});
