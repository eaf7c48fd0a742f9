import type { ScreenerRow } from '@yukgak/domain/documents/screener';
import type { IndustryId } from '@yukgak/domain/markets';
import { DEFAULT_CONDITIONS } from '@yukgak/domain/screening/criteria';
import { filterByConditions, sortRows } from '@yukgak/domain/screening/screenRows';
import type { ScoredRow } from '@yukgak/domain/screening/screenRows';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeText } from '../../components/ChangeText';
import { NotPublishedState } from '../../components/NotPublishedState';
import { QueryView } from '../../components/QueryView';
import { StockListSkeleton } from '../../components/StockListSkeleton';
import { useFormat } from '../../components/useFormat';
import { useScreener } from '../../store/screeners';
import { SummaryRow } from './SummaryRow';

const LEADER_COUNT = 4;

/** The highest-ranked stock of each industry, best first. */
function findLeaders(rows: ScreenerRow[]): [IndustryId, ScoredRow][] {
  const leaders = new Map<IndustryId, ScoredRow>();
  for (const row of sortRows(filterByConditions(rows, DEFAULT_CONDITIONS), 'total')) {
    if (row.industryId !== null && !leaders.has(row.industryId)) leaders.set(row.industryId, row);
  }
  return [...leaders].slice(0, LEADER_COUNT);
}

/** Mounted only while its sheet is open, so the Market tab itself does not load the screener. */
export function IndustryLeaders({
  onPress,
}: {
  onPress: (industryId: IndustryId) => void;
}): ReactElement {
  const { t } = useTranslation(['market', 'stock']);
  const { getIndustryName, getName } = useFormat();
  const query = useScreener('KR');

  function renderLeader([industryId, row]: [IndustryId, ScoredRow]): ReactElement {
    const title = getIndustryName(industryId);
    const subtitle = t('industrySearch.leader', { name: getName(row) });
    return (
      <SummaryRow
        key={industryId}
        title={title}
        subtitle={subtitle}
        figure={row.total}
        change={<ChangeText value={row.delta} />}
        accessibilityLabel={[title, subtitle, t('stock:scoreValue', { total: row.total })].join(
          ', ',
        )}
        onPress={() => onPress(industryId)}
      />
    );
  }

  return (
    <QueryView query={query} skeleton={<StockListSkeleton rowCount={LEADER_COUNT} />}>
      {(screener) =>
        screener ? (
          findLeaders(screener.rows).map(renderLeader)
        ) : (
          <NotPublishedState onRetry={query.refetch} />
        )
      }
    </QueryView>
  );
}
