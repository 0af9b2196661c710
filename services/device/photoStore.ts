import { File, Paths } from 'expo-file-system';

import type { PhotoStore } from '../runtime/photos';

const fileOf = (name: string) => new File(Paths.document, 'photos', name);

export const photoStore: PhotoStore = {
  async keep(name, uri) {
    fileOf(name).parentDirectory.create({ idempotent: true });
    await new File(uri).copy(fileOf(name));
  },
  locate: async (name) => (fileOf(name).exists ? fileOf(name).uri : null),
  async remove(name) {
    if (fileOf(name).exists) fileOf(name).delete();
  },
};
