const TICK_MS = 5;

/** expo-haptics buzzes for 50 ms in a browser, and browsers report an error for any buzz before the first tap. */
export function hapticTick(): void {
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(TICK_MS);
}
