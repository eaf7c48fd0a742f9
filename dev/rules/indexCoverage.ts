import type { DocumentQuery, QueryOrder } from '@yukgak/mobile/src/services/database';
import { isEqual, uniqBy } from 'es-toolkit';

interface IndexField {
  fieldPath: string;
  order: string;
}

export interface IndexDefinitions {
  indexes: { collectionGroup: string; fields: IndexField[] }[];
  fieldOverrides: { collectionGroup: string; fieldPath: string }[];
}

/** The ordered fields, then any range field without an order. Every index ends in `__name__`. */
function listSortFields({ filters = [], orderBy = [] }: DocumentQuery): IndexField[] {
  const rangeOrders = filters
    .filter(({ operator }) => operator !== '==' && operator !== 'in')
    .map(({ field }): QueryOrder => ({ field, direction: 'asc' }));
  return uniqBy([...orderBy, ...rangeOrders], ({ field }) => field)
    .filter(({ field }) => field !== '__name__')
    .map(({ field, direction }) => ({
      fieldPath: field,
      order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING',
    }));
}

/**
 * A query on one field needs that field's automatic index. Any other needs a composite index of its
 * equality fields, in any order, followed by its sort fields. The emulator enforces neither.
 */
export function isQueryIndexed(
  query: DocumentQuery,
  { indexes, fieldOverrides }: IndexDefinitions,
): boolean {
  const collectionId = query.collection.split('/').at(-1);
  const equalityPaths = (query.filters ?? [])
    .filter(({ operator }) => operator === '==' || operator === 'in')
    .map(({ field }) => field);
  const sortFields = listSortFields(query);
  const fieldPaths = [...equalityPaths, ...sortFields.map(({ fieldPath }) => fieldPath)];

  if (fieldPaths.length <= 1) {
    return !fieldOverrides.some(
      ({ collectionGroup, fieldPath }) =>
        collectionGroup === collectionId && [...fieldPaths, '*'].includes(fieldPath),
    );
  }
  return indexes.some(({ collectionGroup, fields }) => {
    const leadingPaths = fields.slice(0, equalityPaths.length).map(({ fieldPath }) => fieldPath);
    return (
      collectionGroup === collectionId &&
      isEqual(new Set(leadingPaths), new Set(equalityPaths)) &&
      isEqual(fields.slice(equalityPaths.length), sortFields)
    );
  });
}
