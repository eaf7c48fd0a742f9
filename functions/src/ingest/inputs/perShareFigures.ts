import type { PerShareFigures } from '../../sources/marketHistory';

/**
 * The portal's table has no dates. Keeping only what changed preserves the date on which a figure
 * was first seen, and with it the split basis of a figure that the portal has not restated yet.
 */
export function selectChangedFigures(
  figures: PerShareFigures[],
  storedFigures: PerShareFigures[],
): PerShareFigures[] {
  return figures.filter(({ periodEnd, eps, trailingEps, bps }) => {
    const stored = storedFigures.findLast((other) => other.periodEnd === periodEnd);
    return stored?.eps !== eps || stored.trailingEps !== trailingEps || stored.bps !== bps;
  });
}
