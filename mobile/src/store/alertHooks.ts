import { skipToken } from '@reduxjs/toolkit/query';
import type { AlertPreference, InboxNotification } from '@yukgak/domain/documents/users';

import { alertsApi } from './alerts';
import { useAppSelector } from './hooks';
import { replaceQueryData } from './queryState';
import type { QueryState } from './queryState';
import { useUser } from './sessionHooks';
import { selectInboxReadAt } from './sessionSlice';
import { selectAlerts, selectNotifications } from './userDataSlice';

export function useAlerts(): QueryState<AlertPreference[]> {
  const query = alertsApi.useGetAlertsQuery(useUser()?.uid ?? skipToken);
  return replaceQueryData(query, useAppSelector(selectAlerts));
}

/** Newest first. */
export function useNotifications({ refetchOnMountOrArgChange = false } = {}): QueryState<
  InboxNotification[]
> {
  const query = alertsApi.useGetNotificationsQuery(useUser()?.uid ?? skipToken, {
    refetchOnMountOrArgChange,
  });
  return replaceQueryData(query, useAppSelector(selectNotifications));
}

export function isUnread({ createdAt }: InboxNotification, inboxReadAt: string | null): boolean {
  return inboxReadAt === null || createdAt > inboxReadAt;
}

export function useUnreadCount(): number {
  const inboxReadAt = useAppSelector(selectInboxReadAt);
  const { currentData: notifications = [] } = useNotifications();
  return notifications.filter((notification) => isUnread(notification, inboxReadAt)).length;
}
