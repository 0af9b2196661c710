import * as z from 'zod';

import { outlineSchema } from './bed';
import { idSchema } from './fields';
import { plantingSchema } from './planting';

/** How a bed's draft differs from what is saved. It is what Save applies, and what a killed app reopens on. */
export const planChangesSchema = z.object({
  /** The bed's id. */
  id: idSchema,
  /** The new outline, if the bed was reshaped. */
  outline: outlineSchema.nullable(),
  /** New plantings, and new states of saved ones. */
  changed: z.array(plantingSchema).readonly(),
  removedIds: z.array(idSchema).readonly(),
});
export type PlanChanges = z.infer<typeof planChangesSchema>;
