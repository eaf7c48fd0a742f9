import { DEFAULT_CONDITIONS, type Conditions, type Criteria, type SortId } from './criteria';
import { FULL_SCORE_RANGE } from './scoreRange';

export const PRESET_IDS = [
  'estimatesRaised',
  'growthWithLowDebt',
  'earningsSurprise',
  'lowValuation',
  'estimatesCut',
] as const;
export type PresetId = (typeof PRESET_IDS)[number];

/** Each preset states facts about a stock; none is a strategy or a recommendation. */
const PRESETS: Record<PresetId, Partial<Conditions> & { sortId?: SortId }> = {
  estimatesRaised: { revisionDirection: 'up' },
  growthWithLowDebt: { revenueGrowthAbove: 0.2, debtRatioBelow: 1, sortId: 'revenueGrowth' },
  earningsSurprise: { partMinimums: { surprise: 80, qAccel: 60 } },
  lowValuation: { partMinimums: { valueGap: 80, soundness: 60 } },
  estimatesCut: { revisionDirection: 'down' },
};

/** A preset replaces the range and the conditions, and keeps the stocks being searched. */
export function createPresetCriteria(
  presetId: PresetId,
  { market, isRankedOnly }: Conditions,
): Criteria {
  const { sortId = 'total', ...conditions } = PRESETS[presetId];
  return {
    range: FULL_SCORE_RANGE,
    conditions: { ...DEFAULT_CONDITIONS, market, isRankedOnly, ...conditions },
    sortId,
  };
}
