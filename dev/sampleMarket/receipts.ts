import { countDaysBetween, type IsoDate } from '@yukgak/domain/dates';
import type { Company } from './company';

/** A company files at most one document of each kind a day, which makes its receipt numbers unique. */
const FILING_KINDS = ['periodicReport', 'amendment', 'earnings', 'event', 'routine'] as const;
export type FilingKind = (typeof FILING_KINDS)[number];

/** A 14-digit DART receipt number, or an SEC accession number. */
export function createReceipt(
  { index, security }: Company,
  date: IsoDate,
  kind: FilingKind,
): { receiptNo: string; url: string } {
  const kindIndex = FILING_KINDS.indexOf(kind);
  const receiptNo =
    security.market === 'US'
      ? formatAccessionNumber(index, date, kindIndex)
      : `${date.replaceAll('-', '')}${kindIndex}${String(index).padStart(5, '0')}`;
  return { receiptNo, url: `https://filings.example.com/${receiptNo}` };
}

function formatAccessionNumber(companyIndex: number, date: IsoDate, kindIndex: number): string {
  const filerId = String(9_000_000 + companyIndex).padStart(10, '0');
  const sequence = countDaysBetween(`${date.slice(0, 4)}-01-01`, date) * 10 + kindIndex;
  return `${filerId}-${date.slice(2, 4)}-${String(sequence).padStart(6, '0')}`;
}
