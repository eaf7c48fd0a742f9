import { INDUSTRY_IDS } from '@yukgak/domain/markets';
import { POOL_SIZE } from '@yukgak/domain/parts';
import { DEFAULT_CONDITIONS } from '@yukgak/domain/screening/criteria';
import type { Conditions } from '@yukgak/domain/screening/criteria';
import { FULL_SCORE_RANGE } from '@yukgak/domain/screening/scoreRange';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../app/routes';
import { ChipRow } from '../../components/ChipRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenResults } from '../../components/screening/ScreenResults';
import { useCriteria } from '../../components/screening/useCriteria';
import { useFormat } from '../../components/useFormat';
import { useScreener } from '../../store/screeners';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';

export function IndustrySearchScreen({ route }: ScreenProps<'IndustrySearch'>): ReactElement {
  const { t } = useTranslation(['market', 'discover']);
  const { getIndustryName } = useFormat();
  const query = useScreener('KR');
  const [criteria, updateCriteria] = useCriteria({
    range: FULL_SCORE_RANGE,
    conditions: { ...DEFAULT_CONDITIONS, industryId: route.params?.industryId ?? null },
    sortId: 'total',
  });
  const { conditions } = criteria;

  function updateConditions(changes: Partial<Conditions>): void {
    updateCriteria({ conditions: { ...conditions, ...changes } });
  }

  return (
    <Screen>
      <ScreenHeader title={t('industrySearch.title')} />
      <OfflineBanner query={query} date={query.currentData?.date} />
      <ChipRow
        allLabel={t('industrySearch.allIndustries')}
        options={INDUSTRY_IDS.map((value) => ({ value, label: getIndustryName(value) }))}
        value={conditions.industryId}
        onChange={(industryId) => updateConditions({ industryId })}
      />
      <ScreenResults
        // A new industry starts at the top of the list.
        key={conditions.industryId}
        query={query}
        criteria={criteria}
        onRangeChange={(range) => updateCriteria({ range })}
        onReset={() =>
          updateCriteria({
            range: FULL_SCORE_RANGE,
            conditions: { ...conditions, isRankedOnly: false },
          })
        }
        actions={
          <SegmentedControl
            accessibilityLabel={t('discover:scope.title')}
            options={[
              { value: 'ranked', label: t('discover:scope.ranked', { rankedCount: POOL_SIZE }) },
              {
                value: 'all',
                label: t('industrySearch.all'),
                accessibilityLabel: t('discover:scope.all'),
              },
            ]}
            value={conditions.isRankedOnly ? 'ranked' : 'all'}
            onChange={(scope) => updateConditions({ isRankedOnly: scope === 'ranked' })}
          />
        }
      />
    </Screen>
  );
}
