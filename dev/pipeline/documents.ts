import { REGIONS } from '@yukgak/domain/markets';
import type { CollectionReference, DocumentData, Firestore } from 'firebase-admin/firestore';

/** By path. */
export type Documents = Record<string, DocumentData>;

async function readCollections(collections: CollectionReference[]): Promise<Documents> {
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return Object.fromEntries(
    snapshots.flatMap(({ docs }) => docs.map((document) => [document.ref.path, document.data()])),
  );
}

export function readDocuments(firestore: Firestore, collectionPaths: string[]): Promise<Documents> {
  return readCollections(collectionPaths.map((path) => firestore.collection(path)));
}

/** The records that hold scores, without links: the adapters build their own from receipt numbers. */
export async function readScores(firestore: Firestore): Promise<Documents> {
  const records = await readDocuments(firestore, [
    'dailyScores',
    'scoreDeltas',
    'marketIndex',
    'industries',
  ]);
  return JSON.parse(JSON.stringify(records, (key, value) => (key === 'url' ? undefined : value)));
}

/** What the app shows as current. */
export function readAppSnapshot(firestore: Firestore): Promise<Documents> {
  return readDocuments(firestore, ['homeSnapshots', 'screeners', 'stocks', 'dailyScores']);
}

/** Every top-level collection, and the stored inputs. */
export async function exportDatabase(firestore: Firestore): Promise<Documents> {
  const parents = [firestore, ...REGIONS.map((region) => firestore.doc(`inputs/${region}`))];
  const collections = await Promise.all(parents.map((parent) => parent.listCollections()));
  return readCollections(collections.flat());
}

export async function importDatabase(firestore: Firestore, documents: Documents): Promise<void> {
  const batch = firestore.batch();
  for (const [path, data] of Object.entries(documents)) batch.set(firestore.doc(path), data);
  await batch.commit();
}
