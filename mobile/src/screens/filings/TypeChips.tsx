import { FILING_TYPES } from '@yukgak/domain/documents/feeds';
import type { FilingType } from '@yukgak/domain/documents/feeds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_PADDING, spacing } from '../../theme/tokens';
import { Chip } from '../../ui/Chip';

interface TypeChipsProps {
  /** Null selects every type. */
  value: FilingType | null;
  onChange: (type: FilingType | null) => void;
}

export function TypeChips({ value, onChange }: TypeChipsProps): ReactElement {
  const { t } = useTranslation(['filings', 'stock']);
  const typeNames = t('stock:filingTypes', { returnObjects: true });
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <Chip label={t('allTypes')} isSelected={value === null} onPress={() => onChange(null)} />
      {Object.values(FILING_TYPES).map((type) => (
        <Chip
          key={type}
          label={typeNames[type]}
          isSelected={type === value}
          onPress={() => onChange(type === value ? null : type)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING },
});
