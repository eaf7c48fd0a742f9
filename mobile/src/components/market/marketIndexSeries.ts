import type { MarketIndexId } from '@yukgak/domain/documents/market';

import type { TextColor } from '../../theme/colors';

export const MARKET_INDEX_IDS: MarketIndexId[] = ['overheat', 'sentiment'];

/** A level never takes the up and down colours. */
export const MARKET_INDEX_COLORS: Record<MarketIndexId, TextColor> = {
  overheat: 'secondary',
  sentiment: 'accent',
};
