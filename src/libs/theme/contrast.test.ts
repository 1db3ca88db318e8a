import { ALARM_GRADIENT, COLORS } from './colors';
import { BACKDROP_SCENE_OPACITY, getScene } from './scenes';
import { SEASONS } from '../../types/settings';

const MIN_TEXT_CONTRAST = 4.5;

/** Each text colour, with every background on which the app draws it. */
const BACKGROUNDS_BY_TEXT_COLOR = {
  textPrimary: [
    'background',
    'surface',
    'surfaceVariant',
    'surfaceSelected',
    'surfaceMuted',
    'primaryContainer',
    'errorContainer',
  ],
  textSecondary: ['background', 'surface', 'surfaceVariant', 'surfaceMuted', 'primaryContainer'],
  onPrimary: ['primary'],
  onPrimaryContainer: ['background', 'surface', 'primaryContainer'],
  onInverseSurface: ['inverseSurface'],
  error: ['surface', 'errorContainer'],
  onError: ['error'],
};

function parseChannels(color) {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255);
}

function blendChannels(base, overlay, opacity) {
  return base.map((channel, index) => channel * (1 - opacity) + overlay[index] * opacity);
}

/** Relative luminance as defined by WCAG 2. */
function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(textColor, backgroundChannels) {
  const luminances = [parseChannels(textColor), backgroundChannels].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('calculateContrast gives 21 for black on white', () => {
  expect(calculateContrast('#000000', [1, 1, 1])).toBeCloseTo(21);
});

test.each(ALARM_GRADIENT)('the text of Done is legible on %s', (background) => {
  expect(
    calculateContrast(COLORS.light.textPrimary, parseChannels(background)),
  ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

describe.each(['light', 'dark'] as const)('%s theme', (colorScheme) => {
  const colors = COLORS[colorScheme];
  const colorPairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
    backgrounds.map((background) => [text, background]),
  );

  test.each(colorPairs)('%s is legible on %s', (text, background) => {
    expect(
      calculateContrast(colors[text], parseChannels(colors[background])),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  describe.each([null, ...SEASONS])('season %s', (season) => {
    const scene = getScene(season, colorScheme);

    test.each(['textPrimary', 'textSecondary', 'onPrimaryContainer'])(
      '%s is legible on the sky',
      (text) => {
        expect(calculateContrast(colors[text], parseChannels(scene.sky))).toBeGreaterThanOrEqual(
          MIN_TEXT_CONTRAST,
        );
      },
    );

    test.each(['mountainFar', 'mountainNear', 'snow'])(
      'textPrimary is legible on %s as a backdrop',
      (part) => {
        // The mountains are in the lower half of the sky, which fades into the background.
        const sky = blendChannels(parseChannels(colors.background), parseChannels(scene.sky), 0.5);
        const backdrop = blendChannels(
          sky,
          parseChannels(scene[part]),
          BACKDROP_SCENE_OPACITY[colorScheme],
        );

        expect(calculateContrast(colors.textPrimary, backdrop)).toBeGreaterThanOrEqual(
          MIN_TEXT_CONTRAST,
        );
      },
    );
  });
});
