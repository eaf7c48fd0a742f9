import type { ScreenerRow } from '@yukgak/domain/documents/screener';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

type Standing = Pick<ScreenerRow, 'rank' | 'topPercent'>;

/**
 * Returns a stable function that gives "#12", or "Top 40%" for a scored stock without a rank.
 * Totals bunch near 50, so a list shows this beside each one.
 */
export function useFormatStanding(): (standing: Standing) => string | undefined {
  const { t } = useTranslation('stock');
  return useCallback(
    ({ rank, topPercent }) => {
      if (rank) return t('rank', { rank });
      return topPercent ? t('topPercent', { percent: topPercent }) : undefined;
    },
    [t],
  );
}
