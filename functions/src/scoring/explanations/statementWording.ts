import type { SignChange } from '@yukgak/domain/signChange';
import { upperFirst } from 'es-toolkit';
import {
  getDebtRatio,
  getProfit,
  getRevenueGrowth,
  getTrailingNetIncome,
  sampleRecentQuarters,
  type ProfitMeasure,
} from '../facts/statements';
import type { StockFacts } from '../facts/stockFacts';
import type { Observation, Text, Wording } from './finding';
import {
  formatMagnitude,
  formatMoney,
  formatRate,
  getNewestQuarterName,
  PROFIT_NAMES,
  SIGN_CHANGE_NAMES,
} from './phrases';

const ENGLISH_LOSS_NAMES: Record<ProfitMeasure, string> = {
  operatingProfit: 'operating loss',
  preTaxIncome: 'pre-tax loss',
  netIncome: 'net loss',
};

/** From a growth of 1,000%, the percentage mostly reflects a small base, so amounts are shown. */
const SMALL_BASE_GROWTH = 10;

function formatReportedAmount(amount: number, { statements }: StockFacts): Text {
  return formatMoney(Math.abs(amount), statements.quarters[0]?.currency ?? '');
}

/** The newest quarter's profit and that of a year earlier, without their signs. */
function formatProfits(facts: StockFacts): { now: Text; before: Text } {
  return {
    now: formatReportedAmount(getProfit(facts.statements, 0), facts),
    before: formatReportedAmount(getProfit(facts.statements, 4), facts),
  };
}

function describeYearOnYear(
  facts: StockFacts,
  name: Text,
  shortName: string,
  growth: number,
): Wording {
  const quarter = getNewestQuarterName(facts);
  const rate = formatMagnitude(growth);
  const isUp = growth > 0;
  return {
    sentence: {
      en: `${quarter.en} ${name.en} ${isUp ? 'rose' : 'fell'} ${rate} on the year.`,
      ko: `${quarter.ko} ${name.ko}이 1년 전보다 ${rate} ${isUp ? '늘었어요' : '줄었어요'}.`,
    },
    short: {
      en: `${shortName} ${isUp ? 'up' : 'down'} ${rate} on the year`,
      ko: `${name.ko} 전년비 ${rate} ${isUp ? '증가' : '감소'}`,
    },
  };
}

export function describeRevenueGrowth({ value, facts }: Observation): Wording {
  return describeYearOnYear(facts, { en: 'revenue', ko: '매출' }, 'Revenue', value);
}

/** NaN unless both the newest quarter and that of a year earlier were profitable. */
export function getProfitGrowth({ statements }: StockFacts): number {
  const profit = getProfit(statements, 0);
  const earlierProfit = getProfit(statements, 4);
  return profit > 0 && earlierProfit > 0 ? profit / earlierProfit - 1 : NaN;
}

export function describeProfitGrowth({ facts }: Observation): Wording {
  const name = PROFIT_NAMES[facts.statements.profitMeasure];
  const growth = getProfitGrowth(facts);
  if (growth < SMALL_BASE_GROWTH) return describeYearOnYear(facts, name, 'Profit', growth);

  const quarter = getNewestQuarterName(facts);
  const { now, before } = formatProfits(facts);
  return {
    sentence: {
      en: `${quarter.en} ${name.en} rose to ${now.en} from ${before.en} a year ago.`,
      ko: `${quarter.ko} ${name.ko}이 1년 전 ${before.ko}에서 ${now.ko}까지 늘었어요.`,
    },
    short: {
      en: `Profit up from ${before.en} to ${now.en}`,
      ko: `${name.ko} ${now.ko}까지 증가`,
    },
  };
}

export function describeRevenueAcceleration({ facts }: Observation): Wording {
  const quarter = getNewestQuarterName(facts);
  const rate = formatRate(getRevenueGrowth(facts.statements, 0));
  const earlierGrowth = getRevenueGrowth(facts.statements, 1);
  const earlierRate = formatRate(earlierGrowth);
  const comparison =
    earlierGrowth < 0
      ? `after falling ${formatMagnitude(earlierGrowth)}`
      : `up from ${earlierRate}`;
  return {
    sentence: {
      en: `${quarter.en} revenue grew ${rate} on the year, ${comparison} the quarter before.`,
      ko: `${quarter.ko} 매출 증가율이 ${rate}로, 직전 분기(${earlierRate})보다 높아졌어요.`,
    },
    short: { en: `Revenue growth rose to ${rate}`, ko: `매출 증가율 ${rate}로 가속` },
  };
}

