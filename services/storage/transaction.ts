import * as z from 'zod';

import { removeEach, setEach, type Entries, type KeyValueStorage } from './keyValueStorage';
import { parseJson } from './parseJson';

const PENDING_KEY = 'pending';

const stagedKey = (key: string) => `${key}.next`;

/**
 * Makes all the entries count, or none, wherever the app is killed; `multiSet` does that on Android only.
 * Several entries are staged beside their keys, and the one write of their list decides. `settle` finishes.
 */
export async function decide(storage: KeyValueStorage, entries: Entries): Promise<void> {
  if (entries.size <= 1) return setEach(storage, entries);
  for (const [key, text] of entries) await storage.setItem(stagedKey(key), text);
  await storage.setItem(PENDING_KEY, JSON.stringify([...entries.keys()]));
}

/** What was decided but has not reached its own keys. Readers put it before what those keys hold. */
export async function readPending(storage: KeyValueStorage): Promise<Entries> {
  const entries = new Map<string, string>();
  for (const key of parseJson(await storage.getItem(PENDING_KEY), z.array(z.string())) ?? []) {
    const text = await storage.getItem(stagedKey(key));
    if (text !== null) entries.set(key, text);
  }
  return entries;
}

/** Moves what was decided to its own keys. It can be repeated, and must succeed before the next `decide`. */
export async function settle(storage: KeyValueStorage): Promise<void> {
  const entries = await readPending(storage);
  if (!entries.size) return;
  await setEach(storage, entries);
  await removeEach(storage, [PENDING_KEY, ...[...entries.keys()].map(stagedKey)]);
}
