import { useRef } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';

import { SCREEN_PADDING, spacing } from '../theme/tokens';
import { Chip } from '../ui/Chip';

/** Leaves part of the previous chip in view, to show that the row scrolls both ways. */
const REVEAL_OFFSET = 56;

interface ChipRowProps<TValue> {
  /** Labels the first chip, whose value is null. */
  allLabel: string;
  options: { value: TValue; label: string }[];
  value: TValue | null;
  onChange: (value: TValue | null) => void;
}

/** A scrolling single-choice filter that opens with its selection in view. A second tap clears it. */
export function ChipRow<TValue>({
  allLabel,
  options,
  value,
  onChange,
}: ChipRowProps<TValue>): ReactElement {
  const scrollView = useRef<ScrollView>(null);

  function revealChip({ nativeEvent }: LayoutChangeEvent): void {
    scrollView.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - REVEAL_OFFSET),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {[{ value: null, label: allLabel }, ...options].map((option) => {
        const isSelected = option.value === value;
        return (
          <View key={option.label} onLayout={isSelected ? revealChip : undefined}>
            <Chip
              label={option.label}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? null : option.value)}
            />
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginBottom: spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING },
});
