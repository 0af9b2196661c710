/** The part of AsyncStorage that the app uses. Any call may reject. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Keys with their texts. */
export type Entries = ReadonlyMap<string, string>;

/** One at a time and in order, so that a failure leaves nothing later written. */
export async function setEach(storage: KeyValueStorage, entries: Entries): Promise<void> {
  for (const [key, text] of entries) await storage.setItem(key, text);
}

export async function removeEach(storage: KeyValueStorage, keys: Iterable<string>): Promise<void> {
  for (const key of keys) await storage.removeItem(key);
}
