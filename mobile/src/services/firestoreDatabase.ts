import { SCHEMA_VERSION } from '@yukgak/domain/documents/stored';
import { FirebaseError } from 'firebase/app';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import type {
  DocumentData,
  Firestore,
  Query,
  QueryDocumentSnapshot,
} from 'firebase/firestore/lite';
import pTimeout, { TimeoutError } from 'p-timeout';

import { DatabaseError, SERVER_TIMESTAMP } from './database';
import type { Database, DatabaseErrorCode, DocumentQuery, WritableFields } from './database';

const REQUEST_TIMEOUT_MS = 15_000;

function getErrorCode(error: unknown): DatabaseErrorCode {
  if (error instanceof TimeoutError) return 'timeout';
  if (error instanceof FirebaseError && error.code === 'permission-denied')
    return 'permissionDenied';
  if (error instanceof FirebaseError && error.code === 'not-found') return 'notFound';
  return 'unavailable';
}

async function sendRequest<TResult>(
  path: string,
  startRequest: () => Promise<TResult>,
): Promise<TResult> {
  try {
    return await pTimeout(startRequest(), { milliseconds: REQUEST_TIMEOUT_MS });
  } catch (error) {
    throw new DatabaseError(getErrorCode(error), `Request for "${path}" failed: ${String(error)}`);
  }
}

function mapValues(fields: object, mapValue: (value: unknown) => unknown): DocumentData {
  return Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, mapValue(value)]));
}

function encodeFields(fields: WritableFields): DocumentData {
  return mapValues(fields, (value) => (value === SERVER_TIMESTAMP ? serverTimestamp() : value));
}

function decodeDocument<TDocument>(snapshot: QueryDocumentSnapshot): TDocument {
  const fields = snapshot.data();
  if (fields.schemaVersion > SCHEMA_VERSION) {
    throw new DatabaseError(
      'unsupportedSchema',
      `"${snapshot.ref.path}" has schemaVersion ${fields.schemaVersion}; this build reads ${SCHEMA_VERSION}`,
    );
  }
  return mapValues(fields, (value) =>
    value instanceof Timestamp ? value.toMillis() : value,
  ) as TDocument;
}

function buildQuery(firestore: Firestore, description: DocumentQuery): Query {
  return query(
    collection(firestore, description.collection),
    ...(description.filters ?? []).map(({ field, operator, value }) =>
      where(field, operator, value),
    ),
    ...(description.orderBy ?? []).map(({ field, direction }) => orderBy(field, direction)),
    ...(description.startAfter ? [startAfter(...description.startAfter)] : []),
    ...(description.limit === undefined ? [] : [limit(description.limit)]),
  );
}

/** Uses the lite SDK, which rejects when offline; the full SDK resolves a query with no results. */
export function createFirestoreDatabase(firestore: Firestore): Database {
  return {
    async getDocument<TDocument>(path: string) {
      const snapshot = await sendRequest(path, () => getDoc(doc(firestore, path)));
      return snapshot.exists() ? decodeDocument<TDocument>(snapshot) : null;
    },
    async queryDocuments<TDocument>(description: DocumentQuery) {
      const { docs } = await sendRequest(description.collection, () =>
        getDocs(buildQuery(firestore, description)),
      );
      return docs.map((snapshot) => decodeDocument<TDocument>(snapshot));
    },
    setDocument: (path, fields) =>
      sendRequest(path, () => setDoc(doc(firestore, path), encodeFields(fields))),
    updateDocument: (path, fields) =>
      sendRequest(path, () => updateDoc(doc(firestore, path), encodeFields(fields))),
    deleteDocument: (path) => sendRequest(path, () => deleteDoc(doc(firestore, path))),
  };
}
