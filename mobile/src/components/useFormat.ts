import type { IsoDate } from '@yukgak/domain/dates';
import { formatAmount, formatDate, formatPrice } from '@yukgak/domain/format';
import type { DateStyle } from '@yukgak/domain/format';
import { INDUSTRY_NAMES } from '@yukgak/domain/markets';
import type { IndustryId, Language, Region } from '@yukgak/domain/markets';

import { useLanguage } from '../i18n/i18n';

export interface Formatter {
  language: Language;
  /** Picks between a stored English field and its Korean counterpart. */
  localize: (english: string, korean: string) => string;
  getName: (named: { name: string; nameKo: string }) => string;
  getIndustryName: (industryId: IndustryId) => string;
  formatDate: (date: IsoDate, style?: DateStyle) => string;
  formatPrice: (price: number, region: Region) => string;
  formatAmount: (amount: number, currency: string, options?: { isSigned?: boolean }) => string;
}

function createFormatter(language: Language): Formatter {
  const localize: Formatter['localize'] = (english, korean) =>
    language === 'ko' ? korean : english;
  return {
    language,
    localize,
    getName: ({ name, nameKo }) => localize(name, nameKo),
    getIndustryName: (industryId) => INDUSTRY_NAMES[industryId][language],
    formatDate: (date, style) => formatDate(date, language, style),
    formatPrice: (price, region) => formatPrice(price, region, language),
    formatAmount: (amount, currency, options) => formatAmount(amount, currency, language, options),
  };
}

const FORMATTERS = { en: createFormatter('en'), ko: createFormatter('ko') };

/** The domain formatters, bound to the app's language. */
export function useFormat(): Formatter {
  return FORMATTERS[useLanguage()];
}
