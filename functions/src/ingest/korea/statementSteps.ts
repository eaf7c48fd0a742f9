import { addDays, type DateRange, type IsoDate } from '@yukgak/domain/dates';
import { FILING_TYPES } from '@yukgak/domain/documents/feeds';
import { range } from 'd3-array';
import { groupBy, isEqual, once, uniqWith } from 'es-toolkit';
import { classifyFilingTitle } from '../../filings/classifyFilingTitle';
import type { Security } from '../../sources/marketHistory';
import type { FinancialReport, ReportPeriod } from '../../sources/openDart/financialReport';
import { REPORT_BATCH_SIZE } from '../../sources/openDart/openDartProvider';
import type { FilingsProvider, KoreanFiling } from '../../sources/providers';
import { ensureInput, type Inputs } from '../inputs/inputStore';
import { selectChangedFigures } from '../inputs/perShareFigures';
import type { FactLookup, FactsByCode, StoredFacts } from '../inputs/stockFacts';
import type { DayRun, Run } from '../run';
import { FALLBACK_DAY_COUNT, fetchPerStock, runStockStep, type StepResult } from '../stockStep';
import { KOREAN_MARKETS } from './exchangeSteps';

/** Twelve quarters, the delay until the newest is filed, and the quarter that a fourth one needs. */
const REPORT_HISTORY_DAY_COUNT = 1_220;
const MIN_FILING_DELAY_DAY_COUNT = 30;

type ResultFiling = Inputs['resultFilings'][number];

interface ReportRequest extends Pick<Security, 'code' | 'isFinancial'> {
  corpCode: string;
  periods: ReportPeriod[];
  stored: StoredFacts;
}

export async function fetchKoreanFilings(
  { providers }: Run,
  dateRange: DateRange,
): Promise<KoreanFiling[]> {
  const filings = await Promise.all(
    KOREAN_MARKETS.map((market) => providers.filings.fetchFilings(market, dateRange)),
  );
  return filings.flat();
}

/** Without them no step knows which companies have new results, so a failure stops the run. */
export function ensureResultFilings(day: DayRun, previousDate: IsoDate): Promise<ResultFiling[]> {
  return ensureInput(day, 'resultFilings', async () => {
    const startDate = addDays(previousDate, 1);
    return (await fetchKoreanFilings(day, { startDate, endDate: day.date }))
      .filter(
        ({ title, reportPeriods }) =>
          reportPeriods.length > 0 || classifyFilingTitle(title).type === FILING_TYPES.earnings,
      )
      .map(({ code, corpCode, receiptNo, reportPeriods }) => ({
        code,
        corpCode,
        receiptNo,
        reportPeriods,
      }));
  });
}

function listHistoryPeriods(date: IsoDate): ReportPeriod[] {
  const getYear = (dayCount: number): number => Number(addDays(date, -dayCount).slice(0, 4));
  return range(getYear(REPORT_HISTORY_DAY_COUNT), getYear(MIN_FILING_DELAY_DAY_COUNT) + 1).flatMap(
    (year) => ([1, 2, 3, 4] as const).map((fiscalQuarter) => ({ year, fiscalQuarter })),
  );
}

function isReportStored(receiptNo: string, { reports }: StoredFacts): boolean {
  return reports.some((report) => report.receiptNo === receiptNo);
}

/** One request for each period, with all the companies that need it. */
async function fetchNewReports(
  filings: FilingsProvider,
  requests: ReportRequest[],
): Promise<FactsByCode> {
  const reportsByCode = new Map(
    requests.map(({ code }): [string, FinancialReport[]] => [code, []]),
  );
  for (const period of uniqWith(
    requests.flatMap(({ periods }) => periods),
    isEqual,
  )) {
    const corpCodes = requests
      .filter(({ periods }) => periods.some((other) => isEqual(other, period)))
      .map(({ corpCode }) => corpCode);
    for (const report of await filings.fetchReports(corpCodes, period)) {
      const request = requests.find(({ corpCode }) => corpCode === report.corpCode);
      if (!request || isReportStored(report.receiptNo, request.stored)) continue;
      const lacksRevenue = !request.isFinancial && report.yearToDate.revenue === null;
      reportsByCode
        .get(request.code)
        ?.push(lacksRevenue ? await filings.fetchMissingAmounts(report) : report);
    }
  }
  return Object.fromEntries([...reportsByCode].map(([code, reports]) => [code, { reports }]));
}

/** The statements lag the filing list at times, so a filing is followed up for some days. */
export async function collectReports(day: DayRun, companies: Security[]): Promise<StepResult> {
  const { providers, inputs, date } = day;
  const recentInputs = await inputs.readRange('resultFilings', {
    startDate: addDays(date, -FALLBACK_DAY_COUNT),
    endDate: date,
  });
  const filingsByCode = groupBy(
    recentInputs.flatMap(({ value }) => value),
    ({ code }) => code,
  );
  const fetchCorpCodes = once(providers.filings.fetchCorpCodes);

  function listDuePeriods(code: string, stored: StoredFacts): ReportPeriod[] {
    // A failed request can stay pending after its filing has left `recentInputs`.
    if (stored.answeredDate === null || stored.isPending) return listHistoryPeriods(date);
    return (filingsByCode[code] ?? [])
      .filter(({ receiptNo }) => !isReportStored(receiptNo, stored))
      .flatMap(({ reportPeriods }) => reportPeriods);
  }

  async function fetchBatch(stocks: Security[], getStored: FactLookup): Promise<FactsByCode> {
    const requests: ReportRequest[] = [];
    for (const { code, isFinancial } of stocks) {
      const corpCode = filingsByCode[code]?.[0]?.corpCode ?? (await fetchCorpCodes())[code];
      if (!corpCode) continue;
      const stored = getStored(code);
      requests.push({ code, corpCode, isFinancial, stored, periods: listDuePeriods(code, stored) });
    }
    return fetchNewReports(providers.filings, requests);
  }

  return runStockStep(day, {
    name: 'statements',
    stocks: companies,
    batchSize: REPORT_BATCH_SIZE,
    isDue: ({ code }, stored) => listDuePeriods(code, stored).length > 0,
    fetchFacts: fetchBatch,
  });
}

export function collectPerShareFigures(
  day: DayRun,
  companies: Security[],
  isRefreshDue: (code: string) => boolean,
): Promise<StepResult> {
  return runStockStep(day, {
    name: 'perShareFigures',
    stocks: companies,
    isDue: ({ code }) => isRefreshDue(code),
    isDaily: () => false,
    fetchFacts: fetchPerStock(async ({ code }, stored) => {
      const figures = await day.providers.portal.fetchPerShareFigures(code, day.date);
      return { perShareFigures: selectChangedFigures(figures, stored.perShareFigures) };
    }),
  });
}
