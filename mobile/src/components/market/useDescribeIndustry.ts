import type { Industry } from '@yukgak/domain/documents/market';
import { formatNumber } from '@yukgak/domain/format';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../useFormat';

export function formatAverageScore(averageScore: number | null): string {
  return averageScore === null ? '–' : formatNumber(averageScore, { fractionDigits: 1 });
}

/** Returns a function that words an industry: "Energy, average score 49.9, up 2.3 in 4 weeks". */
export function useDescribeIndustry(): (industry: Industry) => string {
  const { t } = useTranslation(['market', 'common']);
  const { getIndustryName } = useFormat();

  function describeChange(change: number): string {
    if (change === 0) return t('common:change.flat');
    const value = formatNumber(Math.abs(change), { fractionDigits: 1 });
    return t(change > 0 ? 'common:change.up' : 'common:change.down', { value });
  }

  return ({ id, avgScore, change4w }) =>
    [
      getIndustryName(id),
      avgScore === null
        ? t('common:noData')
        : t('industries.averageScore', { score: formatAverageScore(avgScore) }),
      change4w !== null && t('industries.fourWeekChange', { change: describeChange(change4w) }),
    ]
      .filter(Boolean)
      .join(', ');
}
