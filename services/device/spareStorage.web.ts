import { createStore, del, get, set } from 'idb-keyval';

import type { KeyValueStorage } from '../storage/keyValueStorage';

const store = createStore('hortelo-spare', 'documents');

/** IndexedDB, so that the copies take none of localStorage's five million characters. */
export const spareStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
};
