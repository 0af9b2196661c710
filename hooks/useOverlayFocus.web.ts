import { useEffect, useState } from 'react';

/** The modal notes the opener too late when a field inside it takes the focus first, so it is noted while rendering. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      // After the modal has let go of the focus.
      if (opener instanceof HTMLElement) queueMicrotask(() => opener.focus({ preventScroll: true }));
    },
    [opener],
  );
}

/** When one sheet takes another's place, the focused button goes with the old one. */
export function useFocusEntry(): void {
  useEffect(() => {
    if (document.activeElement === document.body)
      document.querySelector<HTMLElement>('[role="dialog"] button')?.focus();
  }, []);
}
