export type TextSize = 'S' | 'M' | 'L';

export type FontSize = 11 | 12 | 13 | 14 | 15 | 17 | 20 | 24 | 56;

export type FontWeight = 'regular' | 'semibold' | 'bold';

export const TEXT_SCALES: Record<TextSize, number> = { S: 0.9, M: 1, L: 1.15 };

const LINE_HEIGHTS: Record<FontSize, number> = {
  11: 15,
  12: 16,
  13: 18,
  14: 20,
  15: 21,
  17: 23,
  20: 26,
  24: 30,
  56: 64,
};

// Android ignores fontWeight on a font loaded at run time, so each weight is its own family.
export const FONT_FAMILIES = {
  sans: { regular: 'Pretendard-Regular', semibold: 'Pretendard-SemiBold', bold: 'Pretendard-Bold' },
  mono: {
    regular: 'JetBrainsMono-Regular',
    semibold: 'JetBrainsMono-SemiBold',
    bold: 'JetBrainsMono-Bold',
  },
} as const;

export function getFontFamily(weight: FontWeight, isMono: boolean): string {
  return FONT_FAMILIES[isMono ? 'mono' : 'sans'][weight];
}

/** The only function that applies the S/M/L setting. The system font scale applies on top. */
export function getFontMetrics(
  size: FontSize,
  textScale: number,
): { fontSize: number; lineHeight: number } {
  return { fontSize: size * textScale, lineHeight: Math.round(LINE_HEIGHTS[size] * textScale) };
}
