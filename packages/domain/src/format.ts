import { getWeekday, type IsoDate } from './dates';
import type { Language, Region } from './markets';

// Hermes ignores `notation` and `signDisplay` on iOS, so nothing here uses Intl.

interface NumberOptions {
  fractionDigits?: number;
  /** Prefixes a positive value with a plus sign. */
  isSigned?: boolean;
}

function getSign(value: number, formattedMagnitude: string, isSigned: boolean): string {
  const isZeroAfterRounding = !/[1-9]/.test(formattedMagnitude);
  if (isZeroAfterRounding) return '';
  if (value < 0) return '-';
  return isSigned ? '+' : '';
}

/** `1234.5` → `1,235`. */
export function formatNumber(
  value: number,
  { fractionDigits = 0, isSigned = false }: NumberOptions = {},
): string {
  const magnitude = Math.abs(value)
    .toFixed(fractionDigits)
    .replace(/^\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
  return getSign(value, magnitude, isSigned) + magnitude;
}

/** `0.936` → `93.6%`. */
export function formatPercent(ratio: number, options: NumberOptions = {}): string {
  return `${formatNumber(ratio * 100, { fractionDigits: 1, ...options })}%`;
}

/** `₩38,250`, `38,250원` or `$342.96`. */
export function formatPrice(price: number, region: Region, language: Language): string {
  if (region === 'US') return `$${formatNumber(price, { fractionDigits: 2 })}`;
  return language === 'ko' ? `${formatNumber(price)}원` : `₩${formatNumber(price)}`;
}

const AMOUNT_UNITS: Record<Language, { size: number; suffix: string }[]> = {
  en: [
    { size: 1e12, suffix: 'T' },
    { size: 1e9, suffix: 'B' },
    { size: 1e6, suffix: 'M' },
    { size: 1e3, suffix: 'K' },
  ],
  ko: [
    { size: 1e12, suffix: '조' },
    { size: 1e8, suffix: '억' },
    { size: 1e4, suffix: '만' },
  ],
};

/** At least three significant digits, without trailing zeros in the fraction. */
function formatCompactMagnitude(magnitude: number, language: Language): string {
  const roundedMagnitude = Number(magnitude.toPrecision(3));
  const { size, suffix } = AMOUNT_UNITS[language].find((unit) => roundedMagnitude >= unit.size) ?? {
    size: 1,
    suffix: '',
  };
  const integerDigitCount = Math.floor(roundedMagnitude / size).toString().length;
  const digits = formatNumber(magnitude / size, {
    fractionDigits: Math.max(0, 3 - integerDigitCount),
  });
  return digits.replace(/\.0+$|(\.\d*[1-9])0+$/, '$1') + suffix;
}

/** A money amount in whole currency units: `₩14.8B`, `148억`, `$1.2T` or `1.2조 달러`. */
export function formatAmount(
  amount: number,
  currency: string,
  language: Language,
  { isSigned = false }: Pick<NumberOptions, 'isSigned'> = {},
): string {
  const magnitude = formatCompactMagnitude(Math.abs(amount), language);
  const sign = getSign(amount, magnitude, isSigned);
  if (currency === 'KRW') return language === 'ko' ? sign + magnitude : `${sign}₩${magnitude}`;
  if (currency === 'USD')
    return language === 'ko' ? `${sign}${magnitude} 달러` : `${sign}$${magnitude}`;
  return `${sign}${magnitude} ${currency}`;
}

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const WEEKDAY_NAMES: Record<Language, string[]> = {
  en: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
  ko: '일요일 월요일 화요일 수요일 목요일 금요일 토요일'.split(' '),
};

/** `numeric`: 11/30. `short`: Nov 30. `weekday`: Mon, Nov 30. `long`: Nov 30, 2026. */
export type DateStyle = 'numeric' | 'short' | 'weekday' | 'long';

export function formatDate(date: IsoDate, language: Language, style: DateStyle = 'short'): string {
  const year = date.slice(0, 4);
  const month = Number(date.slice(5, 7));
  const day = Number(date.slice(8, 10));
  const weekday = WEEKDAY_NAMES[language][getWeekday(date)];
  const isKorean = language === 'ko';
  const monthAndDay = isKorean ? `${month}월 ${day}일` : `${MONTH_NAMES[month - 1]} ${day}`;
  switch (style) {
    case 'numeric':
      return `${month}/${day}`;
    case 'short':
      return monthAndDay;
    case 'weekday':
      return isKorean ? `${monthAndDay} ${weekday}` : `${weekday}, ${monthAndDay}`;
    case 'long':
      return isKorean ? `${year}년 ${monthAndDay}` : `${monthAndDay}, ${year}`;
  }
}
