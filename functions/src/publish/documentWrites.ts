import { addSchemaVersion } from '@yukgak/domain/documents/stored';
import { chunk } from 'es-toolkit';
import type { Firestore, Query } from 'firebase-admin/firestore';
import PQueue from 'p-queue';
import { PublishError } from './publishError';

/** A document that is known to fit Firestore's limits. */
export interface DocumentWrite {
  path: string;
  data: object;
  byteCount: number;
}

const MAXIMUM_DOCUMENT_BYTES = 2 ** 20;
const MAXIMUM_ID_BYTES = 1500;
/** Firestore's fixed charges for a document and its name. */
const DOCUMENT_OVERHEAD_BYTES = 49;

/** A commit may hold 10 MiB; smaller ones keep memory flat and let several run at once. */
const BATCH_BYTES = 250_000;
const DELETE_BATCH_SIZE = 500;
const CONCURRENT_BATCH_COUNT = 4;

/** Follows https://firebase.google.com/docs/firestore/storage-size. */
function computeStorageSize(value: unknown): number {
  if (typeof value === 'number') return 8;
  if (typeof value === 'string') return Buffer.byteLength(value) + 1;
  if (typeof value !== 'object' || value === null) return 1;
  if (Array.isArray(value)) return value.reduce((sum, item) => sum + computeStorageSize(item), 0);
  return Object.entries(value).reduce(
    (sum, [fieldName, field]) => sum + fieldName.length + 1 + computeStorageSize(field),
    0,
  );
}

export function assertValidDocumentId(collectionName: string, id: string): void {
  if (id === '' || id.includes('/') || Buffer.byteLength(id) > MAXIMUM_ID_BYTES) {
    throw new PublishError(
      `${JSON.stringify(id)} is not a valid document id in ${collectionName}.`,
    );
  }
}

/** Adds `schemaVersion`. Throws a `PublishError` when Firestore would reject the document. */
export function createWrite(collectionName: string, id: string, document: object): DocumentWrite {
  assertValidDocumentId(collectionName, id);
  const path = `${collectionName}/${id}`;
  const data = addSchemaVersion(document);
  const byteCount = DOCUMENT_OVERHEAD_BYTES + computeStorageSize(path) + computeStorageSize(data);
  if (byteCount > MAXIMUM_DOCUMENT_BYTES) {
    throw new PublishError(
      `${path} would be ${byteCount} bytes; Firestore's limit for a document is ${MAXIMUM_DOCUMENT_BYTES}.`,
    );
  }
  return { path, data, byteCount };
}

function splitIntoBatches(writes: DocumentWrite[]): DocumentWrite[][] {
  const batches: DocumentWrite[][] = [];
  let batchByteCount = Infinity;
  for (const write of writes) {
    if (batchByteCount >= BATCH_BYTES) {
      batches.push([]);
      batchByteCount = 0;
    }
    batches.at(-1)?.push(write);
    batchByteCount += write.byteCount;
  }
  return batches;
}

/** Not atomic. After a failure no batch is still in flight, so a retry cannot be overtaken. */
export async function writeDocuments(firestore: Firestore, writes: DocumentWrite[]): Promise<void> {
  const queue = new PQueue({ concurrency: CONCURRENT_BATCH_COUNT });
  try {
    await queue.addAll(
      splitIntoBatches(writes).map((batchWrites) => () => {
        const batch = firestore.batch();
        for (const { path, data } of batchWrites) batch.set(firestore.doc(path), data);
        return batch.commit();
      }),
    );
  } finally {
    queue.clear();
    await queue.onIdle();
  }
}

/** The paths that match `query` and that `writes` would not replace. */
export async function findStalePaths(query: Query, writes: DocumentWrite[]): Promise<string[]> {
  const writtenPaths = new Set(writes.map(({ path }) => path));
  const snapshot = await query.select().get();
  return snapshot.docs.map(({ ref }) => ref.path).filter((path) => !writtenPaths.has(path));
}

export async function deleteDocuments(firestore: Firestore, paths: string[]): Promise<void> {
  for (const batchPaths of chunk(paths, DELETE_BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const path of batchPaths) batch.delete(firestore.doc(path));
    await batch.commit();
  }
}
