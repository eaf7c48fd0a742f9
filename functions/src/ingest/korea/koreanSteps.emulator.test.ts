import { listTradingDays } from '@yukgak/domain/calendar';
import { addDays, type IsoDate } from '@yukgak/domain/dates';
import { range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { findSnapshot, getSnapshotRange } from '../../scoring/facts/datedSeries';
import type { Security } from '../../sources/marketHistory';
import type { ConsensusProvider, ExchangeProvider, FilingsProvider } from '../../sources/providers';
import { SourceError } from '../../sources/sourceError';
import { normalizeSeries } from '../inputs/normalizeSeries';
import { loadStockFacts } from '../inputs/stockFacts';
import { createTestDay } from '../testing/createTestDay';
import { collectConsensus } from './consensusSteps';
import { ensureSecurities } from './exchangeSteps';
import { loadKospiHistory } from './indicators';
import { collectReports } from './statementSteps';

const OUTAGE = new SourceError('unavailable', 'HTTP 500');
const BANK: Security = {
  code: '100010',
  name: 'Gana Bank',
  nameKo: '가나은행',
  market: 'KOSPI',
  industryId: 'finance',
  isFinancial: true,
  kind: 'commonShare',
  commonShareCode: null,
  exchangeFlag: null,
  delistedDate: null,
};

describe('collectConsensus', () => {
  const FISCAL_YEARS = [{ fiscalYearEnd: '2026-12-31', operatingProfit: 10, netIncome: 8 }];

  async function collectAfterSnapshot(
    snapshot: { date: string; fiscalYears: typeof FISCAL_YEARS },
    fetchEstimates: ConsensusProvider['fetchEstimates'],
  ) {
    const fetchEarlierEstimates = vi.fn(async () => []);
    const day = createTestDay({
      consensus: { fetchEstimates, fetchEarlierEstimates },
      portal: { fetchTargetPrice: async () => null },
    });
    const facts = { [BANK.code]: { estimates: [snapshot] } };
    await day.inputs.write('estimates', snapshot.date, { facts, pendingCodes: [] });
    const [estimateResult] = await collectConsensus(day, [BANK], () => true);
    return { estimateResult, fetchEarlierEstimates, logger: day.logger };
  }

  it('counts a missing table of a covered company as a failure', async () => {
    const snapshot = { date: '2026-08-11', fiscalYears: FISCAL_YEARS };
    const { logger } = await collectAfterSnapshot(snapshot, async () => null);
    expect(logger.warn).toHaveBeenCalledWith(
      'Step ran',
      expect.objectContaining({ name: 'estimates', pendingCount: 1, cause: 'no data' }),
    );
  });

  it('lets a weekly answer of an uncovered company stand in for longer than 10 days', async () => {
    const snapshot = { date: '2026-07-30', fiscalYears: [] };
    const { estimateResult } = await collectAfterSnapshot(snapshot, () => Promise.reject(OUTAGE));
    expect(estimateResult).toMatchObject({ pendingCount: 1, staleCount: 0 });
  });

  it("requests no earlier estimates when all of today's failed", async () => {
    const snapshot = { date: '2026-08-11', fiscalYears: FISCAL_YEARS };
    const outcome = await collectAfterSnapshot(snapshot, () => Promise.reject(OUTAGE));
    expect(outcome.fetchEarlierEstimates).not.toHaveBeenCalled();
  });

  it('keeps both revision bases with daily requests for half the companies, over a holiday too', async () => {
    const companies = range(10).map((index) => ({ ...BANK, code: `1000${index}0` }));
    const fetchEarlierEstimates = vi.fn<ConsensusProvider['fetchEarlierEstimates']>();
    const day = createTestDay({
      consensus: { fetchEstimates: async () => FISCAL_YEARS, fetchEarlierEstimates },
      portal: { fetchTargetPrice: async () => null },
    });
    async function collectDay(date: IsoDate): Promise<void> {
      fetchEarlierEstimates.mockClear().mockResolvedValue(
        [90, 30, 7].map((dayCount) => ({
          date: addDays(date, -dayCount),
          fiscalYears: FISCAL_YEARS,
        })),
      );
      await collectConsensus({ ...day, date }, companies, () => false);
    }

    await collectDay('2026-08-12');
    for (const date of listTradingDays('KR', { startDate: '2026-08-13', endDate: '2026-08-25' })) {
      await collectDay(date);
      expect(fetchEarlierEstimates.mock.calls.length).toBeLessThanOrEqual(companies.length / 2);
      const getFacts = await loadStockFacts(day.inputs, ['earlierEstimates'], {
        startDate: date,
        endDate: date,
      });
      const bases = companies.flatMap(({ code }) =>
        [28, 84].map((dayCount) =>
          findSnapshot(
            normalizeSeries(getFacts(code).estimates),
            getSnapshotRange(addDays(date, -dayCount)),
          ),
        ),
      );
      expect(bases).not.toContain(undefined);
    }
  });
});

describe('collectReports', () => {
  it('still requests a report whose requests have failed for over 10 days', async () => {
    const fetchReports = vi.fn<FilingsProvider['fetchReports']>(async () => []);
    const day = createTestDay({
      filings: { fetchReports, fetchCorpCodes: async () => ({ [BANK.code]: '00000010' }) },
    });
    const facts = { [BANK.code]: { reports: [] } };
    await day.inputs.write('statements', '2026-03-20', { facts, pendingCodes: [] });
    await day.inputs.write('statements', '2026-08-11', { facts: {}, pendingCodes: [BANK.code] });
    await collectReports(day, [BANK]);
    expect(fetchReports).toHaveBeenCalledWith(['00000010'], { year: 2026, fiscalQuarter: 1 });
  });
});

describe('ensureSecurities', () => {
  it('keeps the industry of a stock that the industry table omits', async () => {
    const { industryId, isFinancial, delistedDate, ...listing } = BANK;
    const listings = [{ ...listing, isForeignIssuer: false }];
    const day = createTestDay({
      exchange: { fetchListings: async (market) => (market === 'KOSPI' ? listings : []) },
    });
    await day.inputs.write('securities', '2026-08-11', [BANK]);
    await day.inputs.write('industries', day.date, {});
    await ensureSecurities(day, [BANK.code]);
    expect(await day.inputs.read('securities', day.date)).toEqual([BANK]);
  });
});

describe('loadKospiHistory', () => {
  it('resumes at the batch that failed', async () => {
    const fetchKospiQuote = vi.fn<ExchangeProvider['fetchKospiQuote']>(async (date) => {
      if (date === '2026-08-10') throw OUTAGE;
      return null;
    });
    const day = createTestDay({ exchange: { fetchKospiQuote } });
    await expect(loadKospiHistory(day, day.date)).rejects.toThrow(OUTAGE);

    fetchKospiQuote.mockClear().mockResolvedValue(null);
    await loadKospiHistory(day, day.date);
    // 950 weekdays, of which four batches of 200 are stored.
    expect(fetchKospiQuote).toHaveBeenCalledTimes(150);
  });
});
