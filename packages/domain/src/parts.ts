export const PART_IDS = [
  'consensus',
  'qAccel',
  'valueGap',
  'surprise',
  'soundness',
  'priceAppeal',
] as const;
export type PartId = (typeof PART_IDS)[number];

/** Each part is an integer from 0 to 100. */
export type Parts = Record<PartId, number>;

/** Percent. Integer weights keep the total exact: with 0.2 and 0.15, a sum of 49.5 rounds to 49. */
export const PART_WEIGHTS: Record<PartId, number> = {
  consensus: 20,
  qAccel: 15,
  valueGap: 20,
  surprise: 15,
  soundness: 15,
  priceAppeal: 15,
};

export const METHOD_VERSION = 1;
export const POOL_SIZE = 500;
export const CARD_COUNT = 100;
/** The value of a part that has no measured metric. */
export const NEUTRAL_PART = 50;

/** The total before rounding, in hundredths of a point. */
export function computeWeightedSum(parts: Parts): number {
  return PART_IDS.reduce((sum, partId) => sum + PART_WEIGHTS[partId] * parts[partId], 0);
}

export function computeTotal(parts: Parts): number {
  return Math.floor((computeWeightedSum(parts) + 50) / 100);
}

export function createParts(getValue: (partId: PartId) => number): Parts {
  return {
    consensus: getValue('consensus'),
    qAccel: getValue('qAccel'),
    valueGap: getValue('valueGap'),
    surprise: getValue('surprise'),
    soundness: getValue('soundness'),
    priceAppeal: getValue('priceAppeal'),
  };
}
