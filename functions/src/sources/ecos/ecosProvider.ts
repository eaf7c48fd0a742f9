import type { DateRange } from '@yukgak/domain/dates';
import { round } from 'es-toolkit';
import type { HttpClient } from '../http/httpClient';
import { formatCompactDate, sortByDate } from '../http/wireValues';
import type { DatedValue } from '../marketHistory';
import type { CentralBankProvider } from '../providers';
import { parseSeriesPage } from './parseEcos';

interface Series {
  tableCode: string;
  itemCode: string;
}

const PAGE_SIZE = 1000;
const YIELD_DECIMAL_COUNT = 3;

const TREASURY_YIELD: Series = { tableCode: '817Y002', itemCode: '010200000' };
const BBB_CORPORATE_YIELD: Series = { tableCode: '817Y002', itemCode: '010320000' };
const KRW_PER_USD: Series = { tableCode: '731Y001', itemCode: '0000001' };
const NEWS_SENTIMENT: Series = { tableCode: '523Y001', itemCode: 'A001' };

export function createEcosProvider(client: HttpClient, key: string): CentralBankProvider {
  async function fetchSeries(
    { tableCode, itemCode }: Series,
    range: DateRange,
  ): Promise<DatedValue[]> {
    const dates = [range.startDate, range.endDate].map(formatCompactDate);
    const values: DatedValue[] = [];
    for (let firstRow = 1, totalCount = 1; firstRow <= totalCount; firstRow += PAGE_SIZE) {
      const lastRow = firstRow + PAGE_SIZE - 1;
      const segments = [key, 'json', 'kr', firstRow, lastRow, tableCode, 'D', ...dates, itemCode];
      const page = await client.fetchResult({
        endpoint: `StatisticSearch ${tableCode}/${itemCode}`,
        path: `/api/StatisticSearch/${segments.map(encodeURIComponent).join('/')}`,
        parseBody: (body) => parseSeriesPage(body, itemCode),
      });
      values.push(...page.values);
      totalCount = page.totalCount;
    }
    return sortByDate(values);
  }

  async function fetchCreditSpreads(range: DateRange): Promise<DatedValue[]> {
    const [corporateYields, treasuryYields] = await Promise.all([
      fetchSeries(BBB_CORPORATE_YIELD, range),
      fetchSeries(TREASURY_YIELD, range),
    ]);
    const treasuryYieldsByDate = new Map(treasuryYields.map(({ date, value }) => [date, value]));
    return corporateYields.flatMap(({ date, value }) => {
      const treasuryYield = treasuryYieldsByDate.get(date);
      if (treasuryYield === undefined) return [];
      return [{ date, value: round(value - treasuryYield, YIELD_DECIMAL_COUNT) }];
    });
  }

  return {
    fetchCreditSpreads,
    fetchExchangeRates: (range) => fetchSeries(KRW_PER_USD, range),
    fetchNewsSentiment: (range) => fetchSeries(NEWS_SENTIMENT, range),
  };
}
