import type { DocumentQuery, QueryOrder } from '@yukgak/mobile/src/services/database';
import { isEqual, uniqBy } from 'es-toolkit';

interface IndexField {
  fieldPath: string;
  order: string;
}

export interface IndexDefinitions {
  indexes: { collectionGroup: string; queryScope: string; fields: IndexField[] }[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: { order: string; queryScope: string }[];
  }[];
}

export interface ScopedQuery extends DocumentQuery {
  isCollectionGroup?: boolean;
}

const AUTOMATIC_INDEXES = [
  { order: 'ASCENDING', queryScope: 'COLLECTION' },
  { order: 'DESCENDING', queryScope: 'COLLECTION' },
];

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
 * Single-field indexes serve a query that has only equality fields, or only one sort field. Any other
 * needs a composite index of its equality fields, in any order, followed by its sort fields. The
 * emulator enforces neither.
 */
export function isQueryIndexed(query: ScopedQuery, definitions: IndexDefinitions): boolean {
  const collectionId = query.collection.split('/').at(-1);
  const scope = query.isCollectionGroup ? 'COLLECTION_GROUP' : 'COLLECTION';
  const equalityPaths = (query.filters ?? [])
    .filter(({ operator }) => operator === '==' || operator === 'in')
    .map(({ field }) => field);
  const sortFields = listSortFields(query);
  const overrides = definitions.fieldOverrides.filter(
    ({ collectionGroup }) => collectionGroup === collectionId,
  );

  function hasSingleFieldIndex({ fieldPath, order }: IndexField): boolean {
    const override =
      overrides.find((entry) => entry.fieldPath === fieldPath) ??
      overrides.find((entry) => entry.fieldPath === '*');
    return (override?.indexes ?? AUTOMATIC_INDEXES).some(
      (index) => index.order === order && index.queryScope === scope,
    );
  }

  if (sortFields.length === 0) {
    return equalityPaths.every((fieldPath) =>
      hasSingleFieldIndex({ fieldPath, order: 'ASCENDING' }),
    );
  }
  if (equalityPaths.length === 0 && sortFields.length === 1) {
    return sortFields.every(hasSingleFieldIndex);
  }
  return definitions.indexes.some(({ collectionGroup, queryScope, fields }) => {
    const leadingPaths = fields.slice(0, equalityPaths.length).map(({ fieldPath }) => fieldPath);
    return (
      collectionGroup === collectionId &&
      queryScope === scope &&
      isEqual(new Set(leadingPaths), new Set(equalityPaths)) &&
      isEqual(fields.slice(equalityPaths.length), sortFields)
    );
  });
}
