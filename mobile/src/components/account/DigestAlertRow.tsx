import { DIGEST_ALERT_CODE } from '@yukgak/domain/documents/users';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../app/routes';
import { useAlerts } from '../../store/alertHooks';
import { useProUid } from '../../store/sessionHooks';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { AlertSwitchRow } from './AlertSwitchRow';

/** The toggle of the weekly digest's notification; without PRO it leads to the Paywall. */
export function DigestAlertRow(): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  const navigation = useAppNavigation();
  const uid = useProUid();
  const alert = useAlerts().currentData?.find(({ code }) => code === DIGEST_ALERT_CODE);
  const labels = { icon: Newspaper, title: t('digest.title'), subtitle: t('digest.subtitle') };

  if (uid)
    return (
      <AlertSwitchRow
        {...labels}
        uid={uid}
        code={DIGEST_ALERT_CODE}
        isEnabled={alert?.enabled ?? false}
      />
    );
  return (
    <ListRow
      {...labels}
      accessibilityLabel={t('common:needsPro', { label: labels.title })}
      trailing={<Badge label="PRO" tone="accent" />}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
