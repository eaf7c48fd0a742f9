import { getWeekStart, isIsoDate, type IsoDate } from '@yukgak/domain/dates';
import { DIGEST_ALERT_CODE, type AlertPreference } from '@yukgak/domain/documents/users';
import { chunk } from 'es-toolkit';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { sendPushes, type NotificationDependencies, type Push } from '../alerts/pushDelivery';
import { createUserDocuments, type UserDelivery } from '../alerts/userDocuments';
import { buildDigest } from './buildDigest';
import { readMarketWeek, type MarketWeek } from './marketWeek';
import { findLatestPublishedWeek } from './publishedWeek';

export interface DigestRunResult {
  /** False when the run stopped at its deadline; calling again resumes it. */
  isComplete: boolean;
  digestCount: number;
  failedPushCount: number;
}

/** The digest of a user who watches every stock is about 0.5 MB, and a commit holds 10 MiB. */
const USER_BATCH_SIZE = 16;
const LOOKUP_BATCH_SIZE = 1000;

async function assertWeekPublished(firestore: Firestore, weekOf: IsoDate): Promise<void> {
  if (!isIsoDate(weekOf) || getWeekStart(weekOf) !== weekOf) {
    throw new Error(`weekOf must be a Monday as YYYY-MM-DD, but is ${weekOf}.`);
  }
  const latestWeek = await findLatestPublishedWeek(firestore);
  if (latestWeek === null || latestWeek < weekOf) {
    throw new Error(
      `Cannot build digests for ${weekOf}: the latest published week is ${latestWeek}.`,
    );
  }
}

/** The PRO users without the week's digest. A new subscriber thus gets one on the next run. */
async function listPendingUserIds(
  { firestore, clock }: NotificationDependencies,
  weekOf: IsoDate,
): Promise<string[]> {
  const entitlements = await firestore
    .collection('entitlements')
    .where('expiresAt', '>', Timestamp.fromMillis(clock()))
    .select()
    .get();
  const pendingUserIds: string[] = [];
  for (const userIds of chunk(
    entitlements.docs.map(({ id }) => id),
    LOOKUP_BATCH_SIZE,
  )) {
    const references = userIds.map((uid) => firestore.doc(`users/${uid}/digests/${weekOf}`));
    const digests = await firestore.getAll(...references, { fieldMask: [] });
    pendingUserIds.push(...userIds.filter((_, index) => !digests[index]?.exists));
  }
  return pendingUserIds;
}

async function buildDelivery(
  { firestore, clock }: NotificationDependencies,
  week: MarketWeek,
  uid: string,
): Promise<UserDelivery & Push> {
  const [watchItems, alertSnapshot] = await Promise.all([
    firestore.collection(`users/${uid}/watch`).select().get(),
    firestore.doc(`users/${uid}/alerts/${DIGEST_ALERT_CODE}`).get(),
  ]);
  const { digest, notification } = buildDigest(week, {
    uid,
    watchedCodes: watchItems.docs.map(({ id }) => id),
    createdAt: new Date(clock()).toISOString(),
  });
  const alert = alertSnapshot.data() as AlertPreference | undefined;
  const digestDocument = { path: `digests/${week.weekOf}`, data: digest };
  const inboxDocument = { path: `notifications/digest_${week.weekOf}`, data: notification };
  return {
    uid,
    documents: alert?.enabled ? [digestDocument, inboxDocument] : [digestDocument],
    devices: alert?.enabled ? [alert] : [],
    notification,
  };
}

/**
 * Writes the digest of the week starting on `weekOf` for each PRO user who lacks it, and notifies
 * those whose digest alert is on. Idempotent. No batch starts after `deadline` (epoch milliseconds
 * on `clock`).
 */
export async function buildWeeklyDigests(
  dependencies: NotificationDependencies,
  weekOf: IsoDate,
  deadline = Infinity,
): Promise<DigestRunResult> {
  const { firestore, clock } = dependencies;
  await assertWeekPublished(firestore, weekOf);
  const result = { isComplete: true, digestCount: 0, failedPushCount: 0 };
  const pendingUserIds = await listPendingUserIds(dependencies, weekOf);
  const week = pendingUserIds.length > 0 ? await readMarketWeek(firestore, weekOf) : null;
  if (!week) return result;

  for (const userIds of chunk(pendingUserIds, USER_BATCH_SIZE)) {
    if (clock() >= deadline) return { ...result, isComplete: false };
    const deliveries = await createUserDocuments(
      firestore,
      await Promise.all(userIds.map((uid) => buildDelivery(dependencies, week, uid))),
    );
    result.digestCount += deliveries.length;
    result.failedPushCount += await sendPushes(dependencies, deliveries);
  }
  return result;
}
