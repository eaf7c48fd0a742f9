import type { IsoDate } from '@yukgak/domain/dates';
import { formatAmount, formatPercent } from '@yukgak/domain/format';
import type { SignChange } from '@yukgak/domain/signChange';
import type { ProfitMeasure } from '../facts/statements';
import type { StockFacts } from '../facts/stockFacts';
import type { Text } from './finding';

/** Every Korean name ends in a consonant, so it takes the particles 이 and 은. */
export const PROFIT_NAMES: Record<ProfitMeasure, Text> = {
  operatingProfit: { en: 'operating profit', ko: '영업이익' },
  preTaxIncome: { en: 'pre-tax profit', ko: '세전이익' },
  netIncome: { en: 'net income', ko: '순이익' },
};

export const SIGN_CHANGE_NAMES: Record<SignChange, Text> = {
  turnedProfitable: { en: 'turned profitable', ko: '흑자전환' },
  turnedLoss: { en: 'turned to a loss', ko: '적자전환' },
  lossNarrowed: { en: 'loss narrowed', ko: '적자축소' },
  lossWidened: { en: 'loss widened', ko: '적자확대' },
};

/** A signed percentage, with one decimal only below 10%. */
export function formatRate(ratio: number): string {
  return formatPercent(ratio, { fractionDigits: Math.abs(ratio) < 0.0995 ? 1 : 0 });
}

/** For sentences whose verb carries the direction. */
export function formatMagnitude(ratio: number): string {
  return formatRate(Math.abs(ratio));
}

export function formatMoney(amount: number, currency: string): Text {
  return { en: formatAmount(amount, currency, 'en'), ko: formatAmount(amount, currency, 'ko') };
}

export function getTradingCurrency({ security }: StockFacts): string {
  return security.market === 'US' ? 'USD' : 'KRW';
}

/** US companies number quarters by their own fiscal years, so theirs go unnumbered. */
export function getQuarterName({ security }: StockFacts, periodEnd: IsoDate | undefined): Text {
  const quarter = Number(periodEnd?.slice(5, 7)) / 3;
  if (security.market === 'US' || !Number.isInteger(quarter))
    return { en: 'Quarterly', ko: '분기' };
  return { en: `Q${quarter}`, ko: `${quarter}분기` };
}

export function getNewestQuarterName(facts: StockFacts): Text {
  return getQuarterName(facts, facts.statements.quarters[0]?.periodEnd);
}
