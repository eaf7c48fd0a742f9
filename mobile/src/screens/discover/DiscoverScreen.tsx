import { DEFAULT_CONDITIONS, getFilterRegion } from '@yukgak/domain/screening/criteria';
import type { Criteria } from '@yukgak/domain/screening/criteria';
import { FULL_SCORE_RANGE } from '@yukgak/domain/screening/scoreRange';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Disclaimer } from '../../components/Disclaimer';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenResults } from '../../components/screening/ScreenResults';
import { useCriteria } from '../../components/screening/useCriteria';
import { TabHeader } from '../../components/TabHeader';
import { useScreener } from '../../store/screeners';
import { Screen } from '../../ui/Screen';
import { ConditionChips } from './ConditionChips';
import { ScreensButton } from './ScreensButton';
import { SortButton } from './SortButton';

const INITIAL_CRITERIA: Criteria = {
  range: { minimum: 60, maximum: 100 },
  conditions: DEFAULT_CONDITIONS,
  sortId: 'total',
};

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation('common');
  const [criteria, updateCriteria] = useCriteria(INITIAL_CRITERIA);
  const { market, isRankedOnly } = criteria.conditions;
  // Both regions load at once, so that no filter waits for the network.
  const queries = { KR: useScreener('KR'), US: useScreener('US') };
  const query = queries[getFilterRegion(market)];

  function resetCriteria(): void {
    updateCriteria({
      range: FULL_SCORE_RANGE,
      conditions: { ...DEFAULT_CONDITIONS, market, isRankedOnly },
    });
  }

  return (
    <Screen>
      <TabHeader title={t('tabs.Discover')} />
      <OfflineBanner query={query} date={query.currentData?.date} />
      <ScreenResults
        query={query}
        criteria={criteria}
        onRangeChange={(range) => updateCriteria({ range })}
        onReset={resetCriteria}
        controls={
          <ConditionChips
            criteria={criteria}
            rowsByRegion={{ KR: queries.KR.currentData?.rows, US: queries.US.currentData?.rows }}
            onChange={(changes) =>
              updateCriteria({ conditions: { ...criteria.conditions, ...changes } })
            }
          />
        }
        actions={
          <>
            <ScreensButton criteria={criteria} onApply={updateCriteria} />
            <SortButton
              sortId={criteria.sortId}
              onChange={(sortId) => updateCriteria({ sortId })}
            />
          </>
        }
      />
      <Disclaimer />
    </Screen>
  );
}
