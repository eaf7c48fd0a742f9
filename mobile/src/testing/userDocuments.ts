import { buildScreenerRow } from '@yukgak/domain/testing/buildScreenerRow';
import type { AlertPreference, WatchItem } from '@yukgak/domain/documents/users';
import { millisecondsInDay } from 'date-fns/constants';

import { buildScreener, TEST_TIME } from './documents';
import { TEST_USER } from './fakeAuth';

export const USER_PATH = `users/${TEST_USER.uid}`;

/** A watch item of `TEST_USER`, by path. */
export function buildWatchDocument(
  code: string,
  { ageDayCount = 0, scoreAtAdd = 72 }: { ageDayCount?: number; scoreAtAdd?: number | null } = {},
): Record<string, WatchItem> {
  const addedAt = TEST_TIME - ageDayCount * millisecondsInDay;
  return { [`${USER_PATH}/watch/${code}`]: { userId: TEST_USER.uid, code, addedAt, scoreAtAdd } };
}

/** An alert of `TEST_USER`, by path. */
export function buildAlertDocument(
  code: string,
  overrides: Partial<AlertPreference> = {},
): Record<string, AlertPreference> {
  return {
    [`${USER_PATH}/alerts/${code}`]: {
      userId: TEST_USER.uid,
      code,
      threshold: 5,
      enabled: true,
      pushToken: null,
      language: 'en',
      ...overrides,
    },
  };
}

/** `itemCount` watch items, and the screener that lists their stocks. */
export function buildWatchlist(itemCount: number): Record<string, object> {
  const codes = Array.from({ length: itemCount }, (_, index) => String(index + 1).padStart(6, '0'));
  return Object.assign(
    { 'screeners/KR': buildScreener(codes.map((code) => buildScreenerRow({ code }))) },
    ...codes.map((code) => buildWatchDocument(code)),
  );
}
