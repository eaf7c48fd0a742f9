import { getSignChange } from '@yukgak/domain/signChange';
import type { EstimateComparison } from '../facts/estimates';
import type { Observation, Text, Wording } from './finding';
import {
  formatMagnitude,
  formatMoney,
  getQuarterName,
  getTradingCurrency,
  PROFIT_NAMES,
  SIGN_CHANGE_NAMES,
} from './phrases';

/**
 * True when `value` is the plain growth from one profit to another. Otherwise a loss or the floor
 * under the metric's base is involved, and a percentage would mislead.
 */
function isPlainGrowth(value: number, base: number, result: number): boolean {
  return base > 0 && result >= 0 && Math.abs(result / base - 1 - value) < 1e-6;
}

export function describeProfitRevision(
  { value, facts }: Observation,
  comparison: EstimateComparison | undefined,
  weekCount: number,
): Wording {
  const { measure = 'operatingProfit', earlier = NaN, later = NaN } = comparison ?? {};
  const name = PROFIT_NAMES[measure];
  const verb =
    value > 0
      ? { en: 'raised', ko: '올랐어요', noun: '상향' }
      : { en: 'cut', ko: '내렸어요', noun: '하향' };
  if (isPlainGrowth(value, earlier, later)) {
    const rate = formatMagnitude(value);
    return {
      sentence: {
        en: `Analysts ${verb.en} their ${name.en} estimate by ${rate} in ${weekCount} weeks.`,
        ko: `${name.ko} 추정치가 ${weekCount}주 동안 ${rate} ${verb.ko}.`,
      },
      short: {
        en: `Estimates ${verb.en} ${rate} in ${weekCount} weeks`,
        ko: `${name.ko} 추정치 ${weekCount}주간 ${rate} ${verb.noun}`,
      },
    };
  }
  const from = formatMoney(earlier, getTradingCurrency(facts));
  const to = formatMoney(later, getTradingCurrency(facts));
  const signChange = getSignChange(earlier, later);
  const change = signChange && SIGN_CHANGE_NAMES[signChange];
  return {
    sentence: {
      en: `Analysts ${verb.en} their ${name.en} estimate from ${from.en} to ${to.en} in ${weekCount} weeks${change ? ` (${change.en})` : ''}.`,
      ko: `${name.ko} 추정치가 ${weekCount}주 동안 ${from.ko}에서 ${to.ko}까지 ${verb.ko}${change ? `(${change.ko})` : ''}.`,
    },
    short: {
      en: change ? `Profit estimate: ${change.en}` : `Estimates ${verb.en} to ${to.en}`,
      ko: change ? `${name.ko} 추정치 ${change.ko}` : `${name.ko} 추정치 ${to.ko}까지 ${verb.noun}`,
    },
  };
}

export function describeTargetRevision({ value }: Observation): Wording {
  const rate = formatMagnitude(value);
  const isRaised = value > 0;
  return {
    sentence: {
      en: `The analysts' mean target price ${isRaised ? 'rose' : 'fell'} ${rate} in 4 weeks.`,
      ko: `증권사 평균 목표가가 4주 동안 ${rate} ${isRaised ? '올랐어요' : '내렸어요'}.`,
    },
    short: {
      en: `Target price ${isRaised ? 'up' : 'down'} ${rate} in 4 weeks`,
      ko: `목표가 4주간 ${rate} ${isRaised ? '상향' : '하향'}`,
    },
  };
}

export function describeTargetDistance({ value }: Observation): Wording {
  const rate = formatMagnitude(value);
  return {
    sentence: {
      en: `The analysts' mean target price is ${rate} above the close.`,
      ko: `증권사 평균 목표가가 종가보다 ${rate} 높아요.`,
    },
    short: { en: `Analyst target ${rate} above price`, ko: `목표가가 종가보다 ${rate} 높음` },
  };
}

function describeLossSurprise(quarter: Text, gap: Text, isBeat: boolean): Wording {
  return {
    sentence: {
      en: `${quarter.en} results were a loss, ${gap.en} ${isBeat ? 'better' : 'worse'} than analysts expected.`,
      ko: `${quarter.ko}에 적자를 ${isBeat ? '냈지만' : '내며'} 예상치를 ${gap.ko} ${isBeat ? '웃돌았어요' : '밑돌았어요'}.`,
    },
    short: {
      en: `Loss ${gap.en} ${isBeat ? 'better' : 'worse'} than expected`,
      ko: `적자, 예상치 ${gap.ko} ${isBeat ? '상회' : '하회'}`,
    },
  };
}

export function describeSurprise({ value, facts }: Observation): Wording {
  const { actual = NaN, estimate = NaN, periodEnd } = facts.statements.announcement ?? {};
  const quarter = getQuarterName(facts, periodEnd);
  const rate = formatMagnitude(value);
  const gap = isPlainGrowth(value, estimate, actual)
    ? { en: rate, ko: rate }
    : formatMoney(Math.abs(actual - estimate), getTradingCurrency(facts));
  if (actual < 0) return describeLossSurprise(quarter, gap, value > 0);

  // A financial company's announcement may be of either measure.
  const name = facts.security.isFinancial
    ? { en: 'profit', ko: '이익' }
    : PROFIT_NAMES.operatingProfit;
  const verb =
    value > 0
      ? { en: 'beat', ko: '웃돌았어요', noun: '상회' }
      : { en: 'missed', ko: '밑돌았어요', noun: '하회' };
  return {
    sentence: {
      en: `${quarter.en} ${name.en} ${verb.en} estimates by ${gap.en}.`,
      ko: `${quarter.ko} ${name.ko}이 예상치를 ${gap.ko} ${verb.ko}.`,
    },
    short: {
      en: `Profit ${verb.en} estimates by ${gap.en}`,
      ko: `${quarter.ko} ${name.ko} 예상치 ${gap.ko} ${verb.noun}`,
    },
  };
}
