import { describe, expect, it } from 'vitest';

import type { Industry } from './documents/market';
import { getHeatLevel, getIndustryHighlights, sortIndustries } from './industryMap';
import type { IndustryId } from './markets';

function buildIndustry(id: IndustryId, avgScore: number | null, change4w: number | null): Industry {
  return { id, name: id, nameKo: id, date: '2026-11-30', avgScore, change4w, memberCount: 10 };
}

const energy = buildIndustry('energy', null, null);
const media = buildIndustry('media', 58, -1);
const pharma = buildIndustry('pharma', 47, 4.5);
const finance = buildIndustry('finance', 51, -5.1);
const industries = [energy, media, pharma, finance];

describe('sortIndustries', () => {
  it('puts an industry without the figure after the largest fall', () => {
    expect(sortIndustries(industries, 'change4w')).toEqual([pharma, media, finance, energy]);
  });
});

describe('getHeatLevel', () => {
  it('rises with the average and centres on 50', () => {
    expect([null, 46.9, 47, 50, 51, 54].map(getHeatLevel)).toEqual([0, 0, 1, 2, 3, 4]);
  });
});

describe('getIndustryHighlights', () => {
  it('finds the highest average and the largest moves', () => {
    expect(getIndustryHighlights(industries)).toEqual({
      highest: media,
      biggestRise: pharma,
      biggestFall: finance,
      risenCount: 1,
    });
  });

  it('names no biggest rise when every industry fell', () => {
    expect(getIndustryHighlights([media, finance]).biggestRise).toBeUndefined();
  });

  it('gives no count of rises before four weeks of scores exist', () => {
    expect(getIndustryHighlights([buildIndustry('media', 50, null)]).risenCount).toBeNull();
  });
});
