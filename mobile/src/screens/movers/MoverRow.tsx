import type { Mover } from '@yukgak/domain/documents/home';
import type { ScreenerRow } from '@yukgak/domain/documents/screener';
import type { ReactElement } from 'react';

import { joinDetails } from '../../components/joinDetails';
import { StockRow } from '../../components/StockRow';
import { useFormatStanding } from '../../components/useFormatStanding';
import { useOpenStock } from '../../components/useOpenStock';

interface MoverRowProps {
  mover: Mover;
  /** Adds the parts and the rank. Undefined until the screener of the same date has loaded. */
  row: ScreenerRow | undefined;
}

export function MoverRow({ mover, row }: MoverRowProps): ReactElement {
  const formatStanding = useFormatStanding();
  const openStock = useOpenStock();
  const { total, delta } = mover;
  return (
    <StockRow
      stock={row ?? { ...mover, parts: null }}
      subtitle={joinDetails(row && formatStanding(row), `${total - delta} → ${total}`)}
      onPress={openStock}
    />
  );
}
