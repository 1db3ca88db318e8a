import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createEggSetup } from '../../dev/sampleData';
import { createFreeScenario } from '../../dev/scenarioBuilders';
import { SCENARIOS } from '../../dev/scenarios';
import {
  changeAltitude,
  fireAccessibilityAction,
  renderOneEggCook,
  renderThreeEggCook,
} from '../appSteps';
import {
  advanceSeconds,
  createPlatformFakes,
  launchApp,
  pressButton,
  renderApp,
} from '../renderApp';

const announceForAccessibility = jest.mocked(AccessibilityInfo.announceForAccessibility);

function getAnnouncements() {
  return announceForAccessibility.mock.calls.map(([message]) => message);
}

beforeEach(() => {
  announceForAccessibility.mockClear();
});

describe('the slider', () => {
  test('reads its doneness, temperature and time', async () => {
    await renderApp();

    expect(screen.getByRole('adjustable', { name: 'Doneness' })).toHaveAccessibilityValue({
      text: /^Jammy, 68\.0\s°C, 7 minutes 35 seconds$/,
    });
  });

  test.each([
    ['increment', 68, /^Jammy, 68\.5\s°C, 7 minutes 45 seconds$/],
    ['decrement', 68, /^Jammy, 67\.5\s°C, 7 minutes 30 seconds$/],
    ['increment', 80, /^Firm, 80\.0\s°C, 12 minutes 25 seconds$/],
    ['decrement', 62, /^Runny, 62\.0\s°C, 6 minutes$/],
  ])('after %s from %i °C reads %s', async (actionName, yolkTempC, text) => {
    await renderApp(createFreeScenario({ eggSetup: createEggSetup([yolkTempC]) }));

    await fireAccessibilityAction('adjustable', 'Doneness', actionName);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text });
  });
});

describe('the countdown', () => {
  test('is read as a duration', async () => {
    await renderOneEggCook(61);

    expect(screen.getByRole('timer')).toHaveAccessibleName('1 minute 1 second');
  });

  test('announces milestones only', async () => {
    await renderOneEggCook(65);

    // React would batch the ticks of one long step into a single render.
    for (let tickCount = 0; tickCount < 64; tickCount += 1) await advanceSeconds(1);

    expect(getAnnouncements()).toEqual(['1 minute left', '30 seconds left', '10 seconds left']);
  });

  test('reads the row of a waiting egg as one element', async () => {
    await renderThreeEggCook(100);

    expect(
      screen.getByLabelText('Egg 2 · Jammy, L · Fridge · 68.0 °C, add in 2 minutes 10 seconds'),
    ).toBeVisible();
  });

  test('announces an add-in once', async () => {
    await renderThreeEggCook(229);

    await advanceSeconds(1);
    await advanceSeconds(5);

    expect(getAnnouncements()).toEqual(['Add egg now. Egg 2 · Jammy']);
  });
});

describe('Done', () => {
  test('moves the focus to Stop', async () => {
    const services = createPlatformFakes(SCENARIOS.done());
    const focusScreenReader = jest.fn();
    await launchApp({ ...services, focusScreenReader });

    await advanceSeconds(1);

    const stopButton = screen.getByRole('button', { name: 'Stop' });
    expect(focusScreenReader).toHaveBeenCalledTimes(1);
    expect(focusScreenReader.mock.lastCall[0].props.children).toBe(stopButton.props.children);
  });

  test('hides the controls underneath', async () => {
    await renderOneEggCook(0);

    expect(screen.getByRole('button')).toHaveAccessibleName('Stop');
  });
});

test('an input error is announced', async () => {
  await renderApp();

  await changeAltitude('9000');

  expect(getAnnouncements()).toEqual(['Enter an altitude between −400 and 6,000\u00A0m.']);
});

test.each(['Add egg', 'Start', 'History', 'Favourites', 'Settings', /boils at/])(
  'every control has a name after "%s"',
  async (buttonLabel) => {
    await renderApp(SCENARIOS['saved-eggs']());

    await pressButton(buttonLabel);

    for (const control of screen.getAllByRole(/^(adjustable|button|radio|switch|tab)$/)) {
      expect(control).toHaveAccessibleName();
    }
  },
);
