import type { HomeSnapshot } from '@yukgak/domain/documents/home';
import type { UsGroup } from '@yukgak/domain/markets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { SectionLabel } from '../../ui/SectionLabel';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';

export type UsGroupFilter = UsGroup | 'all';

interface CardListHeadingProps {
  snapshot: HomeSnapshot;
  usGroup: UsGroupFilter;
  onUsGroupChange: (usGroup: UsGroupFilter) => void;
}

export function CardListHeading({
  snapshot,
  usGroup,
  onUsGroupChange,
}: CardListHeadingProps): ReactElement {
  const { t } = useTranslation(['home', 'stock']);
  const { region, cards, poolSize } = snapshot;
  if (region === 'KR') {
    return (
      <SectionLabel
        label={t('topStocks', { count: cards.length })}
        trailing={t('rankedCount', { poolSize })}
      />
    );
  }

  return (
    <View style={styles.usHeading}>
      <SectionLabel label={t('us.title')} />
      <SegmentedControl<UsGroupFilter>
        isFullWidth
        accessibilityLabel={t('us.groupLabel')}
        options={[
          { value: 'all', label: t('us.all') },
          { value: 'popular', label: t('stock:usGroups.popular') },
          { value: 'quality', label: t('stock:usGroups.quality') },
        ]}
        value={usGroup}
        onChange={onUsGroupChange}
      />
      <Text size={12} color="muted" style={styles.caption}>
        {t(`us.captions.${usGroup}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  usHeading: { marginBottom: spacing.md },
  caption: { marginTop: spacing.xs },
});
