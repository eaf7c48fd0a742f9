import type { Criteria } from '@yukgak/domain/screening/criteria';
import { widenRange } from '@yukgak/domain/screening/scoreRange';
import { useMemo, useState } from 'react';

import { useLimits } from '../../store/sessionHooks';

/**
 * Criteria as state, read through the tier's minimum range width. The stored range is left as it
 * is, so it widens when PRO expires and returns when PRO does.
 */
export function useCriteria(
  initialCriteria: Criteria,
): [Criteria, (changes: Partial<Criteria>) => void] {
  const { minimumRangeWidth } = useLimits();
  const [criteria, setCriteria] = useState(initialCriteria);
  const range = useMemo(
    () => widenRange(criteria.range, minimumRangeWidth),
    [criteria.range, minimumRangeWidth],
  );
  return [
    { ...criteria, range },
    (changes) => setCriteria((current) => ({ ...current, ...changes })),
  ];
}
