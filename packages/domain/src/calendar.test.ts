import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  getNextTradingDay,
  getPreviousTradingDay,
  isSnapshotStale,
  isTradingDay,
  listClosuresAfter,
  listTradingDays,
} from './calendar';
import { addDays, getKoreanDate, getKoreanTime, getWeekStart, isIsoDate } from './dates';

afterEach(() => vi.unstubAllEnvs());

function createSnapshot(date) {
  return { date, upcomingClosures: listClosuresAfter('KR', date) };
}

test.each([
  ['2026-06-03', false],
  ['2026-07-17', false],
  ['2026-09-28', true],
  ['2026-09-26', false],
])('isTradingDay for Korea on %s is %s', (date, expected) =>
  expect(isTradingDay('KR', date)).toBe(expected),
);

test('the US has its own closures', () => {
  expect(listTradingDays('US', { startDate: '2026-11-25', endDate: '2026-11-29' })).toEqual([
    '2026-11-25',
    '2026-11-27',
  ]);
});

test('the trading day before 2026-09-28 skips the weekend and Chuseok', () => {
  expect(getPreviousTradingDay('KR', '2026-09-28')).toBe('2026-09-23');
});

test('the trading day after 2026-12-30 is in the next year', () => {
  expect(getNextTradingDay('KR', '2026-12-30')).toBe('2027-01-04');
});

test('a snapshot of 2026-09-23 is not stale on 09-28, after Chuseok', () => {
  expect(isSnapshotStale(createSnapshot('2026-09-23'), '2026-09-28')).toBe(false);
});

test.each([
  ['2026-11-19', false],
  ['2026-11-20', true],
])('isSnapshotStale for a snapshot of 2026-11-16 on %s is %s', (today, expected) => {
  expect(isSnapshotStale(createSnapshot('2026-11-16'), today)).toBe(expected);
});

test.each(['2026-02-30', '2026-2-3', '20260203', '2026-02-03T00:00', ''])(
  '"%s" is not an ISO date',
  (text) => {
    expect(isIsoDate(text)).toBe(false);
  },
);

describe.each(['America/Los_Angeles', 'UTC', 'Asia/Seoul'])('on a device in %s', (timeZone) => {
  test('08:00 in Seoul belongs to the Korean date', () => {
    vi.stubEnv('TZ', timeZone);
    expect(getKoreanDate(Date.parse('2026-11-30T23:00:00Z'))).toBe('2026-12-01');
  });

  test('getKoreanTime returns the instant in Seoul', () => {
    vi.stubEnv('TZ', timeZone);
    expect(getKoreanTime('2026-12-01', 8)).toBe(Date.parse('2026-11-30T23:00:00Z'));
  });

  test('a day window is unchanged by a daylight saving transition', () => {
    vi.stubEnv('TZ', timeZone);
    expect(addDays('2026-11-05', -7)).toBe('2026-10-29');
  });

  test('Sunday belongs to the week that starts on the Monday before it', () => {
    vi.stubEnv('TZ', timeZone);
    expect(getWeekStart('2026-11-29')).toBe('2026-11-23');
  });
});
