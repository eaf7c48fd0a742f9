import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SignInPrompt } from '../../components/account/SignInPrompt';
import { DocumentListSkeleton } from '../../components/DocumentListSkeleton';
import { FindStockState } from '../../components/FindStockState';
import { QueryFallback } from '../../components/QueryFallback';
import { useUser } from '../../store/sessionHooks';
import { useWatchedCodes } from '../../store/watchlistHooks';
import { spacing } from '../../theme/tokens';
import { ScrollContent } from '../../ui/ScrollContent';
import { FilingList, SKELETON_ROW_COUNT } from './FilingList';
import type { FilingListProps } from './FilingList';

export function WatchlistFilings(listProps: Omit<FilingListProps, 'scope'>): ReactElement {
  const { t } = useTranslation(['filings', 'watchlist']);
  const user = useUser();
  const query = useWatchedCodes();
  const codes = query.currentData;
  if (codes && codes.length > 0)
    return <FilingList {...listProps} scope={{ kind: 'stocks', codes }} />;

  function renderFallback(): ReactNode {
    if (!user)
      return (
        <SignInPrompt
          icon={Star}
          title={t('watchlist.guestTitle')}
          message={t('watchlist.message')}
        />
      );
    if (!codes)
      return (
        <QueryFallback
          query={query}
          skeleton={<DocumentListSkeleton rowCount={SKELETON_ROW_COUNT} />}
          errorTitle={t('errorTitle')}
        />
      );
    return (
      <FindStockState
        icon={Star}
        title={t('watchlist:empty.title')}
        message={t('watchlist.message')}
      />
    );
  }

  return <ScrollContent contentContainerStyle={styles.content}>{renderFallback()}</ScrollContent>;
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm } });
