import type { ScoreDelta } from '@yukgak/domain/documents/scores';
import { once, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createTestFirestore } from '../testing/createTestFirestore';
import { sendScoreAlerts } from './sendScoreAlerts';
import {
  createRecordingPushSender,
  CURRENT_TIME,
  deleteUserData,
  listPaths,
  writeAlerts,
} from './testing/alertFixtures';
import { readAlertPage } from './triggeredAlerts';

const DATE = '2026-11-30';
/** One more than a batch. */
const MANY_ALERTS = range(201).map((index) => ({
  userId: `u${String(index).padStart(3, '0')}`,
  code: '005930',
}));

function buildDelta(code: string, delta: number, changes: Partial<ScoreDelta> = {}): ScoreDelta {
  return {
    code,
    name: `Company ${code}`,
    nameKo: `회사 ${code}`,
    region: 'KR',
    date: DATE,
    previousDate: '2026-11-27',
    total: 60,
    delta,
    contributions: [{ part: 'qAccel', hundredths: 100 * delta, cause: 'newReport', report: null }],
    roundingHundredths: 0,
    moverRank: null,
    ...changes,
  };
}

async function setUp(alerts: Parameters<typeof writeAlerts>[1]) {
  const firestore = createTestFirestore();
  const deltas = [
    buildDelta('005930', 5),
    buildDelta('0126Z0', -9),
    buildDelta('BRK.B', 7, { region: 'US' }),
  ];
  await Promise.all([
    firestore.doc('homeSnapshots/KR').set({ date: DATE }),
    firestore.doc('homeSnapshots/US').set({ date: DATE }),
    ...deltas.map((delta) => firestore.doc(`scoreDeltas/${delta.code}_${DATE}`).set(delta)),
    writeAlerts(firestore, alerts),
  ]);
  return { firestore, pushSender: createRecordingPushSender(), clock: () => CURRENT_TIME };
}

describe('who is notified', () => {
  it('groups the changes that reach a threshold into one notification', async () => {
    const dependencies = await setUp([
      { userId: 'a', code: '005930' },
      { userId: 'a', code: '0126Z0' },
      { userId: 'a', code: 'BRK.B' },
    ]);
    await sendScoreAlerts(dependencies, 'KR', DATE);

    const notification = await dependencies.firestore.doc(`users/a/notifications/KR_${DATE}`).get();
    expect(notification.data()).toMatchObject({
      kind: 'scoreChange',
      createdAt: '2026-12-01T00:00:00.000Z',
      changes: [
        { code: '0126Z0', delta: -9, part: 'qAccel', cause: 'newReport' },
        { code: '005930', delta: 5 },
      ],
      schemaVersion: 1,
    });
    expect(dependencies.pushSender.sent).toMatchObject([
      { token: 'a', title: '2 scores changed', link: 'yukgak://inbox' },
    ]);
  });

  it('skips a higher threshold, a disabled alert, an unchanged stock and the digest alert', async () => {
    const dependencies = await setUp([
      { userId: 'a', code: '005930', threshold: 6 },
      { userId: 'b', code: '005930', enabled: false },
      { userId: 'c', code: '000660' },
      { userId: 'd', code: 'DIGEST' },
    ]);
    expect(await sendScoreAlerts(dependencies, 'KR', DATE)).toEqual({
      isComplete: true,
      notifiedUserCount: 0,
      failedPushCount: 0,
    });
  });

  it('notifies each region separately', async () => {
    const dependencies = await setUp([
      { userId: 'a', code: '005930' },
      { userId: 'a', code: 'BRK.B' },
    ]);
    await sendScoreAlerts(dependencies, 'KR', DATE);
    await sendScoreAlerts(dependencies, 'US', DATE);
    expect(dependencies.pushSender.sent.map(({ link }) => link)).toEqual([
      'yukgak://stock/005930',
      'yukgak://stock/BRK.B',
    ]);
  });

  it('refuses a date that is not published', async () => {
    await expect(sendScoreAlerts(await setUp([]), 'KR', '2026-12-01')).rejects.toThrow(
      'the latest published date is 2026-11-30',
    );
  });
});

