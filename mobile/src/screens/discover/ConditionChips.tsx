import type { ScreenerRow } from '@yukgak/domain/documents/screener';
import type { Region } from '@yukgak/domain/markets';
import { getFilterRegion } from '@yukgak/domain/screening/criteria';
import type { Conditions, Criteria } from '@yukgak/domain/screening/criteria';
import { filterByConditions, filterByRange } from '@yukgak/domain/screening/screenRows';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { ConditionChip } from './ConditionChip';
import { PartMinimumChips } from './PartMinimumChips';
import { useConditionMenus } from './useConditionMenus';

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
  const menus = useConditionMenus(getFilterRegion(conditions.market));

  function countMatches(changes: Partial<Conditions>): number | undefined {
    const nextConditions = { ...conditions, ...changes };
    const rows = rowsByRegion[getFilterRegion(nextConditions.market)];
    return rows && filterByRange(filterByConditions(rows, nextConditions), range).length;
  }

  return (
    <View style={styles.chips}>
      {menus.map((menu) => (
        <ConditionChip
          key={menu.key}
          menu={menu}
          conditions={conditions}
          countMatches={countMatches}
          onChange={onChange}
        />
      ))}
      <PartMinimumChips
        partMinimums={conditions.partMinimums}
        countMatches={countMatches}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm - 2 },
});
