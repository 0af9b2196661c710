import { useEffect, useState } from 'react';
import type { StoreApi } from 'zustand/vanilla';

/** About as often as changing figures can be read. */
const SAMPLE_MS = 140;

/**
 * Like `useStore`, for what changes in every frame but need not render in every frame. A change that `isNews`
 * picks out renders at once. Both functions must be stable.
 */
export function useSampled<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value,
  isNews?: (before: State, now: State) => boolean,
): Value {
  const [value, setValue] = useState(() => select(store.getState()));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function sample() {
      clearTimeout(timer);
      timer = undefined;
      setValue(select(store.getState()));
    }
    sample();
    const unsubscribe = store.subscribe((now, before) => {
      if (isNews?.(before, now)) sample();
      else timer ??= setTimeout(sample, SAMPLE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, select, isNews]);
  return value;
}
