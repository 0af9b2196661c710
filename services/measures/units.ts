export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

export const CM_PER_INCH = 2.54;
export const CM_PER_FOOT = 12 * CM_PER_INCH;

/** What a drag snaps to and a nudge moves by: 1 cm or ¼ in. */
export const FINE_STEP_CM: Record<Units, number> = { metric: 1, imperial: CM_PER_INCH / 4 };

/** A large nudge: 10 cm or 4 in. */
export const LARGE_STEP_CM: Record<Units, number> = { metric: 10, imperial: 4 * CM_PER_INCH };
