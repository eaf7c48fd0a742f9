import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useServices } from '../../services/services';
import { alertsApi } from '../../store/alerts';
import { Banner } from '../../ui/Banner';

/** Renders nothing unless push permission is denied. */
export function PushPermissionBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation('alerts');
  const { push } = useServices();
  const { data: permission } = alertsApi.useGetPushPermissionQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  if (permission !== 'denied') return null;
  return (
    <Banner
      icon={BellOff}
      tone="warning"
      message={t('permissionDenied')}
      action={{ label: t('openSettings'), onPress: () => void push.openSystemSettings() }}
      style={style}
    />
  );
}
