import { File, Paths } from 'expo-file-system';

import type { KeyValueStorage } from '../storage/keyValueStorage';

const fileOf = (key: string) => new File(Paths.document, 'spare', `${key}.json`);

/** Files, because AsyncStorage on Android deletes its whole database after a failed open. */
export const spareStorage: KeyValueStorage = {
  async getItem(key) {
    const file = fileOf(key);
    return file.exists ? file.text() : null;
  },
  async setItem(key, value) {
    // The old copy stays until the new one is whole.
    const file = fileOf(`${key}.next`);
    file.create({ intermediates: true, overwrite: true });
    file.write(value);
    await file.move(fileOf(key), { overwrite: true });
  },
  removeItem: async (key) => fileOf(key).delete(),
};
