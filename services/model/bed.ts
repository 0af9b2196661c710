import * as z from 'zod';

import { daySchema, idSchema, polygonSchema } from './fields';
import type { Day } from '../measures/day';

export const SHAPE_TYPES = ['rect', 'L', 'U', 'free'] as const;
export type ShapeType = (typeof SHAPE_TYPES)[number];

/** The inside of a bed's walls, in centimetres. */
export const outlineSchema = z.object({ shapeType: z.enum(SHAPE_TYPES), vertices: polygonSchema });
export type Outline = z.infer<typeof outlineSchema>;

export const bedSchema = outlineSchema.extend({
  id: idSchema,
  name: z.string().min(1),
  /** An ISO date, with or without a time. */
  createdAt: z.string().regex(/^\d{4}-\d{2}-\d{2}/),
  /** Oldest first, each with the last day on which the bed had it. */
  earlierOutlines: z.array(outlineSchema.extend({ lastDay: daySchema })).optional(),
});
export type Bed = z.infer<typeof bedSchema>;

export const outlineOf = ({ shapeType, vertices }: Outline): Outline => ({ shapeType, vertices });

export const sameOutline = (a: Outline, b: Outline): boolean =>
  a.shapeType === b.shapeType &&
  a.vertices.length === b.vertices.length &&
  a.vertices.every(({ x, y }, index) => x === b.vertices[index]?.x && y === b.vertices[index].y);

/** The outline that a bed had on a day, unless that is still its present one. */
export const earlierOutlineOn = (bed: Bed, day: Day): Outline | undefined =>
  bed.earlierOutlines?.find(({ lastDay }) => day <= lastDay);
