/** A store's one-time purchase. Each call resolves to whether the app is unlocked, and may be slow or reject. */
export interface Entitlement {
  isUnlocked(): Promise<boolean>;
  purchase(): Promise<boolean>;
  restore(): Promise<boolean>;
}
