import { buildReportLink, buildStockLink, INBOX_LINK } from './deepLinks';
import type { InboxNotification } from './documents/users';

/** Where a tap leads: the report, the one stock that moved, or the inbox when several did. */
export function getNotificationLink(notification: InboxNotification): string {
  if (notification.kind === 'digest') return buildReportLink(notification.weekOf);
  const [change, ...otherChanges] = notification.changes;
  return change && otherChanges.length === 0 ? buildStockLink(change.code) : INBOX_LINK;
}
