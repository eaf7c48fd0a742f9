import { DIGEST_ALERT_CODE } from '@yukgak/domain/documents/users';
import type { AlertPreference } from '@yukgak/domain/documents/users';
import Bell from 'lucide-react-native/icons/bell';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AlertSheet } from '../../components/account/AlertSheet';
import { AlertSwitchRow } from '../../components/account/AlertSwitchRow';
import { DigestAlertRow } from '../../components/account/DigestAlertRow';
import { OfflineNotice } from '../../components/account/OfflineNotice';
import { OnlineIconButton } from '../../components/account/OnlineIconButton';
import { PushPermissionBanner } from '../../components/account/PushPermissionBanner';
import { FindStockState } from '../../components/FindStockState';
import { QueryView } from '../../components/QueryView';
import { StockListSkeleton } from '../../components/StockListSkeleton';
import { useFormat } from '../../components/useFormat';
import { useAlerts } from '../../store/alertHooks';
import { useStocksByCode } from '../../store/useStocksByCode';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { List } from '../../ui/List';
import { SectionLabel } from '../../ui/SectionLabel';

type NamedAlert = AlertPreference & { name: string };

export function AlertList({ uid }: { uid: string }): ReactElement {
  const { t } = useTranslation('alerts');
  const { getName } = useFormat();
  const [editedAlert, setEditedAlert] = useState<NamedAlert | null>(null);
  const alertsQuery = useAlerts();
  const stockAlerts =
    alertsQuery.currentData?.filter(({ code }) => code !== DIGEST_ALERT_CODE) ?? [];
  const query = useStocksByCode(
    alertsQuery,
    stockAlerts.map(({ code }) => code),
  );
  const stocks = query.currentData;
  const namedAlerts =
    stocks &&
    stockAlerts
      .map((alert) => {
        const stock = stocks.findStock(alert.code);
        return { ...alert, name: stock ? getName(stock) : alert.code };
      })
      .sort((first, second) => (first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1));

  return (
    <>
      <List
        // FlashList draws no more rows once it has been emptied behind another screen.
        key={String(stockAlerts.length > 0)}
        data={namedAlerts}
        keyExtractor={({ code }) => code}
        renderItem={({ item }) => <AlertRow alert={item} onEdit={setEditedAlert} />}
        ItemSeparatorComponent={Divider}
        onRefresh={query.refetch}
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineNotice message={t('offline')} />
            <PushPermissionBanner />
            <Card padding="rows">
              <DigestAlertRow />
            </Card>
            <SectionLabel label={t('stocks')} />
          </View>
        }
        ListEmptyComponent={
          <QueryView
            query={query}
            skeleton={<StockListSkeleton rowCount={4} />}
            errorTitle={t('errorTitle')}
          >
            {() => (
              <FindStockState icon={Bell} title={t('empty.title')} message={t('empty.message')} />
            )}
          </QueryView>
        }
      />
      {editedAlert && (
        <AlertSheet
          uid={uid}
          code={editedAlert.code}
          name={editedAlert.name}
          onClose={() => setEditedAlert(null)}
        />
      )}
    </>
  );
}

function AlertRow({
  alert,
  onEdit,
}: {
  alert: NamedAlert;
  onEdit: (alert: NamedAlert) => void;
}): ReactElement {
  const { t } = useTranslation('alerts');
  const { userId, code, name, threshold, enabled } = alert;
  return (
    <View style={styles.row}>
      <View style={styles.toggle}>
        {/* The key drops the pending value when the list recycles this row. */}
        <AlertSwitchRow
          key={code}
          uid={userId}
          code={code}
          title={name}
          subtitle={t('threshold', { count: threshold })}
          isEnabled={enabled}
        />
      </View>
      <OnlineIconButton
        icon={Pencil}
        isPlain
        accessibilityLabel={t('editThreshold', { name })}
        offlineMessage={t('offline')}
        onPress={() => onEdit(alert)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  toggle: { flex: 1 },
});
