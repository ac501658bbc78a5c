import { darkPalette, lightPalette } from '../src/theme/palette';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'primary', 'error', 'onWarningContainer'].flatMap(
    foreground =>
      ['background', 'surface', 'surfaceVariant', 'primaryContainer'].map(
        background => [foreground, background],
      ),
  ),
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onWarningContainer', 'warningContainer'],
  ['onError', 'error'],
  ['onErrorContainer', 'errorContainer'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
  ['onMonochrome', 'monochrome'],
];

const GRAPHIC_PAIRS = [
  ['outline', 'surface'],
  ['outline', 'background'],
  ['like', 'surface'],
  ['like', 'background'],
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_name, palette) => {
  test.each(TEXT_PAIRS)(
    '%s text is readable on %s',
    (foreground, background) => {
      expect(
        getContrastRatio(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(GRAPHIC_PAIRS)(
    '%s graphics are visible on %s',
    (foreground, background) => {
      expect(
        getContrastRatio(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );

  test.each(Object.entries(palette.tints))(
    'the %s icon is readable on its fill',
    (_tint, { icon, fill }) => {
      expect(getContrastRatio(icon, fill)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});
