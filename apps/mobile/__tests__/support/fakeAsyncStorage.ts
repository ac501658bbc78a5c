/** The size of the cursor window through which Android reads a row. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

const databases = new Map();

export const storageControls = {
  unreadableDatabase: null,
  unwritableDatabase: null,
  getAllValues: () =>
    [...databases.values()].flatMap(values => [...values.values()]),
  resetStorage() {
    databases.clear();
    storageControls.unreadableDatabase = null;
    storageControls.unwritableDatabase = null;
  },
  /** Discards all later writes through open connections, as when the process is killed. */
  closeConnections() {
    for (const [name, values] of databases)
      databases.set(name, new Map(values));
  },
};

/** Replaces the library's function with one that has Android's limits. */
export function createAsyncStorage(databaseName) {
  const values = databases.get(databaseName) ?? new Map();
  databases.set(databaseName, values);

  async function setMany(entries) {
    if (storageControls.unwritableDatabase === databaseName)
      throw new Error('The disk is full.');
    for (const [key, value] of Object.entries(entries)) {
      // SQLite stores UTF-8, which has no unpaired surrogates.
      values.set(key, Buffer.from(value).toString());
    }
  }

  return {
    async getItem(key) {
      const value = values.get(key) ?? null;
      if (
        storageControls.unreadableDatabase === databaseName ||
        Buffer.byteLength(value ?? '') > MAX_READABLE_BYTES
      ) {
        throw new Error(`Cannot read the value of ${key}.`);
      }
      return value;
    },
    getAllKeys: async () => [...values.keys()],
    setItem: (key, value) => setMany({ [key]: value }),
    setMany,
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    clear: async () => values.clear(),
  };
}
