import * as z from 'zod';

export const idSchema = z.string().min(1);

export const daySchema = z.iso.date();

export const pointSchema = z.object({ x: z.number(), y: z.number() });

export const polygonSchema = z.array(pointSchema).min(3).readonly();