export function describeSignChange({ facts }: Observation, signChange: SignChange): Wording {
  const quarter = getNewestQuarterName(facts);
  const name = PROFIT_NAMES[facts.statements.profitMeasure];
  const lossName = ENGLISH_LOSS_NAMES[facts.statements.profitMeasure];
  const { now, before } = formatProfits(facts);
  const sentences: Record<SignChange, Text> = {
    turnedProfitable: {
      en: `${name.en} was ${now.en}, after a loss of ${before.en} a year ago`,
      ko: `1년 전 ${before.ko} 적자에서 ${now.ko} 흑자로 전환했어요`,
    },
    turnedLoss: {
      en: `${lossName} was ${now.en}, after a profit of ${before.en} a year ago`,
      ko: `1년 전 ${before.ko} 흑자에서 ${now.ko} 적자로 전환했어요`,
    },
    lossNarrowed: {
      en: `${lossName} narrowed to ${now.en} from ${before.en} a year ago`,
      ko: `${now.ko} 적자로, 1년 전(${before.ko})보다 적자가 축소됐어요`,
    },
    lossWidened: {
      en: `${lossName} widened to ${now.en} from ${before.en} a year ago`,
      ko: `${now.ko} 적자로, 1년 전(${before.ko})보다 적자가 확대됐어요`,
    },
  };
  const change = SIGN_CHANGE_NAMES[signChange];
  return {
    sentence: {
      en: `${quarter.en} ${sentences[signChange].en}.`,
      ko: `${quarter.ko} ${name.ko}이 ${sentences[signChange].ko}.`,
    },
    short: {
      en: `${upperFirst(change.en)} on the year`,
      ko: `${quarter.ko} ${name.ko} ${change.ko}`,
    },
  };
}

export function describeDebt({ facts }: Observation, level: 'low' | 'high'): Wording {
  const rate = formatRate(getDebtRatio(facts.statements));
  const isLow = level === 'low';
  return {
    sentence: {
      en: `The debt ratio is ${level}, at ${rate}.`,
      ko: `부채비율이 ${rate}로 ${isLow ? '낮아요' : '높아요'}.`,
    },
    short: {
      en: `${upperFirst(level)} debt ratio of ${rate}`,
      ko: `부채비율 ${rate}로 ${isLow ? '낮은' : '높은'} 편`,
    },
  };
}

export function describeProfitability({ value, facts }: Observation): Wording {
  const rate = formatRate(value);
  const base = facts.security.isFinancial
    ? { en: 'equity', ko: '자기자본', ratio: 'ROE' }
    : { en: 'assets', ko: '총자산', ratio: 'ROA' };
  return {
    sentence: {
      en: `Return on ${base.en} was ${rate} over the last four quarters.`,
      ko: `최근 4개 분기 ${base.ko}이익률(${base.ratio})이 ${rate}예요.`,
    },
    short: { en: `Return on ${base.en} of ${rate}`, ko: `${base.ratio} ${rate}, 높은 수익성` },
  };
}

export function describeTrailingLoss({ facts }: Observation): Wording {
  const loss = formatReportedAmount(getTrailingNetIncome(facts.statements), facts);
  return {
    sentence: {
      en: `The last four quarters add up to a net loss of ${loss.en}.`,
      ko: `최근 4개 분기를 합치면 ${loss.ko} 순손실이에요.`,
    },
    short: { en: `Net loss of ${loss.en} over a year`, ko: `최근 1년 순손실 ${loss.ko}` },
  };
}

export function describeSteadyProfit({ facts: { statements } }: Observation): Wording {
  const quarterCount = sampleRecentQuarters(statements, getProfit).length;
  const name = PROFIT_NAMES[statements.profitMeasure];
  return {
    sentence: {
      en: `${upperFirst(name.en)} was positive in each of the last ${quarterCount} quarters.`,
      ko: `최근 ${quarterCount}개 분기 내내 ${name.ko}이 흑자였어요.`,
    },
    short: {
      en: `Profitable ${quarterCount} quarters in a row`,
      ko: `${quarterCount}개 분기 연속 흑자`,
    },
  };
}
