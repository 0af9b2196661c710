/** One save is several writes, which reach this tab one by one. */
const QUIET_MS = 100;

export function onOutsideWrite(listener: () => void): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  window.addEventListener('storage', () => {
    clearTimeout(timer);
    timer = setTimeout(listener, QUIET_MS);
  });
}
