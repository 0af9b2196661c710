import type { KeyPress } from '@/services/canvas/keyPress';

/** React Native reports no keys outside text fields on phones. Every key's action also has a button. */
export function useKeys(_handle: (press: KeyPress) => boolean): void {}
