import { useLayoutEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';
import type { StoreApi } from 'zustand/vanilla';

/** A shared value that follows a store in every frame, without rendering. `select` must be stable. */
export function useFollowed<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value,
): SharedValue<Value> {
  const followed = useSharedValue(select(store.getState()));
  useLayoutEffect(() => {
    // Reading a shared value back would wait for the UI thread, so the last one is kept here.
    let last: Value | undefined;
    function follow() {
      const value = select(store.getState());
      if (!shallow(value, last)) followed.set((last = value));
    }
    follow();
    return store.subscribe(follow);
  }, [store, select, followed]);
  return followed;
}
