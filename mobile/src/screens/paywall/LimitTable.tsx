import { TIER_LIMITS } from '@yukgak/domain/limits';
import type { Tier, TierLimits } from '@yukgak/domain/limits';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createUseStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

interface LimitRow {
  name: keyof TierLimits;
  unit?: 'days' | 'points';
  /** The word for a null limit. */
  unlimited?: 'all' | 'noLimit';
}

const ROWS: LimitRow[] = [
  { name: 'historyDayCount', unit: 'days' },
  { name: 'revisionCount' },
  { name: 'moverCount' },
  { name: 'minimumRangeWidth', unit: 'points' },
  { name: 'filingDayCount', unit: 'days', unlimited: 'all' },
  { name: 'watchDayCount', unit: 'days' },
  { name: 'hasScoreTracking' },
  { name: 'hasStockFlow' },
];

export function LimitTable(): ReactElement {
  const { t } = useTranslation('paywall');
  const styles = useStyles();

  function formatLimit({ name, unit, unlimited = 'noLimit' }: LimitRow, tier: Tier): string {
    const value = TIER_LIMITS[tier][name];
    if (typeof value === 'boolean') return t(value ? 'values.included' : 'values.excluded');
    return value === null ? t(`values.${unlimited}`) : t(`values.${unit ?? 'count'}`, { value });
  }

  function renderCell(row: LimitRow, tier: Tier): ReactElement {
    const value = TIER_LIMITS[tier][row.name];
    const isPro = tier === 'pro';
    return (
      <View style={styles.cell}>
        {value === true ? (
          <Icon icon={Check} size={16} color="text" />
        ) : (
          <Text
            size={13}
            weight={isPro ? 'bold' : 'regular'}
            color={isPro ? 'text' : 'muted'}
            align="right"
          >
            {value === false ? '–' : formatLimit(row, tier)}
          </Text>
        )}
      </View>
    );
  }

  return (
    <Card padding="rows">
      <View aria-hidden style={[styles.row, styles.header]}>
        <Text size={12} color="muted">
          {t('free')}
        </Text>
        <View style={styles.cell}>
          <View>
            <Badge label="PRO" tone="accent" />
          </View>
        </View>
      </View>
      {ROWS.map((row) => {
        const label = t(`limits.${row.name}`);
        return (
          <View
            key={row.name}
            accessible
            accessibilityLabel={t('comparison', {
              label,
              free: formatLimit(row, 'free'),
              pro: formatLimit(row, 'pro'),
            })}
            style={[styles.row, styles.divider]}
          >
            <Text style={styles.label}>{label}</Text>
            {renderCell(row, 'free')}
            {renderCell(row, 'pro')}
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createUseStyles(({ colors, textScale }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  header: { justifyContent: 'flex-end' },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  label: { flex: 1 },
  cell: { minWidth: 56 * textScale, alignItems: 'flex-end' },
}));
