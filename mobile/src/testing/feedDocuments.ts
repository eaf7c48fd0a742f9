import { FILING_TYPES } from '@yukgak/domain/documents/feeds';
import type { Filing } from '@yukgak/domain/documents/feeds';

import { SCORE_DATE } from './documents';

/** Filing documents by path, titled "Filing 001", "Filing 002" and so on in the order given. */
export function buildFilingDocuments(overridesList: Partial<Filing>[]): Record<string, Filing> {
  const filings = overridesList.map((overrides, index): Filing => {
    const { code = '000001' } = overrides;
    const receiptNo = String(index + 1).padStart(3, '0');
    return {
      receiptNo,
      code,
      region: 'KR',
      corpName: `Company ${code}`,
      corpNameKo: `회사 ${code}`,
      title: `Filing ${receiptNo}`,
      type: FILING_TYPES.other,
      date: SCORE_DATE,
      url: `https://filings.example/${receiptNo}`,
      isInPool: true,
      isAmendment: false,
      ...overrides,
    };
  });
  return Object.fromEntries(filings.map((filing) => [`filings/${filing.receiptNo}`, filing]));
}
