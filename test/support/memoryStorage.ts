const MIB = 1024 * 1024;

/** AsyncStorage on Android, with the database size that the app's plugin sets. */
export const ANDROID_LIMITS = { readableBytes: 2 * MIB, totalBytes: 64 * MIB };

/** An in-memory store. `before` sees each call first, and may throw or wait in its place. */
export function memoryStorage(entries = {}, { readableBytes = Infinity, totalBytes = Infinity } = {}) {
  const items = new Map(Object.entries(entries));
  const storage = {
    items,
    before: (_call, _key) => undefined,
    async getItem(key) {
      await storage.before('getItem', key);
      const text = items.get(key) ?? null;
      if (text && Buffer.byteLength(text) > readableBytes)
        throw new Error('Row too big to fit into CursorWindow');
      return text;
    },
    async setItem(key, text) {
      await storage.before('setItem', key);
      const texts = [...new Map(items).set(key, text).values()];
      if (
        totalBytes < Infinity &&
        texts.reduce((sum, each) => sum + Buffer.byteLength(each), 0) > totalBytes
      ) {
        throw new Error('Database or disk is full');
      }
      items.set(key, text);
    },
    async removeItem(key) {
      await storage.before('removeItem', key);
      items.delete(key);
    },
  };
  return storage;
}

export function refuseWrites(call) {
  if (call !== 'getItem') throw new Error('Database or disk is full');
}
