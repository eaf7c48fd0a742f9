import type { Revision } from '@yukgak/domain/documents/scores';
import { formatNumber } from '@yukgak/domain/format';
import { getSignChange } from '@yukgak/domain/signChange';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChangeText } from '../../components/ChangeText';
import { useFormat } from '../../components/useFormat';
import { useOpenStock } from '../../components/useOpenStock';
import { createUseStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export const RevisionRow = memo(function RevisionRow({
  revision,
}: {
  revision: Revision;
}): ReactElement {
  const { t } = useTranslation(['revisions', 'stock', 'common']);
  const styles = useStyles();
  const { formatAmount, getName } = useFormat();
  const openStock = useOpenStock();
  const { code, name, nameKo, est4wAgo, estNow, pctChange, direction } = revision;
  const estimates = { earlier: formatAmount(est4wAgo, 'KRW'), later: formatAmount(estNow, 'KRW') };
  const signChange = getSignChange(est4wAgo, estNow);
  const signChangeName = signChange && t(`stock:tags.${signChange}`);
  const percent = `${formatNumber(Math.abs(pctChange), { fractionDigits: 1 })}%`;
  const description = [
    getName(revision),
    t(`common:change.${direction}`, { value: percent }),
    t('estimateChange', estimates),
    signChangeName,
  ];

  return (
    <Touchable
      testID={`revision-${direction}`}
      accessibilityLabel={description.filter(Boolean).join(', ')}
      onPress={() => openStock({ code, name, nameKo })}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text weight="semibold" numberOfLines={1}>
          {getName(revision)}
        </Text>
        <Text size={12} color="muted" mono>
          {estimates.earlier} → {estimates.later}
        </Text>
      </View>
      <View style={styles.figures}>
        <ChangeText value={pctChange} formatMagnitude={() => percent} size={14} />
        {signChangeName && (
          <Text size={12} color="muted">
            {signChangeName}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createUseStyles(({ colors }) => ({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  labels: { flex: 1, gap: 2 },
  figures: { alignItems: 'flex-end', gap: 2 },
}));
