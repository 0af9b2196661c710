import { COLLECTIONS, type Collection } from './codecs';
import { encodeDocument } from './document';
import { removeEach, setEach, type KeyValueStorage } from './keyValueStorage';
import { readCollection, type StoredCollection } from './readCollection';
import { decide, readPending, settle } from './transaction';
import type { Garden } from '../model/garden';
import type { Settings } from '../model/settings';

/** Changes with every write, so that a browser tab can tell that another one has saved. */
const REVISION_KEY = 'revision';

export interface ArchiveServices {
  readonly storage: KeyValueStorage;
  /** Holds a second copy of each document, somewhere that outlives the loss of `storage`. */
  readonly spareStorage: KeyValueStorage;
  readonly newId: () => string;
}

export interface Repairs {
  readonly restored: readonly Collection[];
  readonly lost: readonly Collection[];
}

/** The garden on the device, as it was last read or written. Calls must not overlap. */
export interface GardenArchive {
  readonly repairs: Repairs;
  garden(): Garden;
  /** Whether something else has written since. */
  isStale(): Promise<boolean>;
  /** Stores the garden wholly, or rejects and leaves the stored one as it was. */
  write(garden: Garden): Promise<void>;
  /** Clears up after a write and brings the spare copies up to date. What it leaves undone, the next call does. */
  tidy(): Promise<void>;
}

export async function openArchive(services: ArchiveServices, defaults: Settings): Promise<GardenArchive> {
  const { storage, spareStorage, newId } = services;
  let revision = await storage.getItem(REVISION_KEY);
  const sources = { storage, spareStorage, defaults, pending: await readPending(storage) };
  let collections = await Promise.all(COLLECTIONS.map((name) => readCollection(name, sources)));

  const inCondition = (wanted: StoredCollection['condition']) =>
    collections.filter(({ condition }) => condition === wanted);
  const unusedKeys = new Set<string>();
  // The app may have been killed between a write and its spare copy, so all of them start out as due.
  const dueSpares = new Map(
    inCondition('sound').map(({ key, encode, value }) => [key, () => JSON.stringify(encode(value))]),
  );

  async function write(garden: Garden) {
    const writes = collections
      .filter(
        ({ name, value, condition }) => garden[name] !== value || ['restored', 'lost'].includes(condition),
      )
      .map((old) => ({ old, ...encodeDocument(old.key, old.encode(garden[old.name]), old.partKeys) }));
    if (!writes.length) return;

    await settle(storage);
    const nextRevision = newId();
    await storage.setItem(REVISION_KEY, nextRevision);
    revision = nextRevision;
    for (const { old, parts } of writes) {
      for (const [key, text] of old.damaged) await setAside(storage, key, text);
      parts.forEach((_, key) => unusedKeys.add(key));
      await setEach(storage, parts);
    }
    await decide(storage, new Map(writes.map(({ old, head }) => [old.key, head])));

    for (const { old, parts, whole } of writes) {
      const partKeys = [...parts.keys()];
      old.partKeys.forEach((key) => unusedKeys.add(key));
      partKeys.forEach((key) => unusedKeys.delete(key));
      dueSpares.set(old.key, () => whole);
      const written = {
        ...old,
        value: garden[old.name],
        partKeys,
        condition: 'sound',
        damaged: new Map(),
      } as const;
      collections = collections.map((collection) => (collection === old ? written : collection));
    }
  }

  async function tidy() {
    await settle(storage);
    await removeEach(storage, unusedKeys);
    unusedKeys.clear();
    for (const [key, text] of dueSpares) {
      await spareStorage.setItem(key, text());
      dueSpares.delete(key);
    }
  }

  return {
    repairs: {
      restored: inCondition('restored').map(({ name }) => name),
      lost: inCondition('lost').map(({ name }) => name),
    },
    garden: () =>
      Object.fromEntries(collections.map(({ name, value }) => [name, value])) as unknown as Garden,
    isStale: async () => (await storage.getItem(REVISION_KEY)) !== revision,
    write,
    tidy,
  };
}

/** Keeps damaged text under the first number that is free, or that holds it already from a failed attempt. */
async function setAside(storage: KeyValueStorage, key: string, text: string, number = 1): Promise<void> {
  const asideKey = `${key}.damaged.${number}`;
  const held = await storage.getItem(asideKey);
  if (held === null) await storage.setItem(asideKey, text);
  else if (held !== text) await setAside(storage, key, text, number + 1);
}
