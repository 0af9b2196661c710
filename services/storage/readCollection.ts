import { CODECS, type Collection, type Decoded } from './codecs';
import { readDocument } from './document';
import type { Entries, KeyValueStorage } from './keyValueStorage';
import type { Garden } from '../model/garden';
import type { Settings } from '../model/settings';

/** One collection as the device holds it. */
export interface StoredCollection extends Decoded<Garden[Collection]> {
  readonly name: Collection;
  readonly key: string;
  readonly partKeys: readonly string[];
  /** `restored` came from the spare copy; `lost` had no good copy; `absent` was never written. */
  readonly condition: 'sound' | 'restored' | 'lost' | 'absent';
  /** Text that could not be read. It is set aside before anything is written in its place. */
  readonly damaged: Entries;
}

interface Sources {
  readonly storage: KeyValueStorage;
  readonly spareStorage: KeyValueStorage;
  readonly pending: Entries;
  readonly defaults: Settings;
}

/** Writes nothing. It rejects when a read fails, since that says nothing about what is stored. */
export async function readCollection(name: Collection, sources: Sources): Promise<StoredCollection> {
  const { storage, spareStorage, pending, defaults } = sources;
  const { key, documentSchema, decode } = CODECS[name];

  const main = await readDocument(
    async (item) => pending.get(item) ?? storage.getItem(item),
    key,
    documentSchema,
  );
  const place = { name, key, partKeys: main.partKeys };
  if (main.document)
    return { ...place, ...decode(main.document, defaults), condition: 'sound', damaged: new Map() };

  // On iOS a failed read answers null when it is retried, so null alone does not mean a fresh install.
  const spare = await readDocument((item) => spareStorage.getItem(item), key, documentSchema);
  const decoded = decode(spare.document, defaults);
  if (spare.document) return { ...place, ...decoded, condition: 'restored', damaged: main.found };

  const damaged = new Map(main.found);
  for (const [item, text] of spare.found) damaged.set(`${item}.spare`, text);
  return { ...place, ...decoded, condition: damaged.size ? 'lost' : 'absent', damaged };
}
