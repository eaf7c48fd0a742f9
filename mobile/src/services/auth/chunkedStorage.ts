import type { ReactNativeAsyncStorage } from 'firebase/auth';

// 500 code points are at most 2,000 bytes, and some iOS releases refuse values over 2,048.
const CHUNK_PATTERN = /.{1,500}/gsu;

/** expo-secure-store accepts only `[\w.-]` in a key, and Firebase's keys hold `:` and `[`. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

/**
 * Stores each value as an index of chunk keys plus the chunks. A write fills unused chunk keys and
 * replaces the index last, so an interrupted write leaves the previous value readable.
 */
export function createChunkedStorage(storage: ReactNativeAsyncStorage): ReactNativeAsyncStorage {
  async function readChunkKeys(indexKey: string): Promise<string[]> {
    return JSON.parse((await storage.getItem(indexKey)) ?? '[]');
  }

  async function removeChunks(chunkKeys: string[]): Promise<void> {
    await Promise.all(chunkKeys.map((chunkKey) => storage.removeItem(chunkKey)));
  }

  return {
    async getItem(key) {
      const chunkKeys = await readChunkKeys(encodeKey(key));
      const chunks = await Promise.all(chunkKeys.map((chunkKey) => storage.getItem(chunkKey)));
      return chunks.length === 0 || chunks.includes(null) ? null : chunks.join('');
    },
    async setItem(key, value) {
      const indexKey = encodeKey(key);
      const previousKeys = await readChunkKeys(indexKey);
      const slot = previousKeys.includes(`${indexKey}.a0`) ? 'b' : 'a';
      const chunkKeys = await Promise.all(
        (value.match(CHUNK_PATTERN) ?? ['']).map(async (chunk, index) => {
          const chunkKey = `${indexKey}.${slot}${index}`;
          await storage.setItem(chunkKey, chunk);
          return chunkKey;
        }),
      );
      await storage.setItem(indexKey, JSON.stringify(chunkKeys));
      await removeChunks(previousKeys);
    },
    async removeItem(key) {
      const indexKey = encodeKey(key);
      await removeChunks(await readChunkKeys(indexKey));
      await storage.removeItem(indexKey);
    },
  };
}
