import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { alertsApi } from '../../store/alerts';
import { useIsOnline } from '../../store/connectivitySlice';
import { useAppDispatch } from '../../store/hooks';
import { useOpenAppLink } from './useOpenAppLink';

/** Registers this device for the alerts of `uid`, displays each message and follows a tapped one. */
export function useNotificationDelivery(uid: string | null): void {
  const { t } = useTranslation('alerts');
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const openAppLink = useOpenAppLink();
  const language = useLanguage();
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
}
