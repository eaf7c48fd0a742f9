import { describe, expect, it } from 'vitest';

import type { InvestorFlow } from './documents/market';
import { getLargestFlowTypes, sumFlows } from './investorFlows';

const FLOW: InvestorFlow = {
  code: 'MARKET',
  date: '2026-11-30',
  foreign: 30,
  institution: -10,
  individual: -20,
  otherCorp: 0,
  isEstimated: false,
};

describe('sumFlows', () => {
  it('sums each investor type', () => {
    expect(sumFlows([FLOW, { ...FLOW, foreign: -45 }])).toEqual({
      foreign: -15,
      institution: -20,
      individual: -40,
      otherCorp: 0,
    });
  });

  it('gives no sum for a type that lacks a day', () => {
    expect(sumFlows([FLOW, { ...FLOW, otherCorp: null }]).otherCorp).toBeNull();
  });

  it('gives no sum for no days', () => {
    expect(sumFlows([]).foreign).toBeNull();
  });
});

describe('getLargestFlowTypes', () => {
  it('returns the largest buyer, then the largest seller', () => {
    expect(getLargestFlowTypes(FLOW)).toEqual(['foreign', 'individual']);
  });

  it('names no buyer when every known amount is a sale', () => {
    expect(getLargestFlowTypes({ ...FLOW, foreign: null })).toEqual(['individual']);
  });
});
