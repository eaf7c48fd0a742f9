import { getNewestDueDate } from './newestDueDate';
import type { RegionPipeline } from './regionPipeline';
import type { Run } from './run';

/**
 * Estimates and target prices cannot be fetched after their day's expiry time, so a late day stores
 * them even while it, or an earlier day, waits for another source.
 */
export async function storeCurrentOnlyInputs(run: Run, pipeline: RegionPipeline): Promise<void> {
  const { clock, inputs, lease } = run;
  const { completedDate, currentOnlyInputsDate } = lease.checkpoint;
  const date = getNewestDueDate(pipeline, clock());
  if (!completedDate || completedDate >= date || currentOnlyInputsDate === date) return;
  if (clock() < pipeline.getDueTime(date) || clock() >= pipeline.getExpiryTime(date)) return;
  if (await inputs.read('freeze', date)) return;

  const results = await pipeline.collectCurrentOnlyInputs({ ...run, date, isCurrent: true });
  if (results.every(({ pendingCount }) => pendingCount === 0)) {
    await lease.saveCheckpoint({ currentOnlyInputsDate: date });
  }
}
