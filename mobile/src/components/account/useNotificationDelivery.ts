import { useLinkTo } from '@react-navigation/native';
import { LINK_PREFIX } from '@yukgak/domain/deepLinks';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { alertsApi } from '../../store/alerts';
import { useIsOnline } from '../../store/connectivitySlice';
import { useAppDispatch } from '../../store/hooks';

/** Registers this device for the alerts of `uid`, displays each message and follows a tapped one. */
export function useNotificationDelivery(uid: string | null): void {
  const { t } = useTranslation('alerts');
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const linkTo = useLinkTo();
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

  useEffect(
    () =>
      push.onNotificationPress((link) => {
        if (link.startsWith(LINK_PREFIX)) linkTo(link.replace(LINK_PREFIX, '/'));
      }),
    [linkTo, push],
  );
}
