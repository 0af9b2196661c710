import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useRuntime } from '@/contexts/runtime';
import type { GardenState } from '@/services/garden/gardenStore';

const recordsOf = ({ garden: { beds, plantings, harvests } }: GardenState) => ({ beds, plantings, harvests });

/** The garden's records, held still while the tab is out of sight, so that a save does not pay for redoing its sums. */
export function useRecords() {
  const { store } = useRuntime().garden;
  const [records, setRecords] = useState(() => recordsOf(store.getState()));
  useFocusEffect(
    useCallback(() => {
      function follow(state: GardenState) {
        if (!shallow(records, recordsOf(state))) setRecords(recordsOf(state));
      }
      follow(store.getState());
      return store.subscribe(follow);
    }, [store, records]),
  );
  return records;
}
