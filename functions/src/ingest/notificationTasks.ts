import { sendScoreAlerts } from '../alerts/sendScoreAlerts';
import { buildWeeklyDigests } from '../digests/buildWeeklyDigests';
import { findLatestPublishedWeek } from '../digests/publishedWeek';
import { isInCurrentHour, type Run } from './run';

/** Only the newest published day sends alerts, however many days were caught up. */
export async function sendAlerts(run: Run): Promise<void> {
  const { logger, lease, region, deadline } = run;
  const date = lease.checkpoint.publishedDate;
  if (!date) return;
  const result = await sendScoreAlerts(run, region, date, deadline);
  if (result.notifiedUserCount > 0) logger.info('Alerts sent', { region, date, ...result });
}

/** Runs once an hour, so that a new subscriber gets the latest week's digest too. */
export async function buildDigests(run: Run): Promise<void> {
  const { firestore, clock, logger, lease, deadline } = run;
  const { publishedDate, digestsBuildTime } = lease.checkpoint;
  if (!publishedDate || isInCurrentHour(run, digestsBuildTime)) return;
  const weekOf = await findLatestPublishedWeek(firestore);
  if (!weekOf) return;
  const result = await buildWeeklyDigests(run, weekOf, deadline);
  if (result.digestCount > 0) logger.info('Digests built', { weekOf, ...result });
  if (result.isComplete) await lease.saveCheckpoint({ digestsBuildTime: clock() });
}
