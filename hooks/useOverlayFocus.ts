/** On phones, the system moves focus into a modal and back. */
export function useFocusReturn(): void {}

export function useFocusEntry(): void {}
