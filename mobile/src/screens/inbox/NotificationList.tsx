import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListEndNote } from '../../components/account/ListEndNote';
import { FindStockState } from '../../components/FindStockState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StockListSkeleton } from '../../components/StockListSkeleton';
import { isUnread, useNotifications } from '../../store/alertHooks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { INBOX_SIZE } from '../../store/queries/userDocuments';
import { inboxRead, selectInboxReadAt } from '../../store/sessionSlice';
import { List } from '../../ui/List';
import { NotificationCard } from './NotificationCard';

export function NotificationList(): ReactElement {
  const { t } = useTranslation('alerts');
  const dispatch = useAppDispatch();
  const query = useNotifications({ refetchOnMountOrArgChange: true });
  const notifications = query.currentData;
  // What was unread on opening stays marked until the screen closes.
  const [readAtOnOpening] = useState(useAppSelector(selectInboxReadAt));

  const newestCreatedAt = notifications?.[0]?.createdAt;
  useEffect(() => {
    if (newestCreatedAt) dispatch(inboxRead(newestCreatedAt));
  }, [dispatch, newestCreatedAt]);

  return (
    <>
      <OfflineBanner query={query} />
      <List
        data={notifications}
        keyExtractor={(item) =>
          item.kind === 'digest' ? item.weekOf : `${item.region}_${item.date}`
        }
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => (
          <NotificationCard notification={item} isUnread={isUnread(item, readAtOnOpening)} />
        )}
        onRefresh={query.refetch}
        ListEmptyComponent={
          <QueryView
            query={query}
            skeleton={<StockListSkeleton rowCount={4} isCardList />}
            errorTitle={t('inbox.errorTitle')}
          >
            {() => (
              <FindStockState
                icon={Bell}
                title={t('inbox.empty.title')}
                message={t('inbox.empty.message')}
              />
            )}
          </QueryView>
        }
        ListFooterComponent={
          notifications?.length === INBOX_SIZE ? (
            <ListEndNote message={t('inbox.limit', { count: INBOX_SIZE })} />
          ) : null
        }
      />
    </>
  );
}
