import { darkColors, lightColors, type ColorName } from './colors';

function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The contrast ratio as WCAG 2 defines it. */
function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const surfaces: ColorName[] = [
  'background',
  'surface',
  'overlay',
  'tabBar',
  'track',
  'primarySubtle',
];

const backgroundsByTextColor: [ColorName, ColorName[]][] = [
  ['text', [...surfaces, 'vehicleGradientStart', 'vehicleGradientEnd']],
  ['textMuted', [...surfaces, 'vehicleGradientStart', 'vehicleGradientEnd']],
  ['primaryText', [...surfaces, 'primaryBadge']],
  ['success', ['background', 'overlay', 'successSubtle']],
  ['warning', ['background', 'overlay', 'warningSubtle']],
  ['onPrimary', ['primary', 'primaryPressed', 'ink', 'inkRaised', 'pill']],
  ['onInkMuted', ['ink', 'inkRaised', 'pill']],
  ['background', ['text']],
];

const textPairs = backgroundsByTextColor.flatMap(([text, backgrounds]) =>
  backgrounds.map(background => [text, background] as const),
);

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test.each(textPairs)(
    '%s on %s has a contrast of at least 4.5',
    (text, background) => {
      expect(
        getContrast(colors[text], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test("a field's outline has a contrast of at least 3", () => {
    expect(
      getContrast(colors.borderStrong, colors.background),
    ).toBeGreaterThanOrEqual(3);
  });
});
