import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Stops the browser's own Back before the address changes, which the navigator cannot do. `onHeld` must be stable. */
export function useBrowserBack(isHeld: boolean, onHeld: () => void): void {
  useFocusEffect(
    useCallback(() => {
      function hold(event: NavigateEvent) {
        const isBack =
          event.navigationType === 'traverse' &&
          event.destination.index < (window.navigation.currentEntry?.index ?? 0);
        if (!isHeld || !isBack || !event.userInitiated || !event.cancelable) return;
        event.preventDefault();
        onHeld();
      }
      window.navigation?.addEventListener('navigate', hold);
      return () => window.navigation?.removeEventListener('navigate', hold);
    }, [isHeld, onHeld]),
  );
}
