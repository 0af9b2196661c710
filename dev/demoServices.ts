import { toDay } from '@/services/measures/day';
import type { Services } from '@/services/runtime/services';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import { sampleGarden } from './sampleGarden';

function passingStorage(entries: Record<string, string> = {}): KeyValueStorage {
  const items = new Map(Object.entries(entries));
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** The sample garden, in memory: it never meets the user's own, and every reload starts it afresh. */
export function demoServices(): Partial<Services> {
  const { settings, ...lists } = sampleGarden(toDay(new Date()));
  const documents = Object.entries(lists).map(([key, items]) => [key, JSON.stringify({ version: 1, items })]);
  const photos = passingStorage();
  return {
    storage: passingStorage({
      ...Object.fromEntries(documents),
      settings: JSON.stringify({ version: 1, value: settings }),
    }),
    spareStorage: passingStorage(),
    photoStore: { keep: photos.setItem, locate: photos.getItem, remove: photos.removeItem },
  };
}
