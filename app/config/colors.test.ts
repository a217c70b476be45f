import { darkTheme, lightTheme } from './colors';

function calculateLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(colorPair: string[]) {
  const luminances = colorPair.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('every text color of the %s theme has a contrast of 4.5 on its backgrounds', (_, { colors, tones }) => {
  const colorPairs = [
    [colors.onFill, colors.primaryFill],
    [colors.onFill, colors.dangerFill],
    ...Object.values(tones).flatMap(({ foreground, tint }) =>
      [colors.background, colors.surface, tint].flatMap((background) =>
        [foreground, colors.text, colors.secondaryText].map((text) => [text, background]),
      ),
    ),
  ];

  expect(colorPairs.filter((colorPair) => calculateContrast(colorPair) < 4.5)).toEqual([]);
});
