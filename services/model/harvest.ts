import * as z from 'zod';

import { daySchema, idSchema } from './fields';

export const HARVEST_UNITS = ['unit', 'g', 'kg', 'bunch'] as const;
export type HarvestUnit = (typeof HARVEST_UNITS)[number];

export const harvestSchema = z.object({
  id: idSchema,
  plantingId: idSchema,
  date: daySchema,
  amount: z.number().positive(),
  unit: z.enum(HARVEST_UNITS),
  note: z.string().nullable(),
});
export type Harvest = z.infer<typeof harvestSchema>;
