import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { Text } from '../../ui/Text';

export function HeatLegend(): ReactElement {
  const { t } = useTranslation('market');
  const { heat } = useTheme();
  return (
    <View style={styles.legend}>
      <View aria-hidden style={styles.scale}>
        <Text size={12} color="muted">
          {t('industries.legendLow')}
        </Text>
        {heat.map((backgroundColor) => (
          <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
        ))}
        <Text size={12} color="muted">
          {t('industries.legendHigh')}
        </Text>
      </View>
      <Text size={12} color="muted" align="center">
        {t('industries.method')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.sm },
  scale: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  swatch: { flexShrink: 1, width: 26, height: 10, borderRadius: radii.sm / 2 },
});
