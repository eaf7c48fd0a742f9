import type { IsoDate } from '@yukgak/domain/dates';
import { groupBy, mapValues, orderBy, uniqBy } from 'es-toolkit';
import { Hono, type MiddlewareHandler } from 'hono';
import {
  getMonth,
  listFiscalReports,
  type FiscalReport,
  type IncomeAccount,
} from './fiscalReports';
import { getIndustryCodes } from './industryCodes';
import { getUsSessionDate, SERVER_CREDENTIALS, type ServedMarket } from './servedMarket';
import { listUsTickers, type UsTicker } from './usTickers';

const NO_SUCH_KEY_BODY = '<?xml version="1.0"?><Error><Code>NoSuchKey</Code></Error>';

const INCOME_CONCEPTS: Record<string, IncomeAccount> = {
  Revenues: 'revenue',
  OperatingIncomeLoss: 'operatingProfit',
  IncomeLossFromContinuingOperationsBeforeIncomeTaxesExtraordinaryItemsNoncontrollingInterest:
    'preTaxIncome',
  NetIncomeLoss: 'netIncome',
};

const BALANCE_CONCEPTS = {
  Assets: 'totalAssets',
  Liabilities: 'totalLiabilities',
  StockholdersEquity: 'totalEquity',
  AssetsCurrent: 'currentAssets',
  LiabilitiesCurrent: 'currentLiabilities',
} as const;

function getForm(report: FiscalReport): string {
  return report.fiscalQuarter === 4 ? '10-K' : '10-Q';
}

function createFacts(
  report: FiscalReport,
  start: IsoDate | undefined,
  val: number | null,
): object[] {
  const { periodEnd: end, receiptNo: accn, filedDate: filed } = report.statement;
  return val === null ? [] : [{ start, end, val, accn, form: getForm(report), filed }];
}

/** A 10-K has the year and no fourth quarter, unless the history lacks the rest of that year. */
function listIncomeFacts(report: FiscalReport, account: IncomeAccount): object[] {
  const total = createFacts(report, report.fiscalYearStart, report.yearToDate[account]);
  if (total.length > 0 && [1, 4].includes(report.fiscalQuarter)) return total;
  return [...total, ...createFacts(report, report.quarterStart, report.statement[account])];
}

function createConcepts(reports: FiscalReport[]): object {
  const factsByConcept = {
    ...mapValues(INCOME_CONCEPTS, (account) =>
      reports.flatMap((report) => listIncomeFacts(report, account)),
    ),
    ...mapValues(BALANCE_CONCEPTS, (account) =>
      reports.flatMap((report) =>
        createFacts(report, undefined, report.balanceSheet?.[account] ?? null),
      ),
    ),
  };
  return mapValues(factsByConcept, (facts) => ({ units: { USD: facts } }));
}

const requireContact: MiddlewareHandler = async (context, next) => {
  if (context.req.header('User-Agent') === SERVER_CREDENTIALS.secContact) return next();
  return context.html('<h1>Your request originates from an undeclared automated tool</h1>', 403);
};

export function createSecRoutes(market: ServedMarket): Record<'secFiles' | 'secData', Hono> {
  const tickers = listUsTickers(market).filter(({ kind }) => kind !== 'etf');
  const filingsByCode = groupBy(market.feeds.filings, (filing) => filing.code);

  function findTicker(fileName: string): UsTicker | undefined {
    return tickers.find(({ cik }) => fileName === `CIK${String(cik).padStart(10, '0')}.json`);
  }

  /** Without a 10-K in the filings feed, the fiscal year is taken to end in December. */
  function listFiledReports({ code, stock }: UsTicker): FiscalReport[] {
    const annualFiling = filingsByCode[code]?.find((filing) => filing.secForm?.form === '10-K');
    const annual = stock.incomeStatements.find(
      ({ receiptNo }) => receiptNo === annualFiling?.receiptNo,
    );
    const sessionDate = getUsSessionDate(market);
    return listFiscalReports(stock, annual ? getMonth(annual.periodEnd) : 12).filter(
      ({ statement }) => statement.filedDate <= sessionDate,
    );
  }

  function createRecentFilings(ticker: UsTicker): object {
    const reports = listFiledReports(ticker).map((report) => ({
      receiptNo: report.statement.receiptNo,
      date: report.statement.filedDate,
      secForm: { form: ticker.kind === 'adr' ? '6-K' : getForm(report), items: [] },
    }));
    const sessionDate = getUsSessionDate(market);
    const feed = (filingsByCode[ticker.code] ?? []).filter(({ date }) => date <= sessionDate);
    const filings = orderBy(
      uniqBy([...feed, ...reports], (filing) => filing.receiptNo),
      ['date'],
      ['desc'],
    );
    return {
      accessionNumber: filings.map((filing) => filing.receiptNo),
      filingDate: filings.map((filing) => filing.date),
      form: filings.map((filing) => filing.secForm?.form),
      items: filings.map((filing) => filing.secForm?.items.join(',')),
      primaryDocument: filings.map(() => 'document.htm'),
    };
  }

  const secFiles = new Hono().use(requireContact);
  secFiles.get('/files/company_tickers.json', (context) =>
    context.json({
      ...tickers.map(({ cik, code }) => ({ cik_str: cik, ticker: code.replace('.', '-') })),
    }),
  );

  const secData = new Hono().use(requireContact);
  secData.get('/submissions/:fileName', (context) => {
    const ticker = findTicker(context.req.param('fileName'));
    if (ticker === undefined) return context.text(NO_SUCH_KEY_BODY, 404);
    const { security } = ticker.stock;
    return context.json({
      name: `${security.name} Inc.`,
      sic: String(getIndustryCodes(security)?.sicCode ?? ''),
      filings: { recent: createRecentFilings(ticker) },
    });
  });
  secData.get('/api/xbrl/companyfacts/:fileName', (context) => {
    const ticker = findTicker(context.req.param('fileName'));
    if (ticker?.kind !== 'primaryClass') return context.text(NO_SUCH_KEY_BODY, 404);
    return context.json({ facts: { 'us-gaap': createConcepts(listFiledReports(ticker)) } });
  });

  return { secFiles, secData };
}
