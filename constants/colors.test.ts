import { PALETTES } from './colors';

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_ON_BACKGROUND = [
  ...['textPrimary', 'textSecondary', 'accent'].flatMap((text) =>
    ['background', 'surface', 'fill', 'raised', 'accentTint'].map((background) => [
      text,
      background,
    ]),
  ),
  ...['red', 'orange', 'green', 'blue'].flatMap((color) => [
    [color, 'background'],
    [color, 'surface'],
    [color, `${color}Tint`],
    ['textOnAccent', color],
  ]),
  ['textOnAccent', 'accent'],
];

it.each([
  ['light', 'modern'],
  ['light', 'ancient'],
  ['dark', 'modern'],
  ['dark', 'ancient'],
])('has a text contrast of at least 4.5 in the %s %s palette', (colorScheme, language) => {
  const colors = PALETTES[colorScheme][language];

  const failingPairs = TEXT_ON_BACKGROUND.filter(
    ([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
