import { randomBytes } from 'node:crypto';
import { expect, it } from 'vitest';
import { createTestFirestore } from '../testing/createTestFirestore';
import { createCompressedStore, MAXIMUM_VALUE_BYTES } from './compressedStore';

/** Compresses to slightly more than `byteCount`. */
const createIncompressibleText = (byteCount: number) => randomBytes(byteCount).toString('base64');

function createStore() {
  const firestore = createTestFirestore();
  const countChunks = async () => (await firestore.collectionGroup('chunks').select().get()).size;
  return { store: createCompressedStore<unknown>(firestore, 'values'), countChunks };
}

it('reads an id that was never written as null', async () => {
  expect(await createStore().store.read('a')).toBeNull();
});

it('stores values that Firestore fields cannot hold', async () => {
  const { store } = createStore();
  await store.write('a', [[1, null], { '': '가' }]);
  expect(await store.read('a')).toEqual([[1, null], { '': '가' }]);
});

it('stores a value larger than one commit', async () => {
  const { store } = createStore();
  const text = createIncompressibleText(11_000_000);
  await store.write('a', text);
  expect((await store.read('a')) === text).toBe(true);
});

it('removes the chunks that a smaller value does not need', async () => {
  const { store, countChunks } = createStore();
  await store.write('a', createIncompressibleText(2_500_000));
  await store.write('a', 'small');
  expect(await countChunks()).toBe(0);
});

it('keeps the stored value when the new one is over the limit', async () => {
  const { store } = createStore();
  await store.write('a', 'kept');
  await expect(store.write('a', createIncompressibleText(MAXIMUM_VALUE_BYTES))).rejects.toThrow(
    /values\/a is \d+ bytes compressed; the limit is 20000000/,
  );
  expect(await store.read('a')).toBe('kept');
});

it('deletes a value with its chunks', async () => {
  const { store, countChunks } = createStore();
  await store.write('a', createIncompressibleText(1_500_000));
  await store.delete('a');
  expect([await store.read('a'), await countChunks()]).toEqual([null, 0]);
});

it('lists ids in ascending order', async () => {
  const { store } = createStore();
  await store.write('b', 1);
  await store.write('a', 2);
  expect(await store.listIds()).toEqual(['a', 'b']);
});
