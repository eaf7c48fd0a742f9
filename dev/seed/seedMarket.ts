import { addDays } from '@yukgak/domain/dates';
import { LONGEST_FLOW_PERIOD } from '@yukgak/domain/investorFlows';
import { TIER_LIMITS } from '@yukgak/domain/limits';
import { importHistory } from '@yukgak/functions/publish/importHistory';
import type { Firestore } from 'firebase-admin/firestore';
import type { DevMarket } from './devMarket';

/** Scores and publishes the market's last 60 days through the production publisher. */
export async function seedMarket(
  firestore: Firestore,
  { source, seedDate }: DevMarket,
  log: (message: string) => void,
): Promise<void> {
  const range = {
    startDate: addDays(seedDate, -TIER_LIMITS.pro.historyDayCount),
    endDate: seedDate,
  };
  // The app shows 20 sessions of flow, and every stored document lengthens each later start.
  const flowDates = (await source.listTradingDates('KR')).filter((date) => date <= seedDate);
  const flowRange = { ...range, startDate: flowDates.at(-LONGEST_FLOW_PERIOD) ?? range.startDate };
  const seedSource = { ...source, loadInvestorFlows: () => source.loadInvestorFlows(flowRange) };
  await importHistory(firestore, seedSource, {
    range,
    onIncompleteDate: (date, region) => log(`Skipped ${region} ${date}: its prices are incomplete`),
    onProgress: ({ region, date, completedDayCount, dayCount }) =>
      log(`Published ${region} ${date} (${completedDayCount}/${dayCount})`),
  });
}
