import { isSnapshotStale } from '@yukgak/domain/calendar';
import type { HomeSnapshot } from '@yukgak/domain/documents/home';
import type { Region } from '@yukgak/domain/markets';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RegionControl } from '../../components/RegionControl';
import { useFormat } from '../../components/useFormat';
import { useToday } from '../../store/useToday';
import { spacing } from '../../theme/tokens';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';

interface RegionBarProps {
  region: Region;
  onRegionChange: (region: Region) => void;
  snapshot: HomeSnapshot | null | undefined;
}

/** The country switch, today's date beside the scores' date, and a warning when they are far apart. */
export function RegionBar({ region, onRegionChange, snapshot }: RegionBarProps): ReactElement {
  const { t } = useTranslation('home');
  const { formatDate } = useFormat();
  const today = useToday();
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <RegionControl value={region} onChange={onRegionChange} />
        <View style={styles.dates}>
          <Text size={12} weight="semibold" align="right">
            {formatDate(today, 'weekday')}
          </Text>
          {snapshot && (
            <Text size={12} color="muted" align="right">
              {t('scoreDate', { date: formatDate(snapshot.date) })}
            </Text>
          )}
        </View>
      </View>
      {snapshot && isSnapshotStale(snapshot, today) && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={t('stale', { date: formatDate(snapshot.date) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, marginBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dates: { flex: 1 },
});
