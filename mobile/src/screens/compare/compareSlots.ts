import type { StockDocument } from '@yukgak/domain/documents/stocks';

import type { QueryState } from '../../store/queryState';
import { useStock } from '../../store/stocks';
import type { TextColor } from '../../theme/colors';

export const MAXIMUM_STOCK_COUNT = 3;

export interface CompareSlot {
  code: string;
  color: TextColor;
  query: QueryState<StockDocument | null>;
}

export interface ComparedStock {
  stock: StockDocument;
  color: TextColor;
}

function useSlot(code: string | undefined, color: TextColor): CompareSlot[] {
  const query = useStock(code ?? '', { skip: code === undefined });
  return code === undefined ? [] : [{ code, color, query }];
}

/** One slot for each of the first three distinct codes. */
export function useCompareSlots(codes: readonly string[]): CompareSlot[] {
  const [firstCode, secondCode, thirdCode] = new Set(codes);
  return [
    ...useSlot(firstCode, 'score'),
    ...useSlot(secondCode, 'accent'),
    ...useSlot(thirdCode, 'text'),
  ];
}
