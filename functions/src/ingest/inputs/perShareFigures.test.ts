import { describe, expect, it } from 'vitest';
import type { PerShareFigures } from '../../sources/marketHistory';
import { selectChangedFigures } from './perShareFigures';

function createFigures(periodEnd: string, date: string, eps: number): PerShareFigures {
  return { periodEnd, publishedDate: date, splitBasisDate: date, eps, trailingEps: null, bps: 900 };
}

describe('selectChangedFigures', () => {
  const stored = [createFigures('2026-03-31', '2026-05-15', 500)];

  it('keeps a new quarter and drops one that is stored already', () => {
    const fetched = [
      createFigures('2026-03-31', '2026-08-14', 500),
      createFigures('2026-06-30', '2026-08-14', 600),
    ];
    expect(selectChangedFigures(fetched, stored)).toEqual([fetched[1]]);
  });

  it('keeps a quarter that was restated', () => {
    const fetched = [createFigures('2026-03-31', '2026-08-14', 100)];
    expect(selectChangedFigures(fetched, stored)).toEqual(fetched);
  });
});
