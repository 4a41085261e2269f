import { interpolateRgb } from 'd3-interpolate';

import { SKY_HIGHLIGHT } from '@Constants/colors';
import { HIGH_CONTRAST_SKY, SKY_GRADIENTS, SKY_HAZE_OPACITY } from '@Constants/weatherColors';

import { createTheme } from './theme';

const SURFACES = ['background', 'brandBackground', 'surface', 'surfaceRaised', 'accentTint'];
const TEXT_COLORS = ['textPrimary', 'textSecondary', 'accentText', 'precipitation'];

/** Returns red, green and blue, followed by alpha for a translucent color. */
const parseColor = (color) =>
  interpolateRgb(
    color,
    color,
  )(0)
    .match(/[\d.]+/g)
    .map(Number);

/** The relative luminance of WCAG 2. */
function computeLuminance(color) {
  const [red, green, blue] = parseColor(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const luminances = colors.map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function applyOverlay(overlay, backgrounds) {
  const [red, green, blue, alpha = 1] = parseColor(overlay);
  return backgrounds.map((color) => interpolateRgb(color, `rgb(${red}, ${green}, ${blue})`)(alpha));
}

function findLowContrastPairs(foregrounds, backgrounds, minRatio) {
  return foregrounds
    .flatMap((foreground) =>
      backgrounds.map((background) => ({
        foreground,
        background,
        ratio: computeContrast(foreground, background),
      })),
    )
    .filter(({ ratio }) => ratio < minRatio);
}

it('computes the WCAG ratio of reference colors', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(computeContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  { name: 'dark', isDark: true, isHighContrast: false, minRatio: 4.5 },
  { name: 'light', isDark: false, isHighContrast: false, minRatio: 4.5 },
  { name: 'dark high-contrast', isDark: true, isHighContrast: true, minRatio: 7 },
  { name: 'light high-contrast', isDark: false, isHighContrast: true, minRatio: 7 },
])('contrast of the $name theme', ({ isDark, isHighContrast, minRatio }) => {
  const { colors, hues } = createTheme({ isDark, isHighContrast, textScale: 1 });
  const getColors = (names) => names.map((name) => colors[name]);
  const getHueColors = (shade) => Object.values(hues).map((hue) => hue[shade]);

  it.each([
    ['text on surfaces', getColors(TEXT_COLORS), getColors(SURFACES)],
    ['text on hue tints', getColors(TEXT_COLORS), getHueColors('tint')],
    ['hue text on surfaces', getHueColors('text'), getColors(SURFACES)],
    ...Object.entries(hues).map(([name, { text, tint }]) => [
      `${name} on its tint`,
      [text],
      [tint],
    ]),
    ['text on hue fills', [colors.onFill], getHueColors('fill')],
    ['text on the accent', [colors.onAccent], [colors.accent]],
    ['tab labels', [colors.onAccent, colors.onTabBarInactive], [colors.tabBar]],
  ])(`is at least ${minRatio} for %s`, (_, foregrounds, backgrounds) => {
    expect(findLowContrastPairs(foregrounds, backgrounds, minRatio)).toEqual([]);
  });

  it('is at least 3 for control outlines', () => {
    expect(findLowContrastPairs([colors.outline], [colors.background, colors.surface], 3)).toEqual(
      [],
    );
  });
});

describe.each([
  ...Object.entries(SKY_GRADIENTS).flatMap(([kind, gradients]) =>
    Object.entries(gradients).map(([phase, gradient]) => ({
      kind,
      phase,
      gradient,
      minRatio: 4.5,
    })),
  ),
  { kind: 'high-contrast', phase: 'day', gradient: HIGH_CONTRAST_SKY, minRatio: 7 },
])('contrast on the $kind $phase sky', ({ kind, phase, gradient, minRatio }) => {
  const { colors, hues } = createTheme({
    isDark: true,
    isHighContrast: kind === 'high-contrast',
    textScale: 1,
    skyBrightness: phase === 'night' ? 'night' : 'day',
  });
  const getSkyColor = interpolateRgb(...gradient);
  // Clouds, fog and sunlight stay in the upper 60% of the window.
  const hazeColors = applyOverlay(
    `rgba(255, 255, 255, ${SKY_HAZE_OPACITY})`,
    [0, 0.3, 0.6].map(getSkyColor),
  );
  const skyColors = [...[0, 0.5, 1].map(getSkyColor), ...hazeColors];
  const cardColors = applyOverlay(colors.surface, skyColors);

  it(`is at least ${minRatio} for text without a card`, () => {
    const textColors = [colors.textPrimary, colors.textSecondary, colors.accentText];

    expect(findLowContrastPairs(textColors, skyColors, minRatio)).toEqual([]);
  });

  it(`is at least ${minRatio} for text on a card`, () => {
    const textColors = [
      ...TEXT_COLORS.map((name) => colors[name]),
      ...Object.values(hues).map((hue) => hue.text),
    ];
    const backgrounds = [
      ...cardColors,
      ...applyOverlay(colors.surfaceRaised, cardColors),
      colors.accentTint,
    ];

    expect(findLowContrastPairs(textColors, backgrounds, minRatio)).toEqual([]);
  });

  it('is at least 3 for icon buttons', () => {
    expect(
      findLowContrastPairs([colors.onAccent], applyOverlay(SKY_HIGHLIGHT, skyColors), 3),
    ).toEqual([]);
  });
});
