export type PairingKind = 'good' | 'bad';

/** It holds both ways round. */
export interface Pairing {
  readonly plantA: string;
  readonly plantB: string;
  readonly kind: PairingKind;
  /** The key of its text, which pairs with the same reason share. */
  readonly explanation: string;
}
