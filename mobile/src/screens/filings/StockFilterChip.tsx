import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../components/useFormat';
import { useStock } from '../../store/stocks';
import { Chip } from '../../ui/Chip';

export function StockFilterChip({
  code,
  onClear,
}: {
  code: string;
  onClear: () => void;
}): ReactElement {
  const { t } = useTranslation('filings');
  const { getName } = useFormat();
  const stock = useStock(code).currentData;
  const name = stock ? getName(stock) : code;
  return (
    <View style={styles.row}>
      <Chip
        label={name}
        accessibilityLabel={t('clearStock', { name })}
        trailingIcon={X}
        isSelected
        onPress={onClear}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
