import { DatabaseError, SERVER_TIMESTAMP } from '../services/database';
import type {
  Database,
  DatabaseErrorCode,
  DocumentQuery,
  FieldValue,
  QueryFilter,
  QueryOrder,
  WritableFields,
} from '../services/database';
import type { Services } from '../services/services';

interface DatabaseRequest {
  method: keyof Database;
  /** The document's path, or the collection's for a query. */
  path: string;
  query?: DocumentQuery;
}

export interface FakeDatabase extends Database {
  /** By path. Changing it changes what later requests return. */
  documents: Map<string, object>;
  requests: DatabaseRequest[];
  /** Rejects requests whose path starts with `pathPrefix` until the returned function is called. */
  failRequests(pathPrefix?: string, code?: DatabaseErrorCode): () => void;
  /** Leaves matching requests pending until the returned function is called. */
  holdRequests(pathPrefix?: string): () => void;
}

type DocumentEntry = [path: string, document: object];

function getFieldValue([path, document]: DocumentEntry, field: string): FieldValue | undefined {
  return field === '__name__'
    ? path.split('/').pop()
    : (document as Record<string, FieldValue>)[field];
}

function compareValues(left: FieldValue = null, right: FieldValue = null): number {
  if (left === right) return 0;
  return left === null || (right !== null && left < right) ? -1 : 1;
}

function matchesFilter(entry: DocumentEntry, filter: QueryFilter): boolean {
  const value = getFieldValue(entry, filter.field);
  if (value === undefined) return false;
  if (filter.operator === 'in') return filter.value.includes(value);
  // As in Firestore, a range matches only values of its own type: `listRank <= 5` excludes null.
  if (typeof value !== typeof filter.value) return false;
  const order = compareValues(value, filter.value);
  return { '==': order === 0, '<': order < 0, '<=': order <= 0, '>': order > 0, '>=': order >= 0 }[
    filter.operator
  ];
}

function compareToCursor(
  entry: DocumentEntry,
  cursor: readonly (FieldValue | undefined)[],
  orderBy: readonly QueryOrder[],
): number {
  const orders = orderBy.map(
    ({ field, direction }, index) =>
      compareValues(getFieldValue(entry, field), cursor[index]) * (direction === 'asc' ? 1 : -1),
  );
  return orders.find((order) => order !== 0) ?? 0;
}

function evaluateQuery(
  entries: DocumentEntry[],
  { collection, filters = [], orderBy = [], limit, startAfter }: DocumentQuery,
): object[] {
  return entries
    .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === collection)
    .filter((entry) => filters.every((filter) => matchesFilter(entry, filter)))
    .filter((entry) => !startAfter || compareToCursor(entry, startAfter, orderBy) > 0)
    .sort((left, right) =>
      compareToCursor(
        left,
        orderBy.map(({ field }) => getFieldValue(right, field)),
        orderBy,
      ),
    )
    .slice(0, limit)
    .map(([, document]) => document);
}

export function createFakeDatabase(
  initialDocuments: Record<string, object>,
  { clock, connectivity }: Pick<Services, 'clock' | 'connectivity'>,
): FakeDatabase {
  const documents = new Map(Object.entries(initialDocuments));
  const requests: DatabaseRequest[] = [];
  const failures = new Map<string, DatabaseErrorCode>();
  const holds = new Map<string, Promise<void>>();

  async function receiveRequest(request: DatabaseRequest): Promise<void> {
    requests.push(request);
    if (!(await connectivity.getIsOnline()))
      throw new DatabaseError('unavailable', 'The device is offline');
    for (const [pathPrefix, hold] of holds) {
      if (request.path.startsWith(pathPrefix)) await hold;
    }
    for (const [pathPrefix, code] of failures) {
      if (request.path.startsWith(pathPrefix))
        throw new DatabaseError(code, `Injected failure for "${request.path}"`);
    }
  }

  function resolveFields(fields: WritableFields): object {
    return Object.fromEntries(
      Object.entries(fields).map(([name, value]) => [
        name,
        value === SERVER_TIMESTAMP ? clock.getTime() : value,
      ]),
    );
  }

  return {
    documents,
    requests,
    failRequests(pathPrefix = '', code = 'unavailable') {
      failures.set(pathPrefix, code);
      return () => void failures.delete(pathPrefix);
    },
    holdRequests(pathPrefix = '') {
      let releaseRequests: () => void;
      holds.set(pathPrefix, new Promise((resolve) => (releaseRequests = resolve)));
      return () => releaseRequests();
    },
    async getDocument<TDocument>(path: string) {
      await receiveRequest({ method: 'getDocument', path });
      return (documents.get(path) ?? null) as TDocument | null;
    },
    async queryDocuments<TDocument>(query: DocumentQuery) {
      await receiveRequest({ method: 'queryDocuments', path: query.collection, query });
      return evaluateQuery([...documents], query) as TDocument[];
    },
    async setDocument(path, fields) {
      await receiveRequest({ method: 'setDocument', path });
      documents.set(path, resolveFields(fields));
    },
    async updateDocument(path, fields) {
      await receiveRequest({ method: 'updateDocument', path });
      if (!documents.has(path)) throw new DatabaseError('notFound', `"${path}" does not exist`);
      documents.set(path, { ...documents.get(path), ...resolveFields(fields) });
    },
    async deleteDocument(path) {
      await receiveRequest({ method: 'deleteDocument', path });
      documents.delete(path);
    },
  };
}
