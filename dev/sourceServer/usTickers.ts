import type { SecurityHistory } from '@yukgak/functions/sources/marketHistory';
import type { UsExchange } from '@yukgak/functions/sources/providers';
import type { ServedMarket } from './servedMarket';

export interface UsTicker {
  code: string;
  portalCode: string;
  exchange: UsExchange;
  cik: number;
  kind: 'primaryClass' | 'secondClass' | 'adr' | 'etf';
  /** For a ticker that is not in the market history, the stock whose figures it repeats. */
  stock: SecurityHistory;
}

function createTicker(stock: SecurityHistory, index: number): UsTicker {
  const { code } = stock.security;
  const [root, shareClass = ''] = code.split('.');
  const exchange = index % 2 === 0 && shareClass === '' ? 'NASDAQ' : 'NYSE';
  const portalCode = exchange === 'NASDAQ' ? `${code}.O` : `${root}${shareClass.toLowerCase()}`;
  return { code, portalCode, exchange, cik: 9_000_000 + index, kind: 'primaryClass', stock };
}

/** The market's stocks, and one of each kind of ticker that the real lists mix in with them. */
export function listUsTickers(market: ServedMarket): UsTicker[] {
  const tickers = market.histories.US.securities.map(createTicker);
  const [first] = tickers;
  if (first === undefined) return [];
  return [
    ...tickers,
    { ...first, code: 'ZZCLS', portalCode: 'ZZCLS.O', kind: 'secondClass' },
    { ...first, code: 'ZZADR', portalCode: 'ZZADR.O', kind: 'adr', cik: 8_000_001 },
    { ...first, code: 'ZZETF', portalCode: 'ZZETF.O', kind: 'etf', cik: 8_000_002 },
  ];
}
