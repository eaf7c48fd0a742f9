import type { IsoDate } from '@yukgak/domain/dates';

import type { DocumentQuery } from '../../services/database';

export const INBOX_SIZE = 50;
export const DIGEST_PAGE_SIZE = 8;

export function buildWatchItemsQuery(uid: string): DocumentQuery {
  return { collection: `users/${uid}/watch` };
}

export function buildAlertsQuery(uid: string): DocumentQuery {
  return { collection: `users/${uid}/alerts` };
}

export function buildNotificationsQuery(uid: string): DocumentQuery {
  return {
    collection: `users/${uid}/notifications`,
    orderBy: [{ field: 'createdAt', direction: 'desc' }],
    limit: INBOX_SIZE,
  };
}

/** `lastWeekOf` is the oldest week of the previous page. */
export function buildDigestsQuery(uid: string, lastWeekOf: IsoDate | null): DocumentQuery {
  return {
    collection: `users/${uid}/digests`,
    orderBy: [{ field: 'weekOf', direction: 'desc' }],
    limit: DIGEST_PAGE_SIZE,
    startAfter: lastWeekOf === null ? undefined : [lastWeekOf],
  };
}
