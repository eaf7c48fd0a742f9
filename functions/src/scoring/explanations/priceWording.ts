import { formatNumber } from '@yukgak/domain/format';
import { upperFirst } from 'es-toolkit';
import { AVERAGE_SESSION_COUNT } from '../metricFormulas';
import type { Observation, Wording } from './finding';
import { formatMagnitude, formatRate } from './phrases';

const MULTIPLES = {
  per: { en: 'PER', ko: 'PER', fractionDigits: 1 },
  forwardPer: { en: 'forward PER', ko: '선행 PER', fractionDigits: 1 },
  pbr: { en: 'PBR', ko: 'PBR', fractionDigits: 2 },
};

const PEERS = {
  industry: {
    en: 'for its industry',
    ko: '같은 업종에서',
    shortEn: 'for industry',
    shortKo: '업종 내',
  },
  pool: {
    en: 'among the ranked stocks',
    ko: '선정 종목 중에서',
    shortEn: 'for market',
    shortKo: '시장 내',
  },
};

/** `value` is a yield, the inverse of the multiple. */
export function describeLowMultiple(
  { value, isRankedInGroup }: Observation,
  kind: keyof typeof MULTIPLES,
): Wording {
  const { en, ko, fractionDigits } = MULTIPLES[kind];
  const multiple = formatNumber(1 / value, { fractionDigits });
  const peers = isRankedInGroup() ? PEERS.industry : PEERS.pool;
  return {
    sentence: {
      en: `The ${en} of ${multiple} is low ${peers.en}.`,
      ko: `${ko}이 ${multiple}배로 ${peers.ko} 낮은 편이에요.`,
    },
    short: {
      en: `${upperFirst(en)} ${multiple}, low ${peers.shortEn}`,
      ko: `${ko} ${multiple}배, ${peers.shortKo} 낮음`,
    },
  };
}

export function describePriceBelowAverage({ value, facts }: Observation): Wording {
  const rate = formatMagnitude(value - 1);
  const dayCount = Math.min(AVERAGE_SESSION_COUNT, facts.priceWindow.lastIndex + 1);
  return {
    sentence: {
      en: `The price is ${rate} below its ${dayCount}-day average.`,
      ko: `주가가 ${dayCount}일 평균보다 ${rate} 낮아요.`,
    },
    short: {
      en: `${rate} below its ${dayCount}-day average`,
      ko: `${dayCount}일 평균보다 ${rate} 낮은 주가`,
    },
  };
}

export function describeVolatility({ value }: Observation, level: 'low' | 'high'): Wording {
  const rate = formatRate(value);
  const isLow = level === 'low';
  return {
    sentence: {
      en: `Daily price volatility is ${level}, at ${rate}.`,
      ko: `주가의 하루 변동성이 ${rate}로 ${isLow ? '낮아요' : '높아요'}.`,
    },
    short: {
      en: `${isLow ? 'Low' : 'High'} daily volatility of ${rate}`,
      ko: `하루 변동성 ${rate}로 ${isLow ? '낮은' : '높은'} 편`,
    },
  };
}
