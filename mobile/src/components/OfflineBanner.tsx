import type { IsoDate } from '@yukgak/domain/dates';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../store/connectivitySlice';
import type { QueryState } from '../store/queryState';
import { SCREEN_PADDING, spacing } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { useFormat } from './useFormat';

interface OfflineBannerProps {
  query: QueryState<unknown>;
  /** The date of the data on screen. */
  date?: IsoDate;
}

/** Goes under a screen's header. It shows while data is on screen that could not be refreshed. */
export function OfflineBanner({ query, date }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation('common');
  const { formatDate } = useFormat();
  const isOnline = useIsOnline();
  if (query.currentData === undefined || (isOnline && !query.isError)) return null;

  function getMessage(): string {
    if (query.error?.code === 'unsupportedSchema') return t('error.unsupportedSchema');
    if (date) return t('offline.lastUpdated', { date: formatDate(date) });
    return t(isOnline ? 'offline.refreshFailed' : 'offline.title');
  }

  return (
    <Banner
      icon={CloudOff}
      message={getMessage()}
      action={{ label: t('retry'), onPress: query.refetch }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_PADDING, marginBottom: spacing.sm },
});
