import type { Security } from '../../sources/marketHistory';
import type { StockFacts } from '../inputs/stockFacts';
import type { UsCandidate } from './usUniverse';

/** The candidates that file 10-Q reports. */
export function buildSecurities(
  candidates: Pick<UsCandidate, 'code' | 'name' | 'nameKo'>[],
  getFacts: (code: string) => Pick<StockFacts, 'profiles'>,
): Security[] {
  return candidates.flatMap(({ code, name, nameKo }) => {
    // A reorganized company has no 10-Q under its new CIK for up to a quarter.
    const profile = getFacts(code).profiles.findLast((entry) => entry.filesQuarterlyReports);
    if (!profile) return [];
    return {
      code,
      name: name ?? profile.name,
      nameKo,
      market: 'US',
      industryId: profile.industryId,
      isFinancial: profile.isFinancial,
      kind: 'commonShare',
      commonShareCode: null,
      exchangeFlag: null,
      delistedDate: null,
    };
  });
}
