import { countDaysLeft } from '@yukgak/domain/watchlist';
import type { WatchEntry } from '@yukgak/domain/watchlist';
import StarOff from 'lucide-react-native/icons/star-off';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { OnlineIconButton } from '../../components/account/OnlineIconButton';
import { useUnwatchStock } from '../../components/account/useUnwatchStock';
import { ChangeText } from '../../components/ChangeText';
import { joinDetails } from '../../components/joinDetails';
import { ScoreText } from '../../components/ScoreText';
import { useDescribeChange } from '../../components/useDescribeChange';
import { useDescribeStock } from '../../components/useDescribeStock';
import { useFormat } from '../../components/useFormat';
import { useFormatStanding } from '../../components/useFormatStanding';
import { useOpenStock } from '../../components/useOpenStock';
import { useClockValue } from '../../store/useToday';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { TextSpan } from '../../ui/TextSpan';
import { ScoreSparkline } from './ScoreSparkline';

const EXPIRY_WARNING_DAY_COUNT = 3;
/** Below this width the name needs the sparkline's space. */
const NARROW_WINDOW_WIDTH = 360;

interface WatchRowProps {
  entry: WatchEntry;
  uid: string;
  watchDayCount: number | null;
  isEditing: boolean;
}

export const WatchRow = memo(function WatchRow({
  entry,
  uid,
  watchDayCount,
  isEditing,
}: WatchRowProps): ReactElement {
  const { t } = useTranslation(['watchlist', 'stock', 'common']);
  const { getName } = useFormat();
  const describeChange = useDescribeChange();
  const describeStock = useDescribeStock();
  const formatStanding = useFormatStanding();
  const openStock = useOpenStock();
  const unwatchStock = useUnwatchStock();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const { code, addedAt, scoreAtAdd, total, change } = entry;
  const daysLeft = useClockValue((currentTime) =>
    watchDayCount === null ? null : countDaysLeft(addedAt, watchDayCount, currentTime),
  );

  const stock = entry.stock ?? {
    code,
    name: code,
    nameKo: code,
    rank: null,
    topPercent: null,
    delta: null,
    unscoredReason: 'delisted' as const,
  };
  const addedText = scoreAtAdd === null ? t('addedUnscored') : t('addedAt', { total: scoreAtAdd });
  const daysLeftText = daysLeft === null ? undefined : t('daysLeft', { count: daysLeft });
  const standing = joinDetails(
    entry.stock?.market === 'US' && t('common:regions.US'),
    stock.unscoredReason
      ? t(`stock:unscoredReasons.${stock.unscoredReason}`)
      : formatStanding(stock),
  );
  const dayChange = stock.delta || null;
  const dayChangeText =
    dayChange === null ? undefined : `${t('dayChange')} ${describeChange(dayChange)}`;
  const isExpiring = daysLeft !== null && daysLeft <= EXPIRY_WARNING_DAY_COUNT;

  return (
    <View style={styles.row}>
      <Card
        accessibilityLabel={describeStock(
          { ...stock, total, delta: change },
          addedText,
          daysLeftText,
          standing,
          dayChangeText,
        )}
        onPress={() => openStock(stock)}
        style={styles.card}
        testID="watch-row"
      >
        <View style={styles.labels}>
          <Text size={15} weight="semibold" numberOfLines={1}>
            {getName(stock)}
          </Text>
          <Text size={12} color="secondary">
            {joinDetails(standing, dayChange !== null && t('dayChange'))}{' '}
            <ChangeText value={dayChange} />
          </Text>
          <Text size={12} color="muted">
            {addedText}
            {daysLeftText && ' · '}
            {isExpiring ? (
              <TextSpan weight="semibold" color="text">
                {daysLeftText}
              </TextSpan>
            ) : (
              daysLeftText
            )}
          </Text>
        </View>
        {!isEditing && !isNarrow && total !== null && <ScoreSparkline code={code} />}
        <View style={styles.figures}>
          <ScoreText total={total} size={24} />
          <ChangeText value={change} />
        </View>
      </Card>
      {isEditing && (
        <OnlineIconButton
          icon={StarOff}
          accessibilityLabel={t('removeStock', { name: getName(stock) })}
          offlineMessage={t('offline')}
          onPress={() => unwatchStock({ uid, code })}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1, gap: 2 },
  figures: { minWidth: 36, alignItems: 'flex-end' },
});
