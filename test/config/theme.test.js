import { darkTheme, lightTheme, tones } from '../../src/config/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background]),
  );
}

const SURFACES = ['background', 'card', 'raisedCard'];
const TEXT_TOKENS = [
  'text',
  'textSecondary',
  'textDimmed',
  'primary',
  'error',
  'success',
  'warning',
];
const TEXT_PAIRS = [
  ...listPairs(TEXT_TOKENS, SURFACES),
  ...Object.values(tones).map(({ content, fill }) => [content, fill]),
  ['text', 'chip'],
  ['accent', 'hero'],
  ['onWarningFill', 'simulation'],
];
const GRAPHIC_PAIRS = listPairs(['powerLine', 'socLine', 'outline'], SURFACES);

/** The relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, heroColors }) => {
  test.each(TEXT_PAIRS)('text in %s on %s meets WCAG AA', (text, fill) => {
    expect(computeContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(TEXT_TOKENS)('text in %s inside a hero meets WCAG AA', text => {
    expect(
      computeContrast(heroColors[text], colors.hero),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(GRAPHIC_PAIRS)(
    'a graphic in %s on %s meets WCAG AA',
    (stroke, fill) => {
      expect(
        computeContrast(colors[stroke], colors[fill]),
      ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );
});
