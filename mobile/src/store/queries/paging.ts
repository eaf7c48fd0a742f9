import type { Database, DocumentQuery, FieldValue } from '../../services/database';

/** The most values that Firestore accepts in one `in` filter. */
const MAXIMUM_IN_VALUE_COUNT = 30;

/** The `orderBy` values of a document, as strings. */
export type PageCursor = readonly string[];

export interface Page<TDocument> {
  documents: TDocument[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
}

/** Splits `values` into groups that each fit one `in` filter. */
export function splitInValues<TValue extends FieldValue>(values: readonly TValue[]): TValue[][] {
  return Array.from({ length: Math.ceil(values.length / MAXIMUM_IN_VALUE_COUNT) }, (_, index) =>
    values.slice(index * MAXIMUM_IN_VALUE_COUNT, (index + 1) * MAXIMUM_IN_VALUE_COUNT),
  );
}

function compareDescending(first: PageCursor, second: PageCursor): number {
  const index = first.findIndex((value, valueIndex) => value !== second[valueIndex]);
  if (index === -1) return 0;
  return (first[index] ?? '') > (second[index] ?? '') ? -1 : 1;
}

/**
 * Runs `queries`, which share one descending order and one cursor, and merges them into one page.
 * A query that reached its limit may hold more documents just after its last one, so the page ends
 * at the earliest such position and the next page resumes there.
 */
export async function queryMergedPage<TDocument>(
  database: Pick<Database, 'queryDocuments'>,
  queries: readonly DocumentQuery[],
  getCursor: (document: TDocument) => PageCursor,
): Promise<Page<TDocument>> {
  const results = await Promise.all(
    queries.map((query) => database.queryDocuments<TDocument>(query)),
  );
  const [nextCursor = null] = results
    .filter((documents, index) => documents.length === queries[index]?.limit)
    .flatMap((documents) => documents.slice(-1).map(getCursor))
    .sort(compareDescending);
  const documents = results
    .flat()
    .filter(
      (document) => nextCursor === null || compareDescending(getCursor(document), nextCursor) <= 0,
    )
    .sort((first, second) => compareDescending(getCursor(first), getCursor(second)));
  return { documents, nextCursor };
}
