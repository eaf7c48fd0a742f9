import { addDays } from '@yukgak/domain/dates';
import type { Firestore } from 'firebase-admin/firestore';
import type { Security, SecurityHistory } from '../../sources/marketHistory';
import type { MarketSource } from '../../sources/marketSource';
import { deriveStatements } from '../../sources/openDart/deriveStatements';
import { createInputStore } from './inputStore';
import { normalizeSeries } from './normalizeSeries';
import { loadStockFacts, STOCK_INPUT_NAMES, type StockFacts } from './stockFacts';

const POPULARITY_LOOKBACK_DAY_COUNT = 10;

function buildSecurityHistory(security: Security, facts: StockFacts): SecurityHistory {
  const { incomeStatements, balanceSheets } =
    security.market === 'US' ? facts : deriveStatements(facts.reports);
  return {
    security,
    incomeStatements,
    balanceSheets,
    prices: facts.prices,
    perShareFigures: facts.perShareFigures,
    estimates: normalizeSeries(facts.estimates),
    targetPrices: normalizeSeries(facts.targetPrices),
    announcements: facts.announcements,
  };
}

/** The live sources as the pipeline stored them. Nothing stored after a range's end is read. */
export function createStoredSource(firestore: Firestore): MarketSource {
  return {
    listTradingDates: (region) => createInputStore(firestore, region).listDates('prices'),

    async loadMarketHistory(region, range) {
      const inputs = createInputStore(firestore, region);
      const [securities, indicators, universes, getFacts] = await Promise.all([
        inputs.readLatest('securities', range.endDate),
        inputs.readLatest('indicators', range.endDate),
        inputs.readRange('usUniverse', {
          ...range,
          startDate: addDays(range.startDate, -POPULARITY_LOOKBACK_DAY_COUNT),
        }),
        loadStockFacts(inputs, STOCK_INPUT_NAMES, range),
      ]);
      return {
        region,
        securities: (securities?.value ?? []).map((security) =>
          buildSecurityHistory(security, getFacts(security.code)),
        ),
        indicators: indicators?.value ?? null,
        popularity: universes.flatMap(({ date, value: { popularCodes } }) =>
          popularCodes ? { date, codes: popularCodes } : [],
        ),
      };
    },
  };
}
