import { getKoreanDate } from '@yukgak/domain/dates';
import { millisecondsInMinute } from 'date-fns/constants';
import { updateAccessWindows } from '../publish/updateAccessWindows';
import { syncFilings } from './feeds/syncFilings';
import { createInputStore } from './inputs/inputStore';
import { acquireLease } from './lease';
import { sendAlerts } from './notificationTasks';
import { publishDueDays } from './publishDueDays';
import type { RegionPipeline, Task } from './regionPipeline';
import { assertBeforeDeadline, DeadlineError, type PipelineDependencies, type Run } from './run';
import { storeCurrentOnlyInputs } from './storeCurrentOnlyInputs';
import { createSuspendableProviders } from './suspendableProviders';

/** The longest that a scheduled function may run. */
export const TIMEOUT = 30 * millisecondsInMinute;
/** No work starts after this, which leaves the work in progress ten minutes to finish. */
const WORK_DURATION = 20 * millisecondsInMinute;

async function moveAccessWindows({ firestore, clock, lease }: Run): Promise<void> {
  const today = getKoreanDate(clock());
  if (lease.checkpoint.accessWindowsDate === today) return;
  await updateAccessWindows(firestore, today);
  await lease.saveCheckpoint({ accessWindowsDate: today });
}

/** A task that fails is logged and does not keep the later ones from running. */
async function runTasks(run: Run, tasks: Record<string, Task>): Promise<void> {
  const { logger, region } = run;
  for (const [taskName, runTask] of Object.entries(tasks)) {
    try {
      assertBeforeDeadline(run);
      await runTask(run);
    } catch (error) {
      if (error instanceof DeadlineError) {
        logger.info('Deadline reached', { region, taskName });
        return;
      }
      const stack = error instanceof Error ? error.stack : undefined;
      logger.error('Task failed', { region, taskName, cause: String(error), stack });
    }
  }
}

/**
 * Does whatever is due for a region. Everything runs under one lease, so that the scores and the
 * feeds never share a source's rate limit.
 */
export async function runPipeline(
  { createProviders, ...dependencies }: PipelineDependencies,
  pipeline: RegionPipeline,
): Promise<void> {
  const { firestore, clock, logger } = dependencies;
  const { region } = pipeline;
  const currentTime = clock();
  const lease = await acquireLease(firestore, region, {
    currentTime,
    expiryTime: currentTime + TIMEOUT,
  });
  if (!lease) {
    logger.info('Lease held by another invocation', { region });
    return;
  }
  try {
    const providers = createProviders((droppedRows) =>
      logger.warn('Invalid rows dropped', { region, ...droppedRows }),
    );
    const run: Run = {
      ...dependencies,
      region,
      lease,
      providers: createSuspendableProviders(providers, lease, clock),
      inputs: createInputStore(firestore, region),
      deadline: currentTime + WORK_DURATION,
    };
    await runTasks(run, {
      accessWindows: moveAccessWindows,
      scores: () => publishDueDays(run, pipeline),
      currentOnlyInputs: () => storeCurrentOnlyInputs(run, pipeline),
      alerts: sendAlerts,
      filings: () => syncFilings(run, pipeline),
      ...pipeline.followUpTasks,
    });
  } finally {
    await lease.release();
  }
}
