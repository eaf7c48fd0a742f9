import type { Digest } from '@yukgak/domain/documents/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScoreSummaryTiles } from '../../components/account/ScoreSummaryTiles';
import { useFormat } from '../../components/useFormat';
import { spacing } from '../../theme/tokens';
import { Text } from '../../ui/Text';

export function ReportHeading({
  digest: { weekOf, endDate, items },
}: {
  digest: Digest;
}): ReactElement {
  const { t } = useTranslation('digests');
  const { formatDate } = useFormat();
  return (
    <View style={styles.heading}>
      <Text accessibilityRole="header" size={24} weight="bold">
        {t('week', { startDate: formatDate(weekOf), endDate: formatDate(endDate) })}
      </Text>
      {items.length > 0 && (
        <ScoreSummaryTiles
          scores={items.map(({ from, to }) => ({ total: to, change: to - from }))}
          countLabel={t('stockCount')}
          changeLabel={t('weekChange')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.md, paddingBottom: spacing.md } });
