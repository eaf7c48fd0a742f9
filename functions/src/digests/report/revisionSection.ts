import type { Revision } from '@yukgak/domain/documents/scores';
import { formatAmount, formatPercent } from '@yukgak/domain/format';
import type { Language } from '@yukgak/domain/markets';
import { getSignChange } from '@yukgak/domain/signChange';
import { sort } from 'd3-array';
import { SIGN_CHANGE_NAMES } from '../../scoring/explanations/phrases';
import { formatSection, markDirection } from './markdown';
import type { ReportInput } from './reportInput';
import { REPORT_TEXT } from './reportText';
import { formatStockList } from './stockLines';

const LISTED_REVISION_COUNT = 30;

function describeRevision(
  { fiscalYearEnd, est4wAgo, estNow, pctChange }: Revision,
  language: Language,
): string {
  const signChange = getSignChange(est4wAgo, estNow);
  const change = signChange
    ? SIGN_CHANGE_NAMES[signChange][language]
    : markDirection(formatPercent(pctChange / 100, { isSigned: true }));
  const amounts = [est4wAgo, estNow].map((amount) => formatAmount(amount, 'KRW', language));
  return `${REPORT_TEXT[language].fiscalYear(fiscalYearEnd.slice(0, 4))} ${amounts.join(' → ')} (${change})`;
}

export function writeRevisionSection({ week, watched, language }: ReportInput): string {
  const text = REPORT_TEXT[language];
  const counts = week.korea?.revisionCounts;
  if (!counts) return '';
  const covered = watched.filter(({ revision }) => revision !== null);
  const revised = sort(
    covered.filter(({ revision }) => revision?.direction !== 'flat'),
    ({ revision }) => -Math.abs(revision?.pctChange ?? 0),
  );
  return formatSection(`## ${text.revisionsHeading}`, [
    text.revisionCounts(counts),
    covered.length > 0 && revised.length === 0 ? text.noWatchedRevision : '',
    formatStockList(revised, { limit: LISTED_REVISION_COUNT, language }, ({ revision }) =>
      revision ? describeRevision(revision, language) : '',
    ),
  ]);
}
