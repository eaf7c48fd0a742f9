import { promisify } from 'node:util';
import { constants, gunzip, gzip } from 'node:zlib';
import { addSchemaVersion } from '@yukgak/domain/documents/stored';
import { range } from 'es-toolkit';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';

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
/** After compression. The JSON of a larger value would not fit in a function's memory. */
export const MAXIMUM_VALUE_BYTES = 20 * CHUNK_BYTES;

const compress = promisify(gzip);
const decompress = promisify(gunzip);

/** Holds the first chunk itself, so that a small value costs one read. */
interface HeadDocument {
  bytes: Buffer;
  otherChunkIds: string[];
}

function listOtherChunks(head: DocumentSnapshot | undefined): DocumentReference[] {
  if (!head?.exists) return [];
  const chunkIds: string[] = head.get('otherChunkIds');
  return chunkIds.map((chunkId) => head.ref.collection('chunks').doc(chunkId));
}

async function readChunks(transaction: Transaction, head: DocumentReference): Promise<Buffer[]> {
  const headSnapshot = await transaction.get(head);
  if (!headSnapshot.exists) return [];
  const references = listOtherChunks(headSnapshot);
  const otherSnapshots = references.length > 0 ? await transaction.getAll(...references) : [];
  return [headSnapshot, ...otherSnapshots].map((snapshot) => snapshot.get('bytes'));
}

/** The chunks get new ids, so readers see none of them until the head names them. */
async function addChunks(head: DocumentReference, bytes: Buffer): Promise<HeadDocument> {
  const references = await Promise.all(
    range(CHUNK_BYTES, bytes.length, CHUNK_BYTES).map((offset) =>
      head
        .collection('chunks')
        .add(addSchemaVersion({ bytes: bytes.subarray(offset, offset + CHUNK_BYTES) })),
    ),
  );
  return { bytes: bytes.subarray(0, CHUNK_BYTES), otherChunkIds: references.map(({ id }) => id) };
}

function replaceHead(head: DocumentReference, document: HeadDocument | null): Promise<void> {
  return head.firestore.runTransaction(async (transaction) => {
    const [storedHead] = await transaction.getAll(head, { fieldMask: ['otherChunkIds'] });
    for (const reference of listOtherChunks(storedHead)) transaction.delete(reference);
    if (document) transaction.set(head, addSchemaVersion(document));
    else transaction.delete(head);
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
      const head = collection.doc(id);
      await replaceHead(head, await addChunks(head, bytes));
    },
    delete: (id) => replaceHead(collection.doc(id), null),
    async listIds() {
      const snapshot = await collection.select().get();
      return snapshot.docs.map(({ id }) => id);
    },
  };
}
