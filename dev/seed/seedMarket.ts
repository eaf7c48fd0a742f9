import { addDays } from '@yukgak/domain/dates';
import { MARKET_FLOW_CODE } from '@yukgak/domain/documents/market';
import { LONGEST_FLOW_PERIOD } from '@yukgak/domain/investorFlows';
import { TIER_LIMITS } from '@yukgak/domain/limits';
import { importHistory } from '@yukgak/functions/publish/importHistory';
import { publishInvestorFlows, readListedStocks } from '@yukgak/functions/publish/publishFeeds';
import type { Firestore } from 'firebase-admin/firestore';
import type { DevMarket } from './devMarket';

/** Only the sessions that the app shows, and only the pool: each document lengthens every later start. */
async function seedFlows(firestore: Firestore, { source, seedDate }: DevMarket): Promise<void> {
  const dates = (await source.listTradingDates('KR')).filter((date) => date <= seedDate);
  const [startDate = seedDate] = dates.slice(-LONGEST_FLOW_PERIOD);
  const flows = await source.loadInvestorFlows({ startDate, endDate: seedDate });
  const stocks = await readListedStocks(firestore, 'KR');
  await publishInvestorFlows(
    firestore,
    flows.filter(({ code }) => code === MARKET_FLOW_CODE || stocks.get(code)?.isInPool),
  );
}

/** Scores and publishes the market's last 60 days through the production publisher. */
export async function seedMarket(
  firestore: Firestore,
  market: DevMarket,
  log: (message: string) => void,
): Promise<void> {
  const { source, seedDate } = market;
  const sourceWithoutFlows = { ...source, loadInvestorFlows: async (): Promise<never[]> => [] };
  await importHistory(firestore, sourceWithoutFlows, {
    range: { startDate: addDays(seedDate, -TIER_LIMITS.pro.historyDayCount), endDate: seedDate },
    onIncompleteDate: (date, region) => log(`Skipped ${region} ${date}: its prices are incomplete`),
    onProgress: ({ region, date, completedDayCount, dayCount }) =>
      log(`Published ${region} ${date} (${completedDayCount}/${dayCount})`),
  });
  await seedFlows(firestore, market);
}
