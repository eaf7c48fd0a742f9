import type { Digest } from '@yukgak/domain/documents/users';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../app/routes';
import { ChangeText } from '../../components/ChangeText';
import { useFormat } from '../../components/useFormat';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

const PREVIEW_ITEM_COUNT = 3;

export const DigestCard = memo(function DigestCard({ digest }: { digest: Digest }): ReactElement {
  const { t } = useTranslation('digests');
  const { formatDate, getName } = useFormat();
  const navigation = useAppNavigation();
  const { weekOf, endDate, items } = digest;
  const week = t('week', { startDate: formatDate(weekOf), endDate: formatDate(endDate) });
  const upCount = items.filter(({ from, to }) => to > from).length;
  const downCount = items.filter(({ from, to }) => to < from).length;
  const summary =
    items.length === 0
      ? t('marketOnly')
      : t('counts', { upCount, downCount, flatCount: items.length - upCount - downCount });

  return (
    <Card
      accessibilityLabel={`${t('open', { week })}, ${summary}`}
      onPress={() => navigation.navigate('Report', { weekOf })}
      style={styles.card}
      testID="digest-card"
    >
      <View style={styles.row}>
        <View style={styles.label}>
          <Text size={17} weight="bold">
            {week}
          </Text>
          <Text size={12} color="muted">
            {summary}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={16} color="muted" />
      </View>
      {items.slice(0, PREVIEW_ITEM_COUNT).map((item) => (
        <View key={item.code} style={styles.row}>
          <Text color="secondary" numberOfLines={1} style={styles.label}>
            {getName(item)}
          </Text>
          <Text size={13} mono>{`${item.from} → ${item.to}`}</Text>
          <ChangeText value={item.to - item.from} size={13} align="right" style={styles.change} />
        </View>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  change: { minWidth: 32 },
});
