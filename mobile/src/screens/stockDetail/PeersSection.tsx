import type { StockDocument } from '@yukgak/domain/documents/stocks';
import { getRegion } from '@yukgak/domain/markets';
import { findIndustryPeers } from '@yukgak/domain/peers';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../app/routes';
import { joinDetails } from '../../components/joinDetails';
import { QueryView } from '../../components/QueryView';
import { StockListSkeleton } from '../../components/StockListSkeleton';
import { StockRow } from '../../components/StockRow';
import { useFormatStanding } from '../../components/useFormatStanding';
import { useMarketName } from '../../components/useMarketName';
import { useOpenStock } from '../../components/useOpenStock';
import { replaceQueryData } from '../../store/queryState';
import { useScreener } from '../../store/screeners';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionLabel } from '../../ui/SectionLabel';
import { SectionNote } from './SectionNote';

const PEER_COUNT = 4;
const COMPARED_PEER_COUNT = 2;

export function PeersSection({ stock }: { stock: StockDocument }): ReactElement {
  const { t } = useTranslation('stockDetail');
  const navigation = useAppNavigation();
  const openStock = useOpenStock();
  const getMarketName = useMarketName();
  const formatStanding = useFormatStanding();
  const query = useScreener(getRegion(stock.market));
  const screener = query.currentData;
  const peers =
    screener === undefined ? undefined : findIndustryPeers(screener?.rows ?? [], stock, PEER_COUNT);

  function openCompare(peerCodes: string[]): void {
    navigation.navigate('Compare', {
      codes: [stock.code, ...peerCodes.slice(0, COMPARED_PEER_COUNT)],
    });
  }

  return (
    <>
      <SectionLabel
        label={t('peers.title')}
        trailing={
          peers?.position
            ? t('peers.position', {
                position: peers.position,
                stockCount: peers.stockCount,
              })
            : undefined
        }
      />
      <QueryView
        query={replaceQueryData(query, peers)}
        skeleton={
          <Card padding="rows">
            <StockListSkeleton rowCount={PEER_COUNT} />
          </Card>
        }
        errorTitle={t('peers.errorTitle')}
      >
        {({ rows }) =>
          rows.length === 0 ? (
            <SectionNote message={t('peers.empty')} />
          ) : (
            <Card padding="rows">
              {rows.map((row) => (
                <StockRow
                  key={row.code}
                  stock={row}
                  subtitle={joinDetails(formatStanding(row), getMarketName(row.market), row.code)}
                  onPress={openStock}
                />
              ))}
              <ListRow
                icon={Columns2}
                title={t('peers.compare')}
                titleColor="accent"
                onPress={() => openCompare(rows.map((row) => row.code))}
              />
            </Card>
          )
        }
      </QueryView>
    </>
  );
}
