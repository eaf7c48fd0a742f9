import type { StockDocument } from '@yukgak/domain/documents/stocks';
import { memo } from 'react';
import type { ReactElement } from 'react';

import { Disclaimer } from '../../components/Disclaimer';
import { BreakdownSection } from './BreakdownSection';
import { ChangeSection } from './ChangeSection';
import { FilingsSection } from './FilingsSection';
import { FlowSection } from './FlowSection';
import { HistorySection } from './HistorySection';
import { KeyFiguresSection } from './KeyFiguresSection';
import { NewsSection } from './NewsSection';
import { PeersSection } from './PeersSection';
import { QuartersSection } from './QuartersSection';

/** Everything under the score card. Each section that needs a request sends its own and fails alone. */
export const DetailSections = memo(function DetailSections({
  stock,
}: {
  stock: StockDocument;
}): ReactElement {
  const { code, score, change, industryId } = stock;
  return (
    <>
      {score && change && <ChangeSection change={change} total={score.total} />}
      {score && <BreakdownSection stock={stock} score={score} />}
      {score && <HistorySection stock={stock} score={score} />}
      <KeyFiguresSection stock={stock} />
      <QuartersSection stock={stock} />
      {industryId && <PeersSection stock={stock} />}
      {stock.market !== 'US' && <FlowSection code={code} />}
      <FilingsSection code={code} />
      <NewsSection code={code} />
      <Disclaimer isFull />
    </>
  );
});
