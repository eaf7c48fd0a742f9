import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '../../app/routes';
import { Disclaimer } from '../../components/Disclaimer';
import { OfflineBanner } from '../../components/OfflineBanner';
import { mergeQueries } from '../../store/mergeQueries';
import { spacing } from '../../theme/tokens';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { MAXIMUM_STOCK_COUNT, useCompareSlots } from './compareSlots';
import { FiguresComparison } from './FiguresComparison';
import { PartsComparison } from './PartsComparison';
import { SlotRow } from './SlotRow';

export function CompareScreen({ route, navigation }: ScreenProps<'Compare'>): ReactElement {
  const { t } = useTranslation('compare');
  const slots = useCompareSlots(route.params.codes);
  const codes = slots.map((slot) => slot.code);
  const query = mergeQueries(slots.map((slot) => slot.query));
  const comparedStocks = slots.flatMap(({ query: { currentData: stock }, color }) =>
    stock ? [{ stock, color }] : [],
  );
  const hasMixedRegions =
    new Set(comparedStocks.map(({ stock }) => stock.market === 'US')).size > 1;

  function removeStock(removedCode: string): void {
    navigation.setParams({ codes: codes.filter((code) => code !== removedCode) });
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <OfflineBanner query={query} date={comparedStocks.map(({ stock }) => stock.date).sort()[0]} />
      <ScrollContent onRefresh={query.refetch}>
        <Card padding="rows">
          {slots.map((slot, index) => (
            <Fragment key={slot.code}>
              {index > 0 && <Divider />}
              <SlotRow slot={slot} onRemove={slots.length > 1 ? removeStock : undefined} />
            </Fragment>
          ))}
          {slots.length < MAXIMUM_STOCK_COUNT && (
            <>
              <Divider />
              <ListRow
                icon={Plus}
                title={t('add')}
                titleColor="accent"
                subtitle={slots.length < 2 ? t('hint') : undefined}
                trailingIcon={null}
                onPress={() => navigation.navigate('Search', { compareCodes: codes })}
              />
            </>
          )}
        </Card>
        {hasMixedRegions && (
          <Banner icon={Info} message={t('mixedRegions')} style={styles.banner} />
        )}
        {comparedStocks.length > 0 && (
          <>
            <PartsComparison comparedStocks={comparedStocks} />
            <FiguresComparison comparedStocks={comparedStocks} />
            <Disclaimer isFull />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.md } });
