import { darkTheme, lightTheme } from '../../constants/theme';

const MIN_TEXT_CONTRAST = 4.5;
const PAGE_BACKGROUNDS = ['background', 'surface', 'surfaceVariant'];
const BACKGROUNDS_BY_TEXT_COLOR = {
  onSurface: [...PAGE_BACKGROUNDS, 'primaryContainer'],
  onSurfaceVariant: [...PAGE_BACKGROUNDS, 'primaryContainer', 'outlineVariant'],
  onSurfaceMuted: PAGE_BACKGROUNDS,
  primary: [...PAGE_BACKGROUNDS, 'primaryContainer'],
  onPrimary: ['primary'],
  onError: ['error'],
  onHero: ['hero', 'heroInset'],
  onHeroVariant: ['hero', 'heroInset'],
  surface: ['onSurface'],
};
const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([textColor, backgrounds]) =>
  backgrounds.map((background) => [textColor, background]),
);

/** Returns the WCAG 2 relative luminance of a "#RRGGBB" color. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes a contrast of 4.54 for #767676 on white', () => {
  expect(computeContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme has a contrast of 4.5', (_, { colors, tones }) => {
  it.each(COLOR_PAIRS)('for %s on %s', (textColor, background) => {
    const contrast = computeContrast(colors[textColor], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(Object.keys(tones))('for the %s tone on its fill and on the page', (toneName) => {
    const { text, fill } = tones[toneName];
    const backgrounds = [fill, ...PAGE_BACKGROUNDS.map((name) => colors[name])];

    const contrasts = backgrounds.map((background) => computeContrast(text, background));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
