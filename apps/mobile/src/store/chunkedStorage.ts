import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/**
 * Android cannot read a value over 2 MB, and one UTF-16 code unit takes up to
 * 3 bytes in UTF-8.
 */
const MAX_CHUNK_LENGTH = 500_000;

const CHUNK_SEPARATOR = '#';
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

interface ChunkedStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<string[]>;
}

function splitIntoChunks(value: string): string[] {
  const chunks = [];
  let start = 0;
  do {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair would be stored as U+FFFD.
    if ((value.codePointAt(end - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT) end++;
    chunks.push(value.slice(start, end));
    start = end;
  } while (start < value.length);
  return chunks;
}

function getChunkKey(key: string, index: number): string {
  return `${key}${CHUNK_SEPARATOR}${index}`;
}

function getValueKey(chunkKey: string): string {
  return chunkKey.slice(0, chunkKey.lastIndexOf(CHUNK_SEPARATOR));
}

/**
 * A key-value store for values of any size. Calls take effect in call order.
 * Two instances must not use the same key at the same time.
 */
export function createChunkedStorage(databaseName: string): ChunkedStorage {
  const storage = createAsyncStorage(databaseName);
  let previousCall: Promise<unknown> = Promise.resolve();
  let storedChunkKeys: Set<string> | undefined;

  function runInOrder<Result>(call: () => Promise<Result>): Promise<Result> {
    const result = previousCall.then(call, call);
    previousCall = result;
    return result;
  }

  /** Read once, because listing the keys at every call would take quadratic time. */
  async function getStoredChunkKeys(): Promise<Set<string>> {
    storedChunkKeys ??= new Set(await storage.getAllKeys());
    return storedChunkKeys;
  }

  async function listChunkKeys(key: string): Promise<string[]> {
    const allChunkKeys = await getStoredChunkKeys();
    const chunkKeys: string[] = [];
    while (allChunkKeys.has(getChunkKey(key, chunkKeys.length))) {
      chunkKeys.push(getChunkKey(key, chunkKeys.length));
    }
    return chunkKeys;
  }

  async function readValue(key: string): Promise<string | null> {
    const chunkKeys = await listChunkKeys(key);
    if (chunkKeys.length === 0) return null;
    const chunks = await Promise.all(
      chunkKeys.map(chunkKey => storage.getItem(chunkKey)),
    );
    return chunks.join('');
  }

  async function writeValue(key: string, value: string): Promise<void> {
    // Surplus chunks of a longer, earlier value are emptied in the same
    // transaction, so that a crash cannot leave a mix of both values.
    const entries: Record<string, string> = {};
    for (const chunkKey of await listChunkKeys(key)) entries[chunkKey] = '';
    splitIntoChunks(value).forEach((chunk, index) => {
      entries[getChunkKey(key, index)] = chunk;
    });
    await storage.setMany(entries);
    for (const chunkKey of Object.keys(entries)) storedChunkKeys?.add(chunkKey);
  }

  async function removeValue(key: string): Promise<void> {
    const chunkKeys = await listChunkKeys(key);
    await storage.removeMany(chunkKeys);
    for (const chunkKey of chunkKeys) storedChunkKeys?.delete(chunkKey);
  }

  async function listKeys(): Promise<string[]> {
    return [...new Set([...(await getStoredChunkKeys())].map(getValueKey))];
  }

  return {
    getItem: key => runInOrder(() => readValue(key)),
    setItem: (key, value) => runInOrder(() => writeValue(key, value)),
    removeItem: key => runInOrder(() => removeValue(key)),
    getAllKeys: () => runInOrder(listKeys),
  };
}
