import { ALERT_THRESHOLD } from '@yukgak/domain/documents/users';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Chip } from '../../ui/Chip';
import { playSelectionHaptic } from '../../ui/haptics';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';

const PRESETS = [3, ALERT_THRESHOLD.default, 10];

interface ThresholdStepperProps {
  value: number;
  onChange: (value: number) => void;
}

export function ThresholdStepper({ value, onChange }: ThresholdStepperProps): ReactElement {
  const { t } = useTranslation('alerts');

  function selectValue(nextValue: number): void {
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(t('threshold', { count: nextValue }));
    onChange(nextValue);
  }

  return (
    <View style={styles.container}>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          accessibilityLabel={t('decrease')}
          isDisabled={value <= ALERT_THRESHOLD.minimum}
          onPress={() => selectValue(value - 1)}
        />
        <View accessible accessibilityLabel={t('threshold', { count: value })} style={styles.value}>
          <Text size={56} weight="semibold" mono>
            {value}
          </Text>
          <Text size={13} color="muted">
            {t('pointUnit', { count: value })}
          </Text>
        </View>
        <IconButton
          icon={Plus}
          accessibilityLabel={t('increase')}
          isDisabled={value >= ALERT_THRESHOLD.maximum}
          onPress={() => selectValue(value + 1)}
        />
      </View>
      <View style={styles.presets}>
        {PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t('points', { count: preset })}
            isSelected={preset === value}
            onPress={() => selectValue(preset)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  value: { minWidth: 120, alignItems: 'center' },
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
