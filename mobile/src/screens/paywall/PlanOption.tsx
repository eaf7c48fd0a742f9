import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Plan } from '../../services/billing/billingService';
import { createUseStyles } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  onSelect: (planId: string) => void;
}

export function PlanOption({ plan, isSelected, onSelect }: PlanOptionProps): ReactElement {
  const { t } = useTranslation('paywall');
  const styles = useStyles();
  const period = t(`plans.${plan.period}`);
  return (
    <Touchable
      accessibilityRole="radio"
      accessibilityLabel={`${period}, ${plan.price}`}
      accessibilityState={{ checked: isSelected }}
      onPress={() => onSelect(plan.id)}
      style={[styles.plan, isSelected && styles.selected]}
    >
      <Text size={12} color="secondary">
        {period}
      </Text>
      <Text size={17} weight="bold" mono>
        {plan.price}
      </Text>
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  plan: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface1,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
