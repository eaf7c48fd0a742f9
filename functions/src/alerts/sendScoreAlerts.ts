import type { IsoDate } from '@yukgak/domain/dates';
import type { ScoreDelta } from '@yukgak/domain/documents/scores';
import { addSchemaVersion } from '@yukgak/domain/documents/stored';
import type { AlertedChange } from '@yukgak/domain/documents/users';
import type { Region } from '@yukgak/domain/markets';
import { chunk, compact } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { getLatestPublishedDate } from '../publish/publishedDays';
import { sendPushes, type NotificationDependencies, type Push } from './pushDelivery';
import { buildScoreNotification, toAlertedChange } from './scoreNotification';
import { readAlertPage, type TriggeredUser } from './triggeredAlerts';
import { createUserDocuments, type UserDelivery } from './userDocuments';

export interface AlertRunResult {
  /** False when the run stopped at its deadline; calling again resumes it. */
  isComplete: boolean;
  notifiedUserCount: number;
  failedPushCount: number;
}

/** `jobCheckpoints/alerts_{region}`. It only saves reads: the inbox is what prevents a repeat. */
interface AlertCheckpoint {
  date: IsoDate;
  /** The path of the last alert handled. */
  cursor: string | null;
  isComplete: boolean;
}

const ALERT_PAGE_SIZE = 50_000;
const USER_BATCH_SIZE = 200;

async function readChanges(
  firestore: Firestore,
  region: Region,
  date: IsoDate,
): Promise<Map<string, AlertedChange>> {
  const publishedDate = await getLatestPublishedDate(firestore, region);
  if (publishedDate === null || publishedDate < date) {
    throw new Error(
      `Cannot send alerts for ${region} ${date}: the latest published date is ${publishedDate}.`,
    );
  }
  const { docs } = await firestore
    .collection('scoreDeltas')
    .where('region', '==', region)
    .where('date', '==', date)
    .get();
  const changes = compact(docs.map((snapshot) => toAlertedChange(snapshot.data() as ScoreDelta)));
  return new Map(changes.map((change) => [change.code, change]));
}

function buildDelivery(
  { uid, changes, devices }: TriggeredUser,
  day: { region: Region; date: IsoDate; createdAt: string },
): UserDelivery & Push {
  const notification = buildScoreNotification(changes, day);
  const path = `notifications/${day.region}_${day.date}`;
  return { uid, devices, notification, documents: [{ path, data: notification }] };
}

/**
 * Writes one notification to the inbox of each user whose thresholds the published `date` reached,
 * and pushes it. Idempotent. No batch starts after `deadline` (epoch milliseconds on `clock`).
 */
export async function sendScoreAlerts(
  dependencies: NotificationDependencies,
  region: Region,
  date: IsoDate,
  deadline = Infinity,
): Promise<AlertRunResult> {
  const { firestore, clock } = dependencies;
  const result = { isComplete: false, notifiedUserCount: 0, failedPushCount: 0 };
  const checkpointReference = firestore.doc(`jobCheckpoints/alerts_${region}`);
  const stored = (await checkpointReference.get()).data() as AlertCheckpoint | undefined;
  const checkpoint = stored?.date === date ? stored : undefined;
  if (checkpoint?.isComplete) return { ...result, isComplete: true };

  async function saveCheckpoint(cursor: string | null): Promise<void> {
    const progress: AlertCheckpoint = { date, cursor, isComplete: cursor === null };
    await checkpointReference.set(addSchemaVersion(progress));
  }

  const changesByCode = await readChanges(firestore, region, date);
  let cursor = checkpoint?.cursor ?? null;
  do {
    if (clock() >= deadline) return result;
    const page = await readAlertPage(firestore, changesByCode, cursor, ALERT_PAGE_SIZE);
    let handledCursor: string | undefined;
    for (const users of chunk(page.users, USER_BATCH_SIZE)) {
      // The first batch always runs, so that a scan is never wasted and every run makes progress.
      if (handledCursor && clock() >= deadline) {
        await saveCheckpoint(handledCursor);
        return result;
      }
      const day = { region, date, createdAt: new Date(clock()).toISOString() };
      const deliveries = await createUserDocuments(
        firestore,
        users.map((user) => buildDelivery(user, day)),
      );
      result.notifiedUserCount += deliveries.length;
      result.failedPushCount += await sendPushes(dependencies, deliveries);
      handledCursor = users.at(-1)?.cursor;
    }
    cursor = page.nextCursor;
    await saveCheckpoint(cursor);
  } while (cursor !== null);
  return { ...result, isComplete: true };
}
