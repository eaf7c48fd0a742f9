import type { IsoDate } from '../dates';
import type { Language, Region } from '../markets';
import type { PartId } from '../parts';
import type { Mover } from './home';
import type { ChangeCause } from './scores';

// `TInstant` is a Firestore Timestamp on the server and epoch milliseconds in the app.

/** `users/{uid}/watch/{code}` */
export interface WatchItem<TInstant = number> {
  userId: string;
  code: string;
  addedAt: TInstant;
  /** The value of `getCurrentTotal` when the stock was starred; the rules verify it. */
  scoreAtAdd: number | null;
}

/** A halted or delisted stock shows its last score, but has no current one. */
export function getCurrentTotal(stock: {
  unscoredReason: string | null;
  score: { total: number } | null;
}): number | null {
  return stock.unscoredReason === null && stock.score ? stock.score.total : null;
}

/** The `code` of the alert that announces the weekly digest. */
export const DIGEST_ALERT_CODE = 'DIGEST';
export const ALERT_THRESHOLD = { minimum: 1, default: 5, maximum: 50 } as const;

/** `users/{uid}/alerts/{code}` */
export interface AlertPreference {
  userId: string;
  code: string;
  /** Points of daily change, in either direction. */
  threshold: number;
  enabled: boolean;
  pushToken: string | null;
  language: Language;
}

export interface AlertedChange extends Mover {
  /** The largest contribution in the direction of `delta`. */
  part: PartId;
  cause: ChangeCause;
}

interface NotificationText {
  date: IsoDate;
  /** ISO 8601 in UTC. */
  createdAt: string;
  title: string;
  titleKo: string;
  body: string;
  bodyKo: string;
}

/** `users/{uid}/notifications/{region}_{date}` or `…/digest_{weekOf}` */
export type InboxNotification =
  | (NotificationText & { kind: 'scoreChange'; region: Region; changes: AlertedChange[] })
  | (NotificationText & { kind: 'digest'; weekOf: IsoDate });

/** What the push sender delivers. `link` is a deep link: a stock, the inbox or a report. */
export interface PushMessage {
  title: string;
  body: string;
  link: string;
}

/** `users/{uid}/digests/{weekOf}` */
export interface Digest {
  userId: string;
  weekOf: IsoDate;
  endDate: IsoDate;
  /** Watched stocks that were scored at both ends of the week, largest change first. */
  items: { code: string; name: string; nameKo: string; from: number; to: number }[];
  reportMd: string;
  reportMdKo: string;
}

/** `entitlements/{uid}` */
export interface EntitlementDocument<TInstant = number> {
  expiresAt: TInstant;
}
