/** On phones, every way back goes through the navigator. */
export function useBrowserBack(_isHeld: boolean, _onHeld: () => void): void {}
