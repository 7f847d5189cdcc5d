import { solidColors, themes, type ColorName } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const TONES = ['primary', 'success', 'warning', 'danger', 'neutral'] as const;

/** Returns the WCAG 2 relative luminance of the colour `#RRGGBB`. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function getContrast(...hexColors: [string, string]): number {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs: [ColorName, ColorName][] = [
  ['onPrimary', 'primary'],
  ['textSecondary', 'surface'],
  ['textSecondary', 'background'],
  ...TONES.flatMap((tone): [ColorName, ColorName][] => [
    [tone, 'surface'],
    [tone, 'background'],
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
    ['primary', `${tone}Tint`],
  ]),
];

describe.each(Object.values(themes))('$scheme theme', ({ colors }) => {
  test.each(textPairs)('%s text on %s has a contrast of 4.5', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  test('the border of a field has a contrast of 3', () => {
    expect(getContrast(colors.controlBorder, colors.surface)).toBeGreaterThan(MIN_CONTROL_CONTRAST);
  });
});

test.each([...solidColors.avatars, solidColors.badge])(
  'white text on %s has a contrast of 4.5',
  (fill) => {
    expect(getContrast(solidColors.content, fill)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  },
);
