import { publishInvestorFlows } from '../../publish/publishFeeds';
import type { Run } from '../run';
import { syncStockFeed } from './syncStockFeed';

/** The longest period that the app shows. */
const FULL_DAY_COUNT = 20;
/** The portal revises its figures for a few days. */
const RECENT_DAY_COUNT = 5;

export async function syncMarketFlows({ firestore, providers, lease }: Run): Promise<void> {
  const { publishedDate, marketFlowDate } = lease.checkpoint;
  if (!publishedDate || publishedDate === marketFlowDate) return;
  const flows = await providers.portal.fetchMarketFlows(publishedDate, FULL_DAY_COUNT);
  await publishInvestorFlows(firestore, flows);
  // The newest day is sometimes missing in the morning; a later invocation then asks again.
  if (flows.at(-1)?.date === publishedDate)
    await lease.saveCheckpoint({ marketFlowDate: publishedDate });
}

export function syncStockFlows(run: Run): Promise<void> {
  return syncStockFeed(run, {
    name: 'stockFlows',
    async fetchItems({ code, isInPool }, { date, isFullSync }) {
      // A stock outside the pool waits a week for its turn, or longer after a failure.
      const dayCount = isInPool && !isFullSync ? RECENT_DAY_COUNT : FULL_DAY_COUNT;
      const flows = await run.providers.portal.fetchStockFlows(code, dayCount);
      return flows.filter((flow) => flow.date <= date);
    },
    publishItems: (flows) => publishInvestorFlows(run.firestore, flows),
  });
}
