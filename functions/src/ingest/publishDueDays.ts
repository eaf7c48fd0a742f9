import { getPreviousTradingDay } from '@yukgak/domain/calendar';
import type { IsoDate } from '@yukgak/domain/dates';
import { publishDay } from '../publish/publishDay';
import { PublishError } from '../publish/publishError';
import { createStoredSource } from './inputs/createStoredSource';
import { getNewestDueDate } from './newestDueDate';
import type { RegionPipeline } from './regionPipeline';
import { assertBeforeDeadline, type DayRun, type Run } from './run';
import { findStaleSteps, ValidationError } from './validation';
import { getNextWeekday } from './weekdays';

/** Loads history up to the day before the newest trading day that is due, and returns that day. */
async function runFirstLoad(run: Run, pipeline: RegionPipeline): Promise<IsoDate> {
  const { region, clock } = run;
  const completedDate = getPreviousTradingDay(region, getNewestDueDate(pipeline, clock()));
  await pipeline.loadHistory?.(run, completedDate);
  await run.lease.saveCheckpoint({ completedDate });
  run.logger.info('History loaded', { region, completedDate });
  return completedDate;
}

async function freezeInputs(
  day: DayRun,
  pipeline: RegionPipeline,
): Promise<'frozen' | 'skipped' | 'unreleased'> {
  const { inputs, logger, clock, region, date } = day;
  if (await inputs.read('freeze', date)) return 'frozen';

  const collection = await pipeline.collectInputs(day);
  if (collection === 'unreleased') {
    const isLate = clock() > pipeline.getDueTime(date);
    logger[isLate ? 'error' : 'info']('Prices not released', { region, date });
    return 'unreleased';
  }
  if (collection === 'closed') {
    logger.info('Market closed', { region, date });
    return 'skipped';
  }

  const staleSteps = findStaleSteps(collection);
  if (staleSteps.length === 0) {
    await inputs.write('freeze', date, { time: clock() });
    return 'frozen';
  }
  const causes = staleSteps.map(
    ({ name, staleCount, stockCount }) => `${name} lacks ${staleCount} of ${stockCount} stocks`,
  );
  const isRecoverable = day.isCurrent || staleSteps.every(({ isCurrentOnly }) => !isCurrentOnly);
  if (isRecoverable) throw new ValidationError(`${date}: ${causes.join('; ')}`);
  // Past estimates cannot be fetched, and scores without them would read as lost coverage.
  logger.warn('Missed day left unscored', { region, date, causes });
  return 'skipped';
}

async function publishFrozenDay(day: DayRun): Promise<void> {
  const { firestore, lease, logger, region, date, isCurrent, minimumPoolSize } = day;
  const range = { startDate: date, endDate: date };
  const history = await createStoredSource(firestore).loadMarketHistory(region, range);
  const outcome = await publishDay(firestore, history, date, {
    isBackfilled: !isCurrent,
    republish: date <= (lease.checkpoint.republishEndDate ?? ''),
    minimumPoolSize,
  });
  // A rerun publishes older dates again.
  if (date > (lease.checkpoint.publishedDate ?? ''))
    await lease.saveCheckpoint({ publishedDate: date });
  logger.info('Day published', { region, date, outcome, isBackfilled: !isCurrent });
}

/** Works through every weekday that is due, oldest first, and stops at one that is not released. */
export async function publishDueDays(run: Run, pipeline: RegionPipeline): Promise<void> {
  const { clock, lease } = run;
  let date = getNextWeekday(lease.checkpoint.completedDate ?? (await runFirstLoad(run, pipeline)));
  while (clock() >= pipeline.getStartTime(date)) {
    assertBeforeDeadline(run);
    const day = { ...run, date, isCurrent: clock() < pipeline.getExpiryTime(date) };
    const status = await freezeInputs(day, pipeline);
    if (status === 'unreleased') return;
    try {
      if (status === 'frozen') await publishFrozenDay(day);
    } catch (error) {
      // Frozen inputs are refused every time, which must not hold back the days after them.
      if (day.isCurrent || !(error instanceof PublishError)) throw error;
      run.logger.error('Missed day refused', { region: run.region, date, cause: error.message });
    }
    await lease.saveCheckpoint({ completedDate: date });
    date = getNextWeekday(date);
  }
}
