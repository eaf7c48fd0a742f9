import { getColors, HEAT_SCALES } from './colors';
import type { ColorToken } from './colors';

const MINIMUM_CONTRAST = 4.5;
const SURFACES: ColorToken[] = ['background', 'surface1', 'surface2', 'surface3'];
const TEXT_COLORS: ColorToken[] = [
  'text',
  'secondary',
  'muted',
  'accent',
  'score',
  'up',
  'down',
  'danger',
];

/** WCAG 2 relative luminance of `#rrggbb`. */
function computeLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function computeContrast(first: string, second: string): number {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula gives the WCAG reference value for #767676 on white', () => {
  expect(computeContrast('#767676', '#ffffff')).toBeCloseTo(4.54, 2);
});

describe.each([
  ['dark', 'kr'],
  ['dark', 'west'],
  ['light', 'kr'],
  ['light', 'west'],
] as const)('%s scheme, %s convention', (scheme, colorMode) => {
  const colors = getColors(scheme, colorMode);

  test('every text colour reaches 4.5:1 on each surface that it is used on', () => {
    const pairs: [ColorToken, ColorToken][] = [
      ...TEXT_COLORS.flatMap((text) =>
        SURFACES.map((surface): [ColorToken, ColorToken] => [text, surface]),
      ),
      ['onInverse', 'inverse'],
      ['onScoreFill', 'scoreFill'],
      ['accent', 'accentTint'],
      ['text', 'accentTint'],
      ['secondary', 'accentTint'],
    ];
    expect(
      pairs.filter(
        ([text, surface]) => computeContrast(colors[text], colors[surface]) < MINIMUM_CONTRAST,
      ),
    ).toEqual([]);
  });

  test('text reaches 4.5:1 on every heat tile', () => {
    const contrasts = HEAT_SCALES[scheme].map((tile, index, scale) =>
      computeContrast(index === scale.length - 1 ? colors.onScoreFill : colors.text, tile),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
  });
});
