import * as z from 'zod';

import { daySchema, idSchema, pointSchema, polygonSchema } from './fields';

const spacingSchema = z.object({ inRow: z.number().positive(), betweenRows: z.number().positive() });
export type Spacing = z.infer<typeof spacingSchema>;

export const plantingSchema = z
  .object({
    id: idSchema,
    bedId: idSchema,
    plantId: idSchema,
    shape: z.enum(['circle', 'polygon']),
    center: pointSchema,
    /** Clockwise. */
    rotationDeg: z.number(),
    /** An area's rectangle before it is turned, as offsets from `center`. Null for a single plant. */
    polygon: polygonSchema.nullable(),
    count: z.int().nonnegative(),
    /** Copied from the plant when placed, so that editing a plant never resizes a saved plan. */
    spacing: spacingSchema,
    plantedOn: daySchema,
    /** The first day on which the ground is free again. */
    finishedOn: daySchema.nullable(),
    /** The record of the spot where this planting stood before it was moved in the garden. */
    movedFromId: idSchema.nullish(),
  })
  .refine(({ shape, polygon }) => (shape === 'polygon') === (polygon !== null));
export type Planting = z.infer<typeof plantingSchema>;
