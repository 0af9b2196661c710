import { useEffect, useRef } from 'react';

const FIRST_REPEAT_MS = 350;
const REPEAT_MS = 70;

/** Press handlers that act once for a tap, and again and again while held. All repeats share one `hold`. */
export function useHeldPress(act: (hold: object) => void) {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const stop = () => clearTimeout(timer.current);
  useEffect(() => stop, []);

  function repeat(hold: object) {
    act(hold);
    timer.current = setTimeout(repeat, REPEAT_MS, hold);
  }
  return {
    onPress: () => act({}),
    onLongPress: () => repeat({}),
    onPressOut: stop,
    delayLongPress: FIRST_REPEAT_MS,
  };
}
