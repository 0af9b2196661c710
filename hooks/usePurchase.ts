import { useEffect } from 'react';

import { useRuntime } from '@/contexts/runtime';

import { useGarden } from './useGarden';

/** Only creating a bed is ever locked, and only where the entry point hands in a store. */
export function useIsLocked(): boolean {
  const { purchase } = useRuntime();
  return useGarden(({ settings }) => purchase !== undefined && !settings.isPurchased);
}

/** Asks the store at launch, until a purchase is recorded. */
export function usePurchaseCheck(): void {
  const { purchase, messages, i18n } = useRuntime();
  const isLocked = useIsLocked();
  useEffect(() => {
    if (!isLocked) return;
    void purchase?.ask('isUnlocked').then((outcome) => {
      if (outcome === 'failed' || outcome === 'slow') messages.toast(i18n.t(`settings.purchase.${outcome}`));
    });
  }, [isLocked, purchase, messages, i18n]);
}
