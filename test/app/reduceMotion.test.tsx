import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { renderOneEggCook } from '../appSteps';
import { advanceSeconds } from '../renderApp';

// Reanimated reads the system setting once, at import.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

/** Illustrations render only once they have a size, and Jest computes no layout. */
async function fireLayoutEvents() {
  const layout = { x: 0, y: 0, width: 300, height: 300 };
  const views = screen.container.queryAll(({ type, props }) => type === 'View' && props.onLayout);
  await act(() => views.forEach((view) => view.props.onLayout({ nativeEvent: { layout } })));
}

function getAnimatedStyles() {
  return screen.container
    .queryAll(({ props }) => 'jestAnimatedStyle' in props)
    .map((view) => JSON.stringify(getAnimatedStyle(view)));
}

/** Samples within one second, so that no tick of the countdown falls between the samples. */
async function countMovingViews() {
  await advanceSeconds(0.2);
  const earlierStyles = getAnimatedStyles();
  await advanceSeconds(0.5);
  return getAnimatedStyles().filter((style, index) => style !== earlierStyles[index]).length;
}

describe.each([
  ['Active Cook', 100],
  ['Done', 0],
])('%s', (_screenName, remainingSeconds) => {
  async function renderScreen({ isMotionReduced }: { isMotionReduced: boolean }) {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
    await renderOneEggCook(remainingSeconds);
    await fireLayoutEvents();
  }

  test('is animated by default', async () => {
    await renderScreen({ isMotionReduced: false });

    expect(await countMovingViews()).toBeGreaterThan(0);
  });

  test('is static under Reduce Motion', async () => {
    await renderScreen({ isMotionReduced: true });

    expect(await countMovingViews()).toBe(0);
  });
});
