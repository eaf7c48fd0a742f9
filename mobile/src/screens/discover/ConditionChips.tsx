import type { ScreenerRow } from '@yukgak/domain/documents/screener';
import type { Region } from '@yukgak/domain/markets';
import { getFilterRegion } from '@yukgak/domain/screening/criteria';
import type { Conditions, Criteria } from '@yukgak/domain/screening/criteria';
import { filterByConditions, filterByRange } from '@yukgak/domain/screening/screenRows';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, spacing } from '../../theme/tokens';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import { ConditionChip } from './ConditionChip';
import { PartMinimumChips } from './PartMinimumChips';
import { useConditionMenus } from './useConditionMenus';
import type { ConditionMenu } from './useConditionMenus';

interface ConditionChipsProps {
  criteria: Criteria;
  rowsByRegion: Record<Region, ScreenerRow[] | undefined>;
  onChange: (changes: Partial<Conditions>) => void;
}

export function ConditionChips({
  criteria: { conditions, range },
  rowsByRegion,
  onChange,
}: ConditionChipsProps): ReactElement {
  const { figureMenus, groupMenus } = useConditionMenus(getFilterRegion(conditions.market));
  const isNarrowScreen = useIsNarrowScreen();

  function countMatches(changes: Partial<Conditions>): number | undefined {
    const nextConditions = { ...conditions, ...changes };
    const rows = rowsByRegion[getFilterRegion(nextConditions.market)];
    return rows && filterByRange(filterByConditions(rows, nextConditions), range).length;
  }

  function renderChip(menu: ConditionMenu): ReactElement {
    return (
      <ConditionChip
        key={menu.key}
        menu={menu}
        conditions={conditions}
        countMatches={countMatches}
        onChange={onChange}
      />
    );
  }

  const chips = (
    <View style={[styles.chips, isNarrowScreen ? styles.singleRow : styles.wrapped]}>
      {figureMenus.map(renderChip)}
      <PartMinimumChips
        partMinimums={conditions.partMinimums}
        countMatches={countMatches}
        onChange={onChange}
      />
      {groupMenus.map(renderChip)}
    </View>
  );
  // On a narrow screen, wrapped chips would push the live count out of sight of the slider.
  return isNarrowScreen ? (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: spacing.xs },
  wrapped: { flexWrap: 'wrap' },
  singleRow: { paddingHorizontal: SCREEN_PADDING },
  scrollView: { marginHorizontal: -SCREEN_PADDING },
});
