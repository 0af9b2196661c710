import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { KeyPress } from '@/services/canvas/keyPress';

const KEEPS_ITS_KEYS = 'input, textarea, [role="slider"]';

/** Hands keys to the screen in front. `handle` returns whether it used the key, and must be stable. */
export function useKeys(handle: (press: KeyPress) => boolean): void {
  useFocusEffect(
    useCallback(() => {
      let hold = {};
      function onKeyDown(event: KeyboardEvent) {
        const isTyping = event.target instanceof Element && event.target.closest(KEEPS_ITS_KEYS);
        if (isTyping || document.querySelector('[aria-modal="true"]')) return;
        // Alt with an arrow is the browser's own Back and Forward.
        if (event.altKey && event.key !== 'Escape') return;
        if (!event.repeat) hold = {};
        const control = event.ctrlKey || event.metaKey;
        if (handle({ key: event.key.toLowerCase(), shift: event.shiftKey, control, hold }))
          event.preventDefault();
      }
      window.addEventListener('keydown', onKeyDown);
      return () => window.removeEventListener('keydown', onKeyDown);
    }, [handle]),
  );
}
