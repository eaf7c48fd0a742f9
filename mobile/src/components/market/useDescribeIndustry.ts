import type { Industry } from '@yukgak/domain/documents/market';
import { formatNumber } from '@yukgak/domain/format';
import { useTranslation } from 'react-i18next';

import { useDescribeChange } from '../useDescribeChange';
import { useFormat } from '../useFormat';

export function formatAverageScore(averageScore: number | null): string {
  return averageScore === null ? '–' : formatNumber(averageScore, { fractionDigits: 1 });
}

/** Returns a function that words an industry: "Energy, average score 49.9, up 2.3 in 4 weeks". */
export function useDescribeIndustry(): (industry: Industry) => string {
  const { t } = useTranslation(['market', 'common']);
  const { getIndustryName } = useFormat();

  const describeChange = useDescribeChange();

  return ({ id, avgScore, change4w }) =>
    [
      getIndustryName(id),
      avgScore === null
        ? t('common:noData')
        : t('industries.averageScore', { score: formatAverageScore(avgScore) }),
      change4w !== null && t('industries.fourWeekChange', { change: describeChange(change4w, 1) }),
    ]
      .filter(Boolean)
      .join(', ');
}
