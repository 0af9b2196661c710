import { useEffectEvent, useLayoutEffect } from 'react';
import { shallow } from 'zustand/shallow';
import type { StoreApi } from 'zustand/vanilla';

/** Hands each new value of a store to `apply`, without rendering. `select` must be stable. */
export function useFollow<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value,
  apply: (value: Value) => void,
): void {
  const onValue = useEffectEvent(apply);
  useLayoutEffect(() => {
    let last: Value | undefined;
    function follow() {
      const value = select(store.getState());
      if (!shallow(value, last)) onValue((last = value));
    }
    follow();
    return store.subscribe(follow);
  }, [store, select]);
}
