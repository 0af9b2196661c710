import * as z from 'zod';

import { idSchema } from './fields';
import { UNIT_SYSTEMS } from '../measures/units';

export const LANGUAGES = ['en', 'de', 'es', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const HEMISPHERES = ['N', 'S'] as const;
export type Hemisphere = (typeof HEMISPHERES)[number];

export const THEMES = ['system', 'light', 'dark'] as const;

const monthDaySchema = z.object({ month: z.int().min(1).max(12), day: z.int().min(1).max(31) });
export type MonthDay = z.infer<typeof monthDaySchema>;

export const settingsSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]),
  units: z.enum(UNIT_SYSTEMS),
  hemisphere: z.enum(HEMISPHERES),
  lastFrost: monthDaySchema.nullable(),
  theme: z.enum(THEMES),
  /** True until the first-run form is saved or skipped. */
  showWelcome: z.boolean().optional(),
  /** Absent means on. */
  snapping: z.boolean().optional(),
  /** Set once a store has confirmed the purchase, and never taken back. */
  isPurchased: z.boolean().optional(),
  favouritePlantIds: z.array(idSchema).optional(),
});
export type Settings = z.infer<typeof settingsSchema>;
