import { AVERAGE_SESSION_COUNT } from '../metricFormulas';
import type { Observation, Text, Wording } from './finding';
import { formatMagnitude, formatMultiple, formatRate } from './phrases';

export function describeLowMultiple(
  { value, isRankedInGroup }: Observation,
  name: Text,
  fractionDigits: number,
): Wording {
  const multiple = formatMultiple(value, fractionDigits);
  const peers = isRankedInGroup()
    ? { en: 'its industry', shortEn: 'its industry', ko: '같은 업종에서', shortKo: '업종 내' }
    : {
        en: 'the ranked stocks',
        shortEn: 'the market',
        ko: '선정 종목 중에서',
        shortKo: '시장 내',
      };
  return {
    sentence: {
      en: `The ${name.en} of ${multiple} is low ${isRankedInGroup() ? 'for' : 'among'} ${peers.en}.`,
      ko: `${name.ko}이 ${multiple}배로 ${peers.ko} 낮은 편이에요.`,
    },
    short: {
      en: name.en.includes(' ')
        ? `Low ${name.en} of ${multiple}`
        : `${name.en} ${multiple}, low for ${peers.shortEn}`,
      ko: `${name.ko} ${multiple}배, ${peers.shortKo} 낮음`,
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
