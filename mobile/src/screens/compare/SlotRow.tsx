import { getCurrentTotal } from '@yukgak/domain/documents/users';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../components/joinDetails';
import { ScoreText } from '../../components/ScoreText';
import { useDescribeStock } from '../../components/useDescribeStock';
import { useFormat } from '../../components/useFormat';
import { useFormatStanding } from '../../components/useFormatStanding';
import { useMarketName } from '../../components/useMarketName';
import { useOpenStock } from '../../components/useOpenStock';
import { useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { Skeleton } from '../../ui/Skeleton';
import { SkeletonGroup } from '../../ui/SkeletonGroup';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import type { CompareSlot } from './compareSlots';

interface SlotRowProps {
  slot: CompareSlot;
  /** Undefined for the only stock, which cannot be removed. */
  onRemove: ((code: string) => void) | undefined;
}

/** A compared stock with its colour key, or the reason that it is missing. */
export function SlotRow({ slot: { code, color, query }, onRemove }: SlotRowProps): ReactElement {
  const { t } = useTranslation(['compare', 'stock', 'common']);
  const { colors } = useTheme();
  const { getName } = useFormat();
  const describeStock = useDescribeStock();
  const openStock = useOpenStock();
  const getMarketName = useMarketName();
  const formatStanding = useFormatStanding();
  const stock = query.currentData;
  const name = stock ? getName(stock) : code;

  function renderContent(): ReactElement {
    if (stock) {
      const total = getCurrentTotal(stock);
      const { market, score, unscoredReason } = stock;
      const standing = unscoredReason
        ? t(`stock:unscoredReasons.${unscoredReason}`)
        : score && formatStanding(score);
      const subtitle = joinDetails(standing, getMarketName(market), code);
      return (
        <Touchable
          accessibilityLabel={describeStock({ ...stock, total }, subtitle)}
          onPress={() => openStock(code)}
          style={styles.content}
        >
          <Labels title={name} subtitle={subtitle} />
          <ScoreText total={total} />
        </Touchable>
      );
    }
    if (stock === null || query.isError) {
      return (
        <View style={styles.content}>
          <Labels title={code} subtitle={t(stock === null ? 'notFound' : 'failed')} />
          {query.isError && (
            <IconButton
              icon={RotateCw}
              accessibilityLabel={t('common:retry')}
              onPress={query.refetch}
              isPlain
            />
          )}
        </View>
      );
    }
    return (
      <SkeletonGroup style={styles.content}>
        <Skeleton width="55%" height={14} />
        <Skeleton width={28} height={22} />
      </SkeletonGroup>
    );
  }

  return (
    <View style={styles.row}>
      <View style={[styles.colorKey, { backgroundColor: colors[color] }]} />
      {renderContent()}
      {onRemove && (
        <View style={styles.remove}>
          <IconButton
            icon={X}
            accessibilityLabel={t('remove', { name })}
            onPress={() => onRemove(code)}
            isPlain
          />
        </View>
      )}
    </View>
  );
}

function Labels({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  return (
    <View style={styles.labels}>
      <Text weight="semibold" numberOfLines={2}>
        {title}
      </Text>
      <Text size={12} color="muted">
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  colorKey: { width: 4, height: 32, marginRight: spacing.md, borderRadius: radii.pill },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1, gap: 2 },
  remove: { marginRight: -spacing.md },
});
