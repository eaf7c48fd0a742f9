import { ALERT_THRESHOLD } from '@yukgak/domain/documents/users';
import type { AlertPreference } from '@yukgak/domain/documents/users';

import { useLanguage } from '../../i18n/i18n';
import { alertsApi } from '../../store/alerts';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAlerts } from '../../store/userDataSlice';
import type { UserStockKey } from '../../store/watchItems';

type AlertChange = Pick<AlertPreference, 'enabled'> & Partial<Pick<AlertPreference, 'threshold'>>;

/** Asks for push permission when enabling. The alert is saved either way, because the inbox needs none. */
export function useSaveAlert({ uid, code }: UserStockKey): (change: AlertChange) => Promise<void> {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const savedAlert = useAppSelector(selectAlerts)?.find((alert) => alert.code === code);

  return async ({ enabled, threshold = savedAlert?.threshold ?? ALERT_THRESHOLD.default }) => {
    const { requestPushPermission, saveAlert } = alertsApi.endpoints;
    if (enabled) await dispatch(requestPushPermission.initiate());
    await dispatch(
      saveAlert.initiate({
        userId: uid,
        code,
        threshold,
        enabled,
        pushToken: savedAlert?.pushToken ?? null,
        language,
      }),
    ).unwrap();
  };
}
