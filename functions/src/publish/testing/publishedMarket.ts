import type { Firestore } from 'firebase-admin/firestore';
import { readKoreanMarket } from '../../sources/csv/readKoreanMarket';
import { createKoreanCsvFiles, getTestCode } from '../../sources/csv/testing/createCsvFiles';
import { writeCsvDirectory } from '../../sources/csv/testing/writeCsvDirectory';
import type { MarketHistory, SecurityHistory } from '../../sources/marketHistory';

export const SMALL_POOL = { minimumPoolSize: 10 };
export const FIRST_CODE = getTestCode(0);

/** A new market on each call, so a test may change it. */
export function createTestMarket(stockCount = 20): MarketHistory {
  return readKoreanMarket(writeCsvDirectory(createKoreanCsvFiles(stockCount)));
}

/** The test market, after `change` is applied to the stock `FIRST_CODE`. */
export function createChangedMarket(change: (stock: SecurityHistory) => void): MarketHistory {
  const market = createTestMarket();
  market.securities.slice(0, 1).forEach(change);
  return market;
}

export async function readDocument<TDocument>(
  firestore: Firestore,
  path: string,
): Promise<TDocument> {
  const snapshot = await firestore.doc(path).get();
  if (!snapshot.exists) throw new Error(`Expected a document at ${path}.`);
  return snapshot.data() as TDocument;
}

export async function readCollection<TDocument>(
  firestore: Firestore,
  collectionName: string,
): Promise<TDocument[]> {
  const snapshot = await firestore.collection(collectionName).get();
  return snapshot.docs.map((document) => document.data() as TDocument);
}

/** Every top-level document, by path. */
export async function readDatabase(firestore: Firestore): Promise<Record<string, object>> {
  const collections = await firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return Object.fromEntries(
    snapshots.flatMap(({ docs }) => docs.map((document) => [document.ref.path, document.data()])),
  );
}
