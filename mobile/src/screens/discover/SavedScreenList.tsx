import { PART_IDS } from '@yukgak/domain/parts';
import type { Criteria } from '@yukgak/domain/screening/criteria';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../components/joinDetails';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { screenDeleted, screenSaved, selectSavedScreens } from '../../store/savedScreensSlice';
import type { SavedScreen } from '../../store/savedScreensSlice';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { SectionLabel } from '../../ui/SectionLabel';
import { showToast } from '../../ui/toast';

export function SavedScreenList({
  onApply,
}: {
  onApply: (criteria: Criteria) => void;
}): ReactElement | null {
  const { t } = useTranslation(['discover', 'common']);
  const dispatch = useAppDispatch();
  const savedScreens = useAppSelector(selectSavedScreens);
  if (savedScreens.length === 0) return null;

  function describeCriteria({ range, conditions }: Criteria): string {
    const {
      market,
      industryId,
      revenueGrowthAbove,
      debtRatioBelow,
      revisionDirection,
      partMinimums,
    } = conditions;
    const conditionCount =
      [industryId, revenueGrowthAbove, debtRatioBelow, revisionDirection].filter(
        (value) => value !== null,
      ).length + PART_IDS.filter((partId) => partMinimums[partId] !== undefined).length;
    return joinDetails(
      t(`market.${market}`),
      t('screens.range', { ...range }),
      conditionCount > 0 && t('screens.conditionCount', { count: conditionCount }),
    );
  }

  function deleteScreen(screen: SavedScreen): void {
    dispatch(screenDeleted(screen.name));
    showToast(t('screens.deleted', { name: screen.name }), {
      action: { label: t('common:undo'), onPress: () => dispatch(screenSaved(screen)) },
    });
  }

  return (
    <>
      <SectionLabel label={t('screens.saved')} />
      {savedScreens.map((screen) => (
        <View key={screen.name} style={styles.row}>
          <View style={styles.name}>
            <ListRow
              title={screen.name}
              subtitle={describeCriteria(screen.criteria)}
              trailingIcon={null}
              onPress={() => onApply(screen.criteria)}
            />
          </View>
          <IconButton
            icon={Trash}
            isPlain
            accessibilityLabel={t('screens.delete', { name: screen.name })}
            onPress={() => deleteScreen(screen)}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  name: { flex: 1 },
});
