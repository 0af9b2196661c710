import { createStore } from 'zustand/vanilla';

import type { Entitlement } from './entitlement';
import type { GardenStore } from '../garden/gardenStore';
import { changeSettings } from '../garden/settings';

const PATIENCE_MS = 20_000;

export type StoreOutcome = 'unlocked' | 'refused' | 'failed' | 'slow';

/** Asks the store. Only a yes changes anything, and it is recorded for good, even if it comes late. */
export function createPurchase(entitlement: Entitlement, garden: GardenStore) {
  const isWaiting = createStore(() => false);

  async function answerTo(question: keyof Entitlement): Promise<StoreOutcome> {
    try {
      if (!(await entitlement[question]())) return 'refused';
    } catch {
      return 'failed';
    }
    void garden.apply(changeSettings({ isPurchased: true }));
    return 'unlocked';
  }

  return {
    isWaiting,
    async ask(question: keyof Entitlement): Promise<StoreOutcome> {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const tooLate = new Promise<StoreOutcome>(
        (resolve) => (timer = setTimeout(() => resolve('slow'), PATIENCE_MS)),
      );
      isWaiting.setState(true);
      const outcome = await Promise.race([answerTo(question), tooLate]);
      clearTimeout(timer);
      isWaiting.setState(false);
      return outcome;
    },
  };
}

export type Purchase = ReturnType<typeof createPurchase>;
