import type { KeyFigures, StockDocument } from '@yukgak/domain/documents/stocks';
import { formatNumber, formatPercent } from '@yukgak/domain/format';
import { getRegion } from '@yukgak/domain/markets';
import type { MetricId } from '@yukgak/domain/metrics';
import { useTranslation } from 'react-i18next';

import { useFormat } from './useFormat';

export const MISSING_VALUE = '–';

export const KEY_FIGURE_IDS = [
  'marketCap',
  'targetPrice',
  'earningsYield',
  'forwardEarningsYield',
  'bookYield',
  'returnOnEquity',
  'debtRatio',
  'revenueGrowth',
] as const satisfies (keyof KeyFigures)[];

interface FigureFormatter {
  formatMetric: (metricId: MetricId, value: number) => string;
  formatKeyFigure: (
    figureId: keyof KeyFigures,
    stock: Pick<StockDocument, 'market' | 'keyFigures'>,
  ) => string;
}

/** Yields are ranked, but investors read their inverses, so they are shown as PER and PBR. */
export function useFigureFormat(): FigureFormatter {
  const { t } = useTranslation('stockDetail');
  const { formatAmount, formatPrice } = useFormat();

  function formatMultiple(
    yieldValue: number,
    fractionDigits: number,
    negativeLabel: string,
  ): string {
    if (yieldValue === 0) return MISSING_VALUE;
    if (yieldValue < 0) return negativeLabel;
    const multiple = 1 / yieldValue;
    const value = formatNumber(multiple, { fractionDigits: multiple < 100 ? fractionDigits : 0 });
    return t('figures.multiple', { value });
  }

  function formatMetric(metricId: MetricId, value: number): string {
    switch (metricId) {
      case 'forwardEarningsYield':
      case 'trailingEarningsYield':
        return formatMultiple(value, 1, t('figures.loss'));
      case 'bookYield':
        return formatMultiple(value, 2, t('figures.negativeEquity'));
      case 'profitAcceleration':
      case 'revenueAcceleration':
        return `${formatPercent(value, { isSigned: true })}p`;
      case 'standardizedSurprise':
        return `${formatNumber(value, { fractionDigits: 1, isSigned: true })}σ`;
      case 'priceToAverage':
        return formatPercent(value - 1, { isSigned: true });
      case 'profitableQuarterRatio':
      case 'currentRatio':
        return formatPercent(value, { fractionDigits: 0 });
      case 'equityRatio':
      case 'profitability':
      case 'volatility':
        return formatPercent(value);
      case 'profitRevision4w':
      case 'profitRevision12w':
      case 'targetRevision4w':
      case 'revenueGrowth':
      case 'profitSurprise':
      case 'targetUpside':
        return formatPercent(value, { isSigned: true });
    }
  }

  const formatKeyFigure: FigureFormatter['formatKeyFigure'] = (
    figureId,
    { market, keyFigures },
  ) => {
    const value = keyFigures[figureId];
    if (value === null) return MISSING_VALUE;
    switch (figureId) {
      case 'marketCap':
        return formatAmount(value, market === 'US' ? 'USD' : 'KRW');
      case 'targetPrice':
        return formatPrice(value, getRegion(market));
      case 'earningsYield':
        return formatMetric('trailingEarningsYield', value);
      case 'forwardEarningsYield':
      case 'bookYield':
      case 'revenueGrowth':
        return formatMetric(figureId, value);
      case 'returnOnEquity':
      case 'debtRatio':
        return formatPercent(value);
    }
  };

  return { formatMetric, formatKeyFigure };
}
