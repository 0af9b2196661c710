/** Touching fits. This one allowance serves overlap, containment, neighbours and crop rotation. */
export const TOLERANCE_CM = 0.01;
