import type { Industry } from './documents/market';

export type IndustrySortKey = 'avgScore' | 'change4w';

/** 0 is the lowest of five steps. */
export type HeatLevel = 0 | 1 | 2 | 3 | 4;

/** Highest first; an industry without the figure comes last. */
export function sortIndustries(industries: Industry[], sortKey: IndustrySortKey): Industry[] {
  const getValue = (industry: Industry): number => industry[sortKey] ?? Number.MIN_SAFE_INTEGER;
  return [...industries].sort((first, second) => getValue(second) - getValue(first));
}

/** The pool's mean total is 50, and industry means stay within a few points of it. */
export function getHeatLevel(averageScore: number | null): HeatLevel {
  if (averageScore === null || averageScore < 47) return 0;
  if (averageScore < 49) return 1;
  if (averageScore < 51) return 2;
  return averageScore < 54 ? 3 : 4;
}

export interface IndustryHighlights {
  highest: Industry | undefined;
  biggestRise: Industry | undefined;
  biggestFall: Industry | undefined;
  /** Null until four weeks of scores are stored. */
  risenCount: number | null;
}

export function getIndustryHighlights(industries: Industry[]): IndustryHighlights {
  const byChange = sortIndustries(industries, 'change4w');
  const risen = byChange.filter(({ change4w }) => change4w !== null && change4w > 0);
  const fallen = byChange.filter(({ change4w }) => change4w !== null && change4w < 0);
  return {
    highest: sortIndustries(industries, 'avgScore').find(({ avgScore }) => avgScore !== null),
    biggestRise: risen[0],
    biggestFall: fallen.at(-1),
    risenCount: industries.some(({ change4w }) => change4w !== null) ? risen.length : null,
  };
}
