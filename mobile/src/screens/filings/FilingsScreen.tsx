import type { FilingType } from '@yukgak/domain/documents/feeds';
import { FILING_TYPES } from '@yukgak/domain/documents/feeds';
import type { Region } from '@yukgak/domain/markets';
import { POOL_SIZE } from '@yukgak/domain/parts';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '../../app/routes';
import { ChipRow } from '../../components/ChipRow';
import { RegionControl } from '../../components/RegionControl';
import { SCREEN_PADDING, spacing } from '../../theme/tokens';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { FilingList } from './FilingList';
import { StockFilterChip } from './StockFilterChip';
import { WatchlistFilings } from './WatchlistFilings';

const SCOPE_IDS = ['pool', 'watchlist', 'all'] as const;

export function FilingsScreen({ route, navigation }: ScreenProps<'Filings'>): ReactElement {
  const code = route.params?.code;
  const { t } = useTranslation(['filings', 'stock']);
  const [type, setType] = useState<FilingType | null>(null);
  const [scopeId, setScopeId] = useState<(typeof SCOPE_IDS)[number]>('pool');
  const [region, setRegion] = useState<Region>('KR');

  function showAllStocks(): void {
    navigation.setParams({ code: undefined });
    setScopeId('all');
  }

  function renderList(): ReactElement {
    const canWidenScope = code !== undefined || scopeId !== 'all';
    const listProps = {
      type,
      onShowAllTypes: () => setType(null),
      onShowAllStocks: canWidenScope ? showAllStocks : undefined,
    };
    if (code !== undefined)
      return <FilingList {...listProps} scope={{ kind: 'stocks', codes: [code] }} />;
    if (scopeId === 'watchlist') return <WatchlistFilings {...listProps} />;
    return <FilingList {...listProps} scope={{ kind: scopeId, region }} />;
  }

  const hasRegion = code === undefined && scopeId !== 'watchlist';
  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        actions={hasRegion && <RegionControl value={region} onChange={setRegion} />}
      />
      <ChipRow
        allLabel={t('allTypes')}
        options={Object.values(FILING_TYPES).map((value) => ({
          value,
          label: t(`stock:filingTypes.${value}`),
        }))}
        value={type}
        onChange={setType}
      />
      <View style={styles.scope}>
        {code === undefined ? (
          <SegmentedControl
            accessibilityLabel={t('scopes.label')}
            options={SCOPE_IDS.map((value) => ({
              value,
              label: t(value === 'pool' ? `scopes.pool.${region}` : `scopes.${value}`, {
                poolSize: POOL_SIZE,
              }),
            }))}
            value={scopeId}
            onChange={setScopeId}
            isFullWidth
          />
        ) : (
          <StockFilterChip code={code} onClear={showAllStocks} />
        )}
      </View>
      {renderList()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scope: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.xs },
});
