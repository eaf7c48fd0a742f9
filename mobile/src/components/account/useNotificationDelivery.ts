import { getNotificationLink } from '@yukgak/domain/notificationLink';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/services';
import { alertsApi } from '../../store/alerts';
import { useIsOnline } from '../../store/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectNotifications } from '../../store/userDataSlice';
import { useFormat } from '../useFormat';
import { useOpenAppLink } from './useOpenAppLink';

/** Registers this device for the alerts of `uid`, displays each message and follows a tapped one. */
export function useNotificationDelivery(uid: string | null): void {
  const { t } = useTranslation('alerts');
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const openAppLink = useOpenAppLink();
  const { language } = useFormat();
  const isOnline = useIsOnline();
  // A vendor issues the token only after permission is granted.
  const { data: permission } = alertsApi.useGetPushPermissionQuery(undefined, {
    skip: uid === null,
  });

  useEffect(() => {
    if (uid && permission && isOnline)
      void dispatch(alertsApi.endpoints.registerDevice.initiate({ uid, language }));
  }, [dispatch, isOnline, language, permission, uid]);

  useEffect(() => {
    if (!uid) return;
    return push.onMessage((message) => {
      dispatch(alertsApi.util.invalidateTags(['Notifications']));
      void push.displayNotification(message, t('channelName'));
    });
  }, [dispatch, push, t, uid]);

  useEffect(() => push.onNotificationPress(openAppLink), [openAppLink, push]);
  useInboxFallback();
}

/** No push reaches a device without a token, so it displays the newest notification that a refresh finds. */
function useInboxFallback(): void {
  const { t } = useTranslation('alerts');
  const { push } = useServices();
  const { localize } = useFormat();
  const notifications = useAppSelector(selectNotifications);
  const previousNotifications = useRef(notifications);

  useEffect(() => {
    const previous = previousNotifications.current;
    previousNotifications.current = notifications;
    const newest = notifications?.[0];
    // The first list after a sign-in is history.
    if (!previous || !newest || newest.createdAt <= (previous[0]?.createdAt ?? '')) return;

    const message = {
      title: localize(newest.title, newest.titleKo),
      body: localize(newest.body, newest.bodyKo),
      link: getNotificationLink(newest),
    };
    void push
      .getToken()
      .then((token) =>
        token === null ? push.displayNotification(message, t('channelName')) : undefined,
      );
  }, [localize, notifications, push, t]);
}
