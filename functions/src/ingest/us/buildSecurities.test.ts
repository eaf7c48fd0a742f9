import { describe, expect, it } from 'vitest';
import { buildSecurities } from './buildSecurities';

function buildFromProfiles(...filesQuarterlyReportsValues: boolean[]) {
  const profiles = filesQuarterlyReportsValues.map((filesQuarterlyReports) => ({
    name: 'Abc',
    industryId: null,
    isFinancial: false,
    filesQuarterlyReports,
  }));
  return buildSecurities([{ code: 'ABC', name: null, nameKo: 'ABC' }], () => ({ profiles }));
}

describe('buildSecurities', () => {
  it('leaves out a company that has never filed a 10-Q', () => {
    expect(buildFromProfiles(false)).toEqual([]);
  });

  it('keeps a company whose new CIK has no 10-Q yet', () => {
    expect(buildFromProfiles(true, false)).toMatchObject([{ code: 'ABC', name: 'Abc' }]);
  });
});
