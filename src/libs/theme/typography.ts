import type { TextStyle } from 'react-native';

const DISPLAY_FONT = 'BricolageGrotesque_600SemiBold';
const REGULAR_FONT = 'Figtree_400Regular';
const SEMIBOLD_FONT = 'Figtree_600SemiBold';

type TextPreset = { style: TextStyle; maxFontScale: number };

/** Limit for text in the bars that never scroll. */
export const BAR_MAX_FONT_SCALE = 1.3;

/** Limit for text in buttons, banners and other controls, which must leave room for the content. */
export const CONTROL_MAX_FONT_SCALE = 1.4;

function createTextPreset(fontFamily: string, fontSize: number, lineHeight: number): TextPreset {
  return { style: { fontFamily, fontSize, lineHeight }, maxFontScale: 2 };
}

/** Like the platforms' own title styles, large type grows less than body text. */
function createDisplayPreset(
  fontSize: number,
  lineHeight: number,
  maxFontScale: number,
): TextPreset {
  return {
    style: {
      fontFamily: DISPLAY_FONT,
      fontSize,
      lineHeight,
      letterSpacing: fontSize * (fontSize > 24 ? -0.025 : -0.01),
      fontVariant: ['tabular-nums'],
    },
    maxFontScale,
  };
}

export const TEXT_PRESETS = {
  timeLarge: createDisplayPreset(92, 100, 1),
  time: createDisplayPreset(76, 84, 1),
  display: createDisplayPreset(56, 64, 1),
  headline: createDisplayPreset(36, 41, 1.25),
  title: createDisplayPreset(24, 30, 1.6),
  heading: createDisplayPreset(21, 26, 1.7),
  bodyLarge: createTextPreset(REGULAR_FONT, 18, 25),
  bodyLargeStrong: createTextPreset(SEMIBOLD_FONT, 18, 23),
  body: createTextPreset(REGULAR_FONT, 16, 22),
  bodyStrong: createTextPreset(SEMIBOLD_FONT, 16, 22),
  label: createTextPreset(REGULAR_FONT, 15, 20),
  labelStrong: createTextPreset(SEMIBOLD_FONT, 15, 20),
  caption: createTextPreset(REGULAR_FONT, 13, 17),
  captionStrong: createTextPreset(SEMIBOLD_FONT, 13, 17),
};

export type TextVariant = keyof typeof TEXT_PRESETS;
