import { createStore, del, get, set } from 'idb-keyval';

import type { PhotoStore } from '../runtime/photos';

const store = createStore('hortelo-photos', 'photos');

/** One address for each photo, however often it is shown. */
const addresses = new Map<string, Promise<string | null>>();

export const photoStore: PhotoStore = {
  // The picked photo's blob address dies on reload, so its bytes are kept.
  keep: async (name, uri) => set(name, await (await fetch(uri)).blob(), store),
  locate(name) {
    const address =
      addresses.get(name) ?? get<Blob>(name, store).then((blob) => (blob ? URL.createObjectURL(blob) : null));
    addresses.set(name, address);
    return address;
  },
  remove: (name) => del(name, store),
};
