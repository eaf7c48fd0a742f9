import { formatNumber } from '@yukgak/domain/format';
import { summarizeWatchlist } from '@yukgak/domain/watchlist';
import type { WatchEntry } from '@yukgak/domain/watchlist';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChangeText } from '../../components/ChangeText';
import { spacing } from '../../theme/tokens';
import { StatTile } from '../../ui/StatTile';

export function WatchlistSummary({ entries }: { entries: WatchEntry[] }): ReactElement {
  const { t } = useTranslation('watchlist');
  const { averageTotal, averageChange } = summarizeWatchlist(entries);
  return (
    <View style={styles.tiles}>
      <StatTile label={t('summary.count')} value={formatNumber(entries.length)} />
      <StatTile
        label={t('summary.averageTotal')}
        value={averageTotal === null ? '–' : formatNumber(averageTotal, { fractionDigits: 1 })}
      />
      <StatTile
        label={t('summary.averageChange')}
        value={
          averageChange === null ? (
            '–'
          ) : (
            <ChangeText value={averageChange} fractionDigits={1} size={20} weight="semibold" />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', gap: spacing.sm } });
