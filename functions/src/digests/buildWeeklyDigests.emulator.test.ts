import { once, range } from 'es-toolkit';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  createRecordingPushSender,
  CURRENT_TIME,
  deleteUserData,
  listPaths,
  writeAlerts,
} from '../alerts/testing/alertFixtures';
import { backfillHistory } from '../publish/backfillHistory';
import { publishFilings } from '../publish/publishFeeds';
import { createTestFirestore } from '../testing/createTestFirestore';
import { buildWeeklyDigests } from './buildWeeklyDigests';
import { findLatestPublishedWeek } from './publishedWeek';
import { buildWeekMarket, END_DATE, START_DATE, WEEK_OF } from './testing/buildWeekMarket';

/** One more than a batch. */
const MANY_USER_IDS = range(17).map((index) => `u${String(index).padStart(2, '0')}`);

async function writeEntitlement(
  firestore: Firestore,
  uid: string,
  expiresAt = CURRENT_TIME + 1000,
) {
  await firestore.doc(`entitlements/${uid}`).set({ expiresAt: Timestamp.fromMillis(expiresAt) });
}

/** Publishes the week. Each PRO user watches `A` and has the digest alert on. */
async function setUp(proUserIds: string[], startDate = START_DATE) {
  const firestore = createTestFirestore();
  await Promise.all([
    backfillHistory(firestore, buildWeekMarket(17), {
      range: { startDate, endDate: END_DATE },
      minimumPoolSize: 10,
    }),
    writeAlerts(
      firestore,
      proUserIds.map((userId) => ({ userId, code: 'DIGEST', language: 'ko' })),
    ),
    ...proUserIds.flatMap((uid) => [
      writeEntitlement(firestore, uid),
      firestore.doc(`users/${uid}/watch/A`).set({}),
    ]),
  ]);
  return { firestore, pushSender: createRecordingPushSender(), clock: () => CURRENT_TIME };
}

describe('the published week', () => {
  it('waits for the slower region', async () => {
    const firestore = createTestFirestore();
    expect(await findLatestPublishedWeek(firestore)).toBeNull();
    await firestore.doc('homeSnapshots/KR').set({ date: '2026-11-27' });
    await firestore.doc('homeSnapshots/US').set({ date: '2026-11-25' });
    expect(await findLatestPublishedWeek(firestore)).toBe('2026-11-16');
    await firestore.doc('homeSnapshots/US').set({ date: '2026-11-27' });
    expect(await findLatestPublishedWeek(firestore)).toBe('2026-11-23');
  });

  it.each([
    ['2026-11-23', 'the latest published week is 2026-11-16'],
    ['2026-11-17', 'weekOf must be a Monday'],
  ])('refuses to build %s', async (weekOf, message) => {
    const firestore = createTestFirestore();
    await firestore.doc('homeSnapshots/KR').set({ date: '2026-11-26' });
    await expect(
      buildWeeklyDigests({ firestore, pushSender: null, clock: Date.now }, weekOf),
    ).rejects.toThrow(message);
  });
});

describe("a subscriber's digest", () => {
  let dependencies, digest;

  beforeAll(async () => {
    dependencies = await setUp(['a']);
    const { firestore } = dependencies;
    const filing = { code: 'A', url: 'https://filings.example/1', secForm: null };
    await publishFilings(firestore, 'KR', [
      { ...filing, receiptNo: '1', title: '분기보고서', date: '2026-11-25' },
      { ...filing, receiptNo: '2', title: '반기보고서', date: START_DATE },
    ]);
    await buildWeeklyDigests(dependencies, WEEK_OF);
    digest = (await firestore.doc(`users/a/digests/${WEEK_OF}`).get()).data();
  });

  it('has an item for the watched stock', () => {
    expect(digest).toMatchObject({
      userId: 'a',
      endDate: END_DATE,
      items: [{ code: 'A', from: 43 }],
      schemaVersion: 1,
    });
  });

  it("reports the week's change of a part, with its cause", () => {
    // The least sound of 20 (3) becomes the soundest of 19 (97).
    expect(digest?.reportMdKo).toContain('재무 건전성 3 → 97 (▲14.10점) · 새 보고서 반영');
  });

  it("lists only the week's filings", () => {
    expect(digest?.reportMdKo).toContain('분기보고서');
    expect(digest?.reportMdKo).not.toContain('반기보고서');
  });

  it('is announced in the inbox', async () => {
    expect(await listPaths(dependencies.firestore, 'notifications')).toEqual([
      `users/a/notifications/digest_${WEEK_OF}`,
    ]);
  });

  it("is pushed in the device's language", () => {
    expect(dependencies.pushSender.sent).toEqual([
      {
        token: 'a',
        title: '주간 리포트가 도착했어요',
        body: '이번 주 관심 종목의 점수는 상승 1개, 하락 0개, 보합 0개예요.',
        link: `yukgak://report/${WEEK_OF}`,
      },
    ]);
  });
});

