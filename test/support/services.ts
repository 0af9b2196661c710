import { createRuntime } from '@/services/runtime/createRuntime';

import { ANDROID_LIMITS, memoryStorage } from './memoryStorage';
import { documentsOf, TODAY } from './records';

let lastId = 0;

/** Stand-ins for a device. Without a garden, it is a fresh install. */
export const testServices = (garden = undefined, overrides = {}) => ({
  storage: memoryStorage(garden && documentsOf(garden), ANDROID_LIMITS),
  spareStorage: memoryStorage(),
  now: () => new Date(`${TODAY}T10:00:00`),
  newId: () => `id-${++lastId}`,
  locales: () => [{ languageCode: 'en', regionCode: 'GB', measurementSystem: 'uk' }],
  hapticTick() {},
  onOutsideWrite() {},
  pickPhoto: async () => 'denied',
  photoStore: { keep: async () => {}, locate: async () => null, remove: async () => {} },
  ...overrides,
});

/** Starts the app without its screens, and waits for what it writes on opening. */
export async function launch(services) {
  const runtime = createRuntime(services);
  await runtime.garden.open();
  await runtime.garden.flush();
  return { ...runtime, state: runtime.garden.store.getState };
}
