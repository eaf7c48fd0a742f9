import type { Filing } from '@yukgak/domain/documents/feeds';

import { createTestServices } from '../../testing/createTestServices';
import { buildFilingDocuments } from '../../testing/feedDocuments';
import { buildFilingPageQueries, getFilingCursor } from './filings';
import { queryMergedPage, splitInValues } from './paging';
import type { Page, PageCursor } from './paging';

const CODES = Array.from({ length: 70 }, (_, index) => `C${index}`);

async function readAllPages(documents: Record<string, Filing>): Promise<Filing[]> {
  const { database } = createTestServices({ documents });
  const criteria = {
    scope: { kind: 'stocks', codes: CODES },
    type: null,
    startDate: null,
  } as const;
  const filings: Filing[] = [];
  let cursor: PageCursor | null = null;
  do {
    const page: Page<Filing> = await queryMergedPage(
      database,
      buildFilingPageQueries(criteria, cursor),
      getFilingCursor,
    );
    filings.push(...page.documents);
    cursor = page.nextCursor;
  } while (cursor);
  return filings;
}

test('splits values into groups of at most 30', () => {
  expect(splitInValues(CODES).map((group) => group.length)).toEqual([30, 30, 10]);
});

test.each([
  ['spread over every group', (index: number) => (index * 37) % 70],
  ['mostly in one group', (index: number) => (index % 25 === 0 ? 69 : 0)],
  ['in one group after another', (index: number) => Math.floor(index / 60) * 23],
])(
  'pages yield every filing once and newest first when they are %s',
  async (_name, getCodeIndex) => {
    const documents = buildFilingDocuments(
      Array.from({ length: 240 }, (_, index) => ({
        code: CODES[getCodeIndex(index)],
        date: `2026-11-${10 + (index % 7)}`,
      })),
    );
    const getSortKey = (filing: Filing) => getFilingCursor(filing).join();

    const filings = await readAllPages(documents);

    expect(filings.map(getSortKey)).toEqual(
      Object.values(documents).map(getSortKey).sort().reverse(),
    );
  },
);
