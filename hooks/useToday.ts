import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime';
import { addDays, toDate, toDay, type Day } from '@/services/measures/day';

export const useToday = (): Day => useStore(useRuntime().today);

/** Moves the day on at midnight and when the app returns to the screen. The root calls it once. */
export function useDayChanges(): void {
  const { refresh, services } = useRuntime();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function refreshUntilMidnight() {
      refresh();
      clearTimeout(timer);
      const now = services.now();
      timer = setTimeout(refreshUntilMidnight, toDate(addDays(toDay(now), 1)).getTime() - now.getTime());
    }
    refreshUntilMidnight();
    const subscription = AppState.addEventListener('change', refreshUntilMidnight);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [refresh, services]);
}
