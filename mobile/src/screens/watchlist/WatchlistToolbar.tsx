import { WATCH_SORT_KEYS } from '@yukgak/domain/watchlist';
import type { WatchSortKey } from '@yukgak/domain/watchlist';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { SegmentedControl } from '../../ui/SegmentedControl';

interface WatchlistToolbarProps {
  sortKey: WatchSortKey;
  onSortKeyChange: (sortKey: WatchSortKey) => void;
  isEditing: boolean;
  onIsEditingChange: (isEditing: boolean) => void;
}

export function WatchlistToolbar({
  sortKey,
  onSortKeyChange,
  isEditing,
  onIsEditingChange,
}: WatchlistToolbarProps): ReactElement {
  const { t } = useTranslation('watchlist');
  return (
    <View style={styles.toolbar}>
      <View style={styles.sort}>
        <SegmentedControl
          accessibilityLabel={t('sort.label')}
          options={WATCH_SORT_KEYS.map((value) => ({ value, label: t(`sort.${value}`) }))}
          value={sortKey}
          onChange={onSortKeyChange}
          isFullWidth
        />
      </View>
      <Button
        label={t(isEditing ? 'done' : 'edit')}
        variant="link"
        size="small"
        onPress={() => onIsEditingChange(!isEditing)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    gap: spacing.sm,
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: spacing.sm,
  },
  sort: { flex: 1, maxWidth: 260 },
});
