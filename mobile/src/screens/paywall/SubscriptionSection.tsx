import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineNotice } from '../../components/account/OfflineNotice';
import { useSubscriptionStatus } from '../../components/account/useSubscriptionStatus';
import { useServices } from '../../services/services';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { showToast } from '../../ui/toast';

export function SubscriptionSection(): ReactElement {
  const { t } = useTranslation(['paywall', 'account']);
  const { openSubscriptionSettings } = useServices().billing;
  return (
    <>
      <OfflineNotice message={t('offline')} />
      <Card padding="rows">
        <ListRow
          icon={CalendarCheck}
          title={useSubscriptionStatus()}
          subtitle={t('subscription.afterExpiry')}
        />
        {openSubscriptionSettings && (
          <>
            <Divider />

            <ListRow
              icon={Store}
              title={t('subscription.openStore')}
              trailingIcon={ArrowUpRight}
              onPress={() =>
                void openSubscriptionSettings().catch(() => showToast(t('account:errors.unknown')))
              }
            />
          </>
        )}
      </Card>
    </>
  );
}
