import { INDUSTRY_IDS } from '@yukgak/domain/markets';
import type { IndustryId } from '@yukgak/domain/markets';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';

import { useFormat } from '../../components/useFormat';
import { SCREEN_PADDING, spacing } from '../../theme/tokens';
import { Chip } from '../../ui/Chip';

/** Leaves part of the previous chip in view, to show that the row scrolls both ways. */
const REVEAL_OFFSET = 56;

interface IndustryChipsProps {
  /** Null is every industry. */
  selectedId: IndustryId | null;
  onSelect: (industryId: IndustryId | null) => void;
}

export function IndustryChips({ selectedId, onSelect }: IndustryChipsProps): ReactElement {
  const { t } = useTranslation('market');
  const { getIndustryName } = useFormat();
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
      {[null, ...INDUSTRY_IDS].map((industryId) => (
        <View
          key={industryId ?? 'all'}
          onLayout={industryId === selectedId ? revealChip : undefined}
        >
          <Chip
            label={
              industryId === null ? t('industrySearch.allIndustries') : getIndustryName(industryId)
            }
            isSelected={industryId === selectedId}
            onPress={() => onSelect(industryId)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginBottom: spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING },
});