describe('push delivery', () => {
  it('reaches each device in its own language', async () => {
    const dependencies = await setUp([
      { userId: 'a', code: '005930', pushToken: 'phone', language: 'ko' },
      { userId: 'a', code: '0126Z0', pushToken: 'tablet' },
    ]);
    await sendScoreAlerts(dependencies, 'KR', DATE);
    expect(dependencies.pushSender.sent).toMatchObject([
      { token: 'phone', title: '2개 종목의 점수가 바뀌었어요' },
      { token: 'tablet', title: '2 scores changed' },
    ]);
  });

  it('still fills the inbox without a sender', async () => {
    const dependencies = await setUp([{ userId: 'a', code: '005930' }]);
    await sendScoreAlerts({ ...dependencies, pushSender: null }, 'KR', DATE);
    expect(await listPaths(dependencies.firestore, 'notifications')).toEqual([
      `users/a/notifications/KR_${DATE}`,
    ]);
  });

  it('carries on past a failing, an invalid and a missing token', async () => {
    const dependencies = await setUp(
      ['failing', 'invalid', null, 'valid'].map((pushToken, index) => ({
        userId: `u${index}`,
        code: '005930',
        pushToken,
      })),
    );
    expect(await sendScoreAlerts(dependencies, 'KR', DATE)).toEqual({
      isComplete: true,
      notifiedUserCount: 4,
      failedPushCount: 1,
    });
    expect(dependencies.pushSender.sent).toMatchObject([{ token: 'valid' }]);
  });

  it("removes an invalid token from all of the user's alerts, and no other token", async () => {
    const dependencies = await setUp([
      { userId: 'a', code: '000660', pushToken: 'tablet' },
      { userId: 'a', code: '005930', pushToken: 'invalid' },
      { userId: 'a', code: 'DIGEST', pushToken: 'invalid' },
    ]);
    await sendScoreAlerts(dependencies, 'KR', DATE);
    const { docs } = await dependencies.firestore.collection('users/a/alerts').get();
    expect(docs.map((alert) => alert.get('pushToken'))).toEqual(['tablet', null, null]);
  });
});

describe('repeated and interrupted runs', () => {
  it('sends nothing twice, even when the checkpoint was lost', async () => {
    const dependencies = await setUp([{ userId: 'a', code: '005930' }]);
    await sendScoreAlerts(dependencies, 'KR', DATE);
    await sendScoreAlerts(dependencies, 'KR', DATE);
    await dependencies.firestore.doc('jobCheckpoints/alerts_KR').delete();
    await sendScoreAlerts(dependencies, 'KR', DATE);
    expect(dependencies.pushSender.sent).toHaveLength(1);
  });

  it('sends nothing twice when two runs overlap', async () => {
    const dependencies = await setUp([{ userId: 'a', code: '005930' }]);
    await Promise.all([
      sendScoreAlerts(dependencies, 'KR', DATE),
      sendScoreAlerts(dependencies, 'KR', DATE),
    ]);
    expect(dependencies.pushSender.sent).toHaveLength(1);
  });

  it('stops at the deadline and resumes with the remaining users', async () => {
    const { firestore, pushSender } = await setUp(MANY_ALERTS);
    const dependencies = {
      firestore,
      pushSender,
      clock: () => CURRENT_TIME + pushSender.sent.length,
    };
    expect(await sendScoreAlerts(dependencies, 'KR', DATE, CURRENT_TIME + 1)).toMatchObject({
      isComplete: false,
      notifiedUserCount: 200,
    });
    expect(await sendScoreAlerts(dependencies, 'KR', DATE)).toMatchObject({
      isComplete: true,
      notifiedUserCount: 1,
    });
  });

  it("never splits a user's alerts between pages", async () => {
    const { firestore } = await setUp(
      ['a', 'b'].flatMap((userId) => ['005930', '0126Z0'].map((code) => ({ userId, code }))),
    );
    const changes = new Map(
      ['005930', '0126Z0'].map((code) => [
        code,
        { ...buildDelta(code, 9), part: 'qAccel', cause: 'newReport' } as const,
      ]),
    );
    const firstPage = await readAlertPage(firestore, changes, null, 3);
    const secondPage = await readAlertPage(firestore, changes, firstPage.nextCursor, 3);
    expect(firstPage.users).toMatchObject([{ uid: 'a', changes: { length: 2 } }]);
    expect(secondPage).toMatchObject({
      users: [{ uid: 'b', changes: { length: 2 } }],
      nextCursor: null,
    });
  });
});

describe('a deleted user', () => {
  it('gets nothing while the deletion is still under way', async () => {
    const dependencies = await setUp([{ userId: 'a', code: '005930' }]);
    await dependencies.firestore.doc('deletedUsers/a').set({});
    await sendScoreAlerts(dependencies, 'KR', DATE);
    expect(await listPaths(dependencies.firestore, 'notifications')).toEqual([]);
    expect(dependencies.pushSender.sent).toEqual([]);
  });

  it('gets nothing when deleted after the run has read their alerts', async () => {
    const { firestore, clock } = await setUp(MANY_ALERTS);
    const pushSender = createRecordingPushSender(once(() => deleteUserData(firestore, 'u200')));
    expect(await sendScoreAlerts({ firestore, clock, pushSender }, 'KR', DATE)).toMatchObject({
      notifiedUserCount: 200,
    });
    expect(await firestore.doc('users/u200').listCollections()).toEqual([]);
  });

  it('does not get an alert back when their token turns out to be invalid', async () => {
    const { firestore, clock } = await setUp([{ userId: 'a', code: '005930' }]);
    const pushSender = {
      sendMessage: () => deleteUserData(firestore, 'a').then(() => 'invalidToken' as const),
    };
    await sendScoreAlerts({ firestore, clock, pushSender }, 'KR', DATE);
    expect(await firestore.doc('users/a').listCollections()).toEqual([]);
  });
});
