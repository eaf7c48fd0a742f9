import { addDays, type IsoDate } from '@yukgak/domain/dates';
import { millisecondsInMinute } from 'date-fns/constants';
import { max } from 'd3-array';
import { createInputStore, type InputName } from './inputs/inputStore';
import { STOCK_INPUT_NAMES } from './inputs/stockFacts';
import { acquireLease } from './lease';
import type { RegionPipeline } from './regionPipeline';
import type { PipelineDependencies } from './run';
import { getNextWeekday } from './weekdays';

const LEASE_DURATION = 5 * millisecondsInMinute;

/** What the sources give for any past date. */
const DATED_INPUT_NAMES: InputName[] = ['freeze', 'prices', 'securities', 'indicators'];
const ALL_INPUT_NAMES: InputName[] = [
  ...DATED_INPUT_NAMES,
  ...STOCK_INPUT_NAMES,
  'industries',
  'resultFilings',
  'usUniverse',
];

export interface RerunRequest {
  date: IsoDate;
  /** Discards the date's stored inputs, except those that cannot be fetched any more. */
  refetch: boolean;
}

/**
 * Moves the checkpoint back, so that the next scheduled invocation scores `date` again, and then every
 * later day, whose deltas depend on it.
 */
export async function requestRerun(
  { firestore, clock }: Pick<PipelineDependencies, 'firestore' | 'clock'>,
  { region, getExpiryTime }: RegionPipeline,
  { date, refetch }: RerunRequest,
): Promise<void> {
  const currentTime = clock();
  const expiryTime = currentTime + LEASE_DURATION;
  const lease = await acquireLease(firestore, region, { currentTime, expiryTime });
  if (!lease) throw new Error(`The ${region} pipeline is running; try again in a few minutes.`);
  try {
    const inputs = createInputStore(firestore, region);
    const { completedDate, republishEndDate } = lease.checkpoint;
    const isPending = completedDate !== undefined && date === getNextWeekday(completedDate);
    const isCompleted = date <= (completedDate ?? '') && (await inputs.read('freeze', date));
    if (!isPending && !isCompleted) {
      throw new Error(`The ${region} pipeline has neither scored ${date} nor reached it.`);
    }
    if (refetch) {
      const names = currentTime < getExpiryTime(date) ? ALL_INPUT_NAMES : DATED_INPUT_NAMES;
      for (const name of names) await inputs.delete(name, date);
    }
    await lease.saveCheckpoint({
      completedDate: addDays(date, -1),
      currentOnlyInputsDate: addDays(date, -1),
      republishEndDate: max(
        [date, completedDate, republishEndDate].filter((end) => end !== undefined),
      ),
    });
  } finally {
    await lease.release();
  }
}
