import { formatPercent } from '@yukgak/domain/format';
import { INDUSTRY_IDS } from '@yukgak/domain/markets';
import type { Region } from '@yukgak/domain/markets';
import { CARD_COUNT, POOL_SIZE } from '@yukgak/domain/parts';
import { MARKET_FILTERS } from '@yukgak/domain/screening/criteria';
import type { Conditions } from '@yukgak/domain/screening/criteria';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../components/useFormat';

const GROWTH_THRESHOLDS = [0, 0.05, 0.1, 0.2, 0.3, 0.5, 1];
const DEBT_THRESHOLDS = [0.3, 0.5, 1, 1.5, 2];
const RANKED_COUNTS: Record<Region, number> = { KR: POOL_SIZE, US: CARD_COUNT };

type ConditionKey = Exclude<keyof Conditions, 'partMinimums'>;

export interface ConditionMenu {
  key: ConditionKey;
  title: string;
  /** Labels the chip of an unset condition, when `title` is too long for it. */
  shortTitle?: string;
  description?: string;
  /** False for a condition that always has a value, such as the market. */
  isRemovable: boolean;
  options: { value: Conditions[ConditionKey]; label: string; chipLabel?: string }[];
}

/** One menu per single-valued condition: those on a stock's figures, and those on its group. */
export function useConditionMenus(
  region: Region,
): Record<'figureMenus' | 'groupMenus', ConditionMenu[]> {
  const { t } = useTranslation('discover');
  const { getIndustryName } = useFormat();

  return useMemo(() => {
    function createThresholdMenu(
      key: 'revenueGrowthAbove' | 'debtRatioBelow',
      thresholds: number[],
    ): ConditionMenu {
      return {
        key,
        title: t(`${key}.title`),
        shortTitle: t(`${key}.shortTitle`),
        description: t(`${key}.description`),
        isRemovable: true,
        options: thresholds.map((value) => {
          const percent = formatPercent(value, { fractionDigits: 0 });
          return {
            value,
            label: t(`${key}.option`, { percent }),
            chipLabel: t(`${key}.chip`, { percent }),
          };
        }),
      };
    }

    const figureMenus: ConditionMenu[] = [
      createThresholdMenu('revenueGrowthAbove', GROWTH_THRESHOLDS),
      createThresholdMenu('debtRatioBelow', DEBT_THRESHOLDS),
      {
        key: 'revisionDirection',
        title: t('consensus.title'),
        shortTitle: t(`consensus.${region}.shortTitle`),
        description: t(`consensus.description.${region}`),
        isRemovable: true,
        options: (['up', 'down'] as const).map((value) => ({
          value,
          label: t(`consensus.${region}.${value}`),
        })),
      },
    ];
    const groupMenus: ConditionMenu[] = [
      {
        key: 'industryId',
        title: t('industry'),
        isRemovable: true,
        options: INDUSTRY_IDS.map((value) => ({ value, label: getIndustryName(value) })),
      },
      {
        key: 'market',
        title: t('market.title'),
        description: t('market.description'),
        isRemovable: false,
        options: MARKET_FILTERS.map((value) => ({ value, label: t(`market.${value}`) })),
      },
      {
        key: 'isRankedOnly',
        title: t('scope.title'),
        description: t('scope.description'),
        isRemovable: false,
        options: [
          { value: true, label: t('scope.ranked', { rankedCount: RANKED_COUNTS[region] }) },
          { value: false, label: t('scope.all') },
        ],
      },
    ];
    return { figureMenus, groupMenus };
  }, [getIndustryName, region, t]);
}
