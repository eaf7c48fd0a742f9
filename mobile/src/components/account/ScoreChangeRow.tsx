import type { Mover } from '@yukgak/domain/documents/home';
import type { PartContribution } from '@yukgak/domain/documents/scores';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StockRow } from '../StockRow';
import { useOpenStock } from '../useOpenStock';

interface ScoreChangeRowProps {
  stock: Mover;
  mainContribution: Pick<PartContribution, 'part' | 'cause'> | undefined;
  hasDivider?: boolean;
}

/** A day's change with the part that moved most and its cause. */
export const ScoreChangeRow = memo(function ScoreChangeRow({
  stock,
  mainContribution,
  hasDivider,
}: ScoreChangeRowProps): ReactElement {
  const { t } = useTranslation('stock');
  const openStock = useOpenStock();
  const { code, name, nameKo } = stock;
  return (
    <StockRow
      stock={stock}
      subtitle={
        mainContribution &&
        `${t(`parts.${mainContribution.part}`)} · ${t(`causes.${mainContribution.cause}`)}`
      }
      hasDivider={hasDivider}
      // The row's score is a past day's, so it must not serve as the preview of today's.
      onPress={() => openStock({ code, name, nameKo })}
    />
  );
});
