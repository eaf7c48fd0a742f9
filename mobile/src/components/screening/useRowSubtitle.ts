import { formatPercent } from '@yukgak/domain/format';
import type { Criteria } from '@yukgak/domain/screening/criteria';
import type { ScoredRow } from '@yukgak/domain/screening/screenRows';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../joinDetails';
import { useFormat } from '../useFormat';
import { useFormatStanding } from '../useFormatStanding';

type FigureId = 'revenueGrowth' | 'debtRatio' | 'marketCap' | 'industry';

/** A row shows the figure that it is sorted by, or else one that it is filtered by. */
function getFigureId({ sortId, conditions }: Criteria): FigureId {
  if (sortId === 'revenueGrowth' || sortId === 'debtRatio' || sortId === 'marketCap') return sortId;
  if (conditions.revenueGrowthAbove !== null) return 'revenueGrowth';
  if (conditions.debtRatioBelow !== null) return 'debtRatio';
  return conditions.industryId === null ? 'industry' : 'marketCap';
}

/** Returns a function that stays the same while only the range changes. */
export function useRowSubtitle(criteria: Criteria): (row: ScoredRow) => string {
  const { t } = useTranslation('discover');
  const { formatAmount, getIndustryName } = useFormat();
  const formatStanding = useFormatStanding();
  const figureId = getFigureId(criteria);

  return useCallback(
    (row) => {
      function formatFigure(): string | null {
        if (figureId === 'industry') return row.industryId && getIndustryName(row.industryId);
        const value = row[figureId];
        if (value === null) return null;
        return t(`figures.${figureId}`, {
          value:
            figureId === 'marketCap'
              ? formatAmount(value, row.market === 'US' ? 'USD' : 'KRW')
              : formatPercent(value, { isSigned: figureId === 'revenueGrowth' }),
        });
      }
      const listing = row.market === 'US' ? row.code : row.market;
      return joinDetails(formatStanding(row), listing, formatFigure());
    },
    [figureId, formatAmount, formatStanding, getIndustryName, t],
  );
}