describe('buildWeeklyDigests', () => {
  it('serves only current subscribers, and notifies only those whose alert is on', async () => {
    const dependencies = await setUp(['expired', 'muted']);
    const { firestore } = dependencies;
    await writeEntitlement(firestore, 'expired', CURRENT_TIME);
    await writeEntitlement(firestore, 'withoutAlert');
    await writeAlerts(firestore, [
      { userId: 'muted', code: 'DIGEST', enabled: false },
      { userId: 'free', code: 'DIGEST' },
    ]);
    await buildWeeklyDigests(dependencies, WEEK_OF);

    expect(await listPaths(firestore, 'digests')).toEqual([
      `users/muted/digests/${WEEK_OF}`,
      `users/withoutAlert/digests/${WEEK_OF}`,
    ]);
    expect(await listPaths(firestore, 'notifications')).toEqual([]);
    expect(dependencies.pushSender.sent).toEqual([]);
  });

  it('goes ahead during an outage of one region, and says so', async () => {
    const dependencies = await setUp(['a']);
    await dependencies.firestore.doc('homeSnapshots/US').set({ date: '2026-11-09' });
    await buildWeeklyDigests(dependencies, WEEK_OF);
    const digest = await dependencies.firestore.doc(`users/a/digests/${WEEK_OF}`).get();
    expect(digest.get('reportMd')).toContain('US: scores were available only up to Nov 9');
  });

  it('measures the first week of history from its first day', async () => {
    const dependencies = await setUp(['a'], '2026-11-26');
    await buildWeeklyDigests(dependencies, WEEK_OF);
    const digest = await dependencies.firestore.doc(`users/a/digests/${WEEK_OF}`).get();
    expect(digest.get('items')).toMatchObject([{ code: 'A', from: 57 }]);
  });

  it('stops at the deadline, resumes, and then repeats nothing', async () => {
    const { firestore, pushSender } = await setUp(MANY_USER_IDS);
    const dependencies = {
      firestore,
      pushSender,
      clock: () => CURRENT_TIME + pushSender.sent.length,
    };
    expect(await buildWeeklyDigests(dependencies, WEEK_OF, CURRENT_TIME + 1)).toMatchObject({
      isComplete: false,
      digestCount: 16,
    });
    expect(await buildWeeklyDigests(dependencies, WEEK_OF)).toMatchObject({
      isComplete: true,
      digestCount: 1,
    });
    expect(await buildWeeklyDigests(dependencies, WEEK_OF)).toMatchObject({
      isComplete: true,
      digestCount: 0,
    });
    expect(pushSender.sent).toHaveLength(17);
  });

  it('recreates nothing for a user who is deleted during the run', async () => {
    const { firestore, clock } = await setUp(MANY_USER_IDS);
    const pushSender = createRecordingPushSender(once(() => deleteUserData(firestore, 'u16')));
    expect(await buildWeeklyDigests({ firestore, clock, pushSender }, WEEK_OF)).toMatchObject({
      digestCount: 16,
    });
    expect(await firestore.doc('users/u16').listCollections()).toEqual([]);
  });
});
