import type { IsoDate } from '@yukgak/domain/dates';
import { compact, groupBy } from 'es-toolkit';
import type { HttpClient } from '../http/httpClient';
import { formatCompactDate, sortByDate } from '../http/wireValues';
import type { EstimateSnapshot } from '../marketHistory';
import type { ConsensusProvider, ProfitMeasure } from '../providers';
import { parseAnnouncements, parseEstimateHistory, parseEstimates } from './parseWiseReport';

const FREQUENCIES = { annual: 0, quarterly: 1 };

/** Net income has another code here than in the estimate history. */
const SURPRISE_ACCOUNTS: Record<ProfitMeasure, string> = {
  operatingProfit: '121500',
  netIncome: '122700',
};

export function createWiseReportProvider(client: HttpClient, baseUrl: string): ConsensusProvider {
  function fetchTable<TResult>(
    code: string,
    searchParams: { flag: number; frq: number; yymm?: string; acc_cd?: string },
    parseBody: (body: Uint8Array) => TResult,
  ): Promise<TResult> {
    return client.fetchResult({
      endpoint: `flag=${searchParams.flag} ${code}`,
      path: '/v3/company/ajax/c1050001_data.aspx',
      searchParams: { cmp_cd: code, finGubun: 'MAIN', ...searchParams },
      headers: {
        Referer: `${baseUrl}/v3/company/c1050001.aspx?cmp_cd=${encodeURIComponent(code)}`,
      },
      parseBody,
    });
  }

  async function fetchEarlierEstimates(
    code: string,
    fiscalYearEnds: IsoDate[],
  ): Promise<EstimateSnapshot[]> {
    const requests = fiscalYearEnds.map((fiscalYearEnd) => {
      const yymm = formatCompactDate(fiscalYearEnd).slice(0, 6);
      return fetchTable(code, { flag: 4, frq: FREQUENCIES.annual, yymm }, (body) =>
        parseEstimateHistory(body, fiscalYearEnd),
      );
    });
    const histories = compact(await Promise.all(requests));
    // A year that is no longer updated would add snapshots, at other dates, that lack the rest.
    const snapshots = histories
      .filter((history) => histories.every((other) => other.updatedDate <= history.updatedDate))
      .flatMap((history) => history.snapshots);
    return sortByDate(
      Object.entries(groupBy(snapshots, (snapshot) => snapshot.date)).map(([date, group]) => ({
        date,
        fiscalYears: group.flatMap((snapshot) => snapshot.fiscalYears),
      })),
    );
  }

  return {
    fetchEstimates: (code) =>
      fetchTable(code, { flag: 2, frq: FREQUENCIES.annual }, parseEstimates),
    fetchEarlierEstimates,
    fetchAnnouncements: (code, measure) =>
      fetchTable(
        code,
        { flag: 5, frq: FREQUENCIES.quarterly, acc_cd: SURPRISE_ACCOUNTS[measure] },
        parseAnnouncements,
      ),
  };
}
