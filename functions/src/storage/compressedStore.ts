import { promisify } from 'node:util';
import { constants, gunzip, gzip } from 'node:zlib';
import { addSchemaVersion } from '@yukgak/domain/documents/stored';
import { range } from 'es-toolkit';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

/** JSON values of any shape, too large for one document. Only the server reads them. */
export interface CompressedStore<TValue> {
  /** Resolves to null when `id` is not stored. */
  read(id: string): Promise<TValue | null>;
  /** Atomic. Rejects, and keeps the stored value, when `value` exceeds `MAXIMUM_VALUE_BYTES`. */
  write(id: string, value: TValue): Promise<void>;
  delete(id: string): Promise<void>;
  /** In ascending order. Billed as one read per id. */
  listIds(): Promise<string[]>;
}

/** Below the 1 MiB limit of a document. */
const CHUNK_BYTES = 1_000_000;
/** After compression; below the 10 MiB limit of a commit. */
export const MAXIMUM_VALUE_BYTES = 9 * CHUNK_BYTES;

const compress = promisify(gzip);
const decompress = promisify(gunzip);

/** The first chunk is the document itself, so a small value costs one read. */
function getChunkReference(head: DocumentReference, chunkIndex: number): DocumentReference {
  return chunkIndex === 0 ? head : head.collection('chunks').doc(String(chunkIndex));
}

async function readChunks(transaction: Transaction, head: DocumentReference): Promise<Buffer[]> {
  const headSnapshot = await transaction.get(head);
  if (!headSnapshot.exists) return [];
  const references = range(1, headSnapshot.get('chunkCount')).map((chunkIndex) =>
    getChunkReference(head, chunkIndex),
  );
  const otherSnapshots = references.length > 0 ? await transaction.getAll(...references) : [];
  return [headSnapshot, ...otherSnapshots].map((snapshot) => snapshot.get('bytes'));
}

function replaceChunks(head: DocumentReference, bytes: Buffer): Promise<void> {
  const chunkCount = Math.ceil(bytes.length / CHUNK_BYTES);
  return head.firestore.runTransaction(async (transaction) => {
    const [storedHead] = await transaction.getAll(head, { fieldMask: ['chunkCount'] });
    for (const chunkIndex of range(chunkCount)) {
      const chunk = bytes.subarray(chunkIndex * CHUNK_BYTES, (chunkIndex + 1) * CHUNK_BYTES);
      transaction.set(
        getChunkReference(head, chunkIndex),
        addSchemaVersion({ chunkCount, bytes: chunk }),
      );
    }
    for (const chunkIndex of range(chunkCount, storedHead?.get('chunkCount') ?? 0)) {
      transaction.delete(getChunkReference(head, chunkIndex));
    }
  });
}

export function createCompressedStore<TValue>(
  firestore: Firestore,
  collectionName: string,
): CompressedStore<TValue> {
  const collection = firestore.collection(collectionName);
  return {
    async read(id) {
      const chunks = await firestore.runTransaction(
        (transaction) => readChunks(transaction, collection.doc(id)),
        { readOnly: true },
      );
      if (chunks.length === 0) return null;
      return JSON.parse((await decompress(Buffer.concat(chunks))).toString());
    },
    async write(id, value) {
      const bytes = await compress(JSON.stringify(value), { level: constants.Z_BEST_SPEED });
      if (bytes.length > MAXIMUM_VALUE_BYTES) {
        throw new RangeError(
          `${collectionName}/${id} is ${bytes.length} bytes compressed; the limit is ${MAXIMUM_VALUE_BYTES}.`,
        );
      }
      await replaceChunks(collection.doc(id), bytes);
    },
    delete: (id) => replaceChunks(collection.doc(id), Buffer.alloc(0)),
    async listIds() {
      const snapshot = await collection.select().get();
      return snapshot.docs.map(({ id }) => id);
    },
  };
}
