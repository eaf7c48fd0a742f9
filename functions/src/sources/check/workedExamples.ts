import { deriveStatements } from '../openDart/deriveStatements';
import { ALL_DATES, readFullStatements, type Recording } from './recordings';

/** A figure known from the companies' and the exchange's own publications. */
interface WorkedExample {
  name: string;
  expected: number;
  computeValue: (loadFile: (path: string) => Promise<Recording>) => Promise<number | null>;
  /** The example is skipped unless all of these exist. */
  paths: string[];
}

const MILLION = 1_000_000;
const KOSPI_LISTINGS = 'krx_open_api/stk_isu_base_info_20260820.json';
const KOSDAQ_LISTINGS = 'krx_open_api/ksq_isu_base_info_20260820.json';
const SAMSUNG_THIRD_QUARTER = 'opendart/fnlttSinglAcnt_005930_2025_11014.json';
const SAMSUNG_YEAR = 'opendart/fnlttSinglAcntAll_005930_2025_11011_CFS.json';
const APPLE_FACTS = 'sec/companyfacts_AAPL.json';

export const WORKED_EXAMPLES: WorkedExample[] = [
  {
    name: 'Operating companies on 2026-08-20',
    expected: 2_531,
    paths: [KOSPI_LISTINGS, KOSDAQ_LISTINGS],
    async computeValue(loadFile) {
      const [kospi, kosdaq] = [await loadFile(KOSPI_LISTINGS), await loadFile(KOSDAQ_LISTINGS)];
      const listings = [
        ...((await kospi.providers.exchange.fetchListings('KOSPI', '2026-08-20')) ?? []),
        ...((await kosdaq.providers.exchange.fetchListings('KOSDAQ', '2026-08-20')) ?? []),
      ];
      return listings.filter(
        ({ kind, isForeignIssuer }) => kind === 'commonShare' && !isForeignIssuer,
      ).length;
    },
  },
  {
    name: 'Samsung Electronics, Q4 2025 operating profit in million KRW',
    expected: 20_073_660,
    paths: [SAMSUNG_THIRD_QUARTER, SAMSUNG_YEAR],
    async computeValue(loadFile) {
      const { filings } = (await loadFile(SAMSUNG_THIRD_QUARTER)).providers;
      const thirdQuarterReports = await filings.fetchReports(['00126380'], {
        year: 2025,
        fiscalQuarter: 3,
      });
      const annualReport = await readFullStatements(
        await loadFile(SAMSUNG_YEAR),
        {
          code: '005930',
          basis: 'consolidated',
          fiscalYearStart: '2025-01-01',
          periodEnd: '2025-12-31',
        },
        4,
      );
      const { incomeStatements } = deriveStatements([...thirdQuarterReports, annualReport]);
      const amount = incomeStatements.find(
        ({ periodEnd }) => periodEnd === '2025-12-31',
      )?.operatingProfit;
      return amount ? amount / MILLION : null;
    },
  },
  {
    name: 'Apple, Q4 FY2026 revenue in million USD',
    expected: 114_477,
    paths: [APPLE_FACTS],
    async computeValue(loadFile) {
      const { sec } = (await loadFile(APPLE_FACTS)).providers;
      const statements = await sec.fetchStatements(320_193, ALL_DATES.startDate);
      const amount = statements?.incomeStatements.find(
        ({ periodEnd }) => periodEnd === '2026-09-26',
      )?.revenue;
      return amount ? amount / MILLION : null;
    },
  },
];
