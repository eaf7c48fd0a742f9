import { FlashList } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../app/routes';
import { ListEndNote } from '../../components/account/ListEndNote';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { StockListSkeleton } from '../../components/StockListSkeleton';
import { isUnread, useNotifications } from '../../store/alertHooks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { INBOX_SIZE } from '../../store/queries/userDocuments';
import { inboxRead, selectInboxReadAt } from '../../store/sessionSlice';
import { EmptyState } from '../../ui/EmptyState';
import { useContentPadding } from '../../ui/useContentPadding';
import { useRefreshControl } from '../../ui/useRefreshControl';
import { NotificationCard } from './NotificationCard';

export function NotificationList(): ReactElement {
  const { t } = useTranslation('alerts');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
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
      <FlashList
        data={notifications}
        keyExtractor={(item) =>
          item.kind === 'digest' ? item.weekOf : `${item.region}_${item.date}`
        }
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => (
          <NotificationCard notification={item} isUnread={isUnread(item, readAtOnOpening)} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useContentPadding()}
        refreshControl={useRefreshControl(query.refetch)}
        ListEmptyComponent={
          <QueryView
            query={query}
            skeleton={<StockListSkeleton rowCount={4} isCardList />}
            errorTitle={t('inbox.errorTitle')}
          >
            {() => (
              <EmptyState
                icon={Bell}
                title={t('inbox.empty.title')}
                message={t('inbox.empty.message')}
                action={{ label: t('empty.action'), onPress: () => navigation.navigate('Search') }}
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
