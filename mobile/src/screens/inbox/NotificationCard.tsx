import { useRecyclingState } from '@shopify/flash-list';
import type { AlertedChange, InboxNotification } from '@yukgak/domain/documents/users';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../app/routes';
import { ScoreChangeRow } from '../../components/account/ScoreChangeRow';
import { useFormat } from '../../components/useFormat';
import { spacing } from '../../theme/tokens';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionLabel } from '../../ui/SectionLabel';

const COLLAPSED_ROW_COUNT = 5;

interface NotificationCardProps {
  notification: InboxNotification;
  isUnread: boolean;
}

export const NotificationCard = memo(function NotificationCard({
  notification,
  isUnread,
}: NotificationCardProps): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  const { formatDate, localize } = useFormat();
  const navigation = useAppNavigation();
  const topic =
    notification.kind === 'digest' ? t('digest.title') : t(`common:regions.${notification.region}`);
  return (
    <>
      <SectionLabel
        label={`${formatDate(notification.date, 'weekday')} · ${topic}`}
        trailing={isUnread && <Badge label={t('inbox.unread')} tone="accent" />}
      />
      <Card padding="rows" style={styles.card}>
        {notification.kind === 'digest' ? (
          <ListRow
            icon={Newspaper}
            title={localize(notification.title, notification.titleKo)}
            subtitle={localize(notification.body, notification.bodyKo)}
            onPress={() => navigation.navigate('Report', { weekOf: notification.weekOf })}
          />
        ) : (
          <AlertedChanges changes={notification.changes} />
        )}
      </Card>
    </>
  );
});

function AlertedChanges({ changes }: { changes: AlertedChange[] }): ReactElement {
  const { t } = useTranslation('alerts');
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [changes]);
  const shownChanges = isExpanded ? changes : changes.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      {shownChanges.map((change, index) => (
        <ScoreChangeRow
          key={change.code}
          stock={change}
          mainContribution={change}
          hasDivider={index < changes.length - 1}
        />
      ))}
      {shownChanges.length < changes.length && (
        <Button
          label={t('inbox.showAll', { count: changes.length })}
          variant="link"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.sm } });
