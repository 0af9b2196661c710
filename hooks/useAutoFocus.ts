import { useEffect, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';

/** Android opens no keyboard until a new modal's window has the focus. */
const WAIT_MS = Platform.select({ android: 200, default: 0 });

/** Stands in for `autoFocus`, which on iOS does not select the text, so that typing 150 over 200 gives 200150. */
export function useAutoFocus(input: RefObject<TextInput | null>, isWanted = false): void {
  useEffect(() => {
    if (!isWanted) return;
    const timer = setTimeout(() => input.current?.focus(), WAIT_MS);
    return () => clearTimeout(timer);
  }, [input, isWanted]);
}
