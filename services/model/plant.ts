import * as z from 'zod';

import { idSchema } from './fields';
import { MAX_WEEK, MIN_WEEK } from './limits';
import { LANGUAGES, type Language } from './settings';

export const CATEGORIES = ['vegetable', 'herb', 'strawberry', 'flower'] as const;
export type Category = (typeof CATEGORIES)[number];

export const PLACEMENTS = ['single', 'area'] as const;

export const NUTRIENT_DEMANDS = ['low', 'medium', 'high'] as const;
export type NutrientDemand = (typeof NUTRIENT_DEMANDS)[number];

export const SUN_LEVELS = ['full', 'partial', 'shade'] as const;
export type SunLevel = (typeof SUN_LEVELS)[number];

export const TASKS = ['sowIndoor', 'sowDirect', 'transplant', 'harvest'] as const;
export type Task = (typeof TASKS)[number];

export const GROWTH_FORMS = [
  'fruiting',
  'rosette',
  'head',
  'ribbed',
  'feathery',
  'blades',
  'pairs',
  'sprigs',
  'trefoil',
  'broad',
  'bloom',
  'pods',
] as const;
export type GrowthForm = (typeof GROWTH_FORMS)[number];

/** Matches no other family in crop rotation, not even itself. */
export const UNKNOWN_FAMILY = 'unknown';

export const FAMILIES = [
  UNKNOWN_FAMILY,
  'Amaranthaceae',
  'Amaryllidaceae',
  'Apiaceae',
  'Asparagaceae',
  'Asteraceae',
  'Boraginaceae',
  'Brassicaceae',
  'Caprifoliaceae',
  'Convolvulaceae',
  'Cucurbitaceae',
  'Fabaceae',
  'Lamiaceae',
  'Malvaceae',
  'Poaceae',
  'Polygonaceae',
  'Rosaceae',
  'Solanaceae',
  'Tropaeolaceae',
] as const;

const weekSchema = z.int().min(MIN_WEEK).max(MAX_WEEK);

/** Weeks from the last frost, negative before it. Both ends are included. */
const periodSchema = z.object({ startWeek: weekSchema, endWeek: weekSchema });
export type Period = z.infer<typeof periodSchema>;

const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/i);

const pictureSchema = z.object({
  form: z.enum(GROWTH_FORMS),
  /** Outer leaves, inner leaves, and the accent of fruit, flower, root or heart. */
  colors: z.tuple([colorSchema, colorSchema, colorSchema]),
});
export type Picture = z.infer<typeof pictureSchema>;

export const plantSchema = z.object({
  id: idSchema,
  isCustom: z.boolean(),
  names: z.partialRecord(z.enum(LANGUAGES), z.string()),
  /** Second names that search also finds, such as courgette for zucchini. */
  otherNames: z.partialRecord(z.enum(LANGUAGES), z.array(z.string())).optional(),
  category: z.enum(CATEGORIES),
  family: z.string(),
  parentSpeciesId: idSchema.nullable(),
  placement: z.enum(PLACEMENTS),
  spacingInRow: z.number().positive(),
  spacingBetweenRows: z.number().positive(),
  heightCm: z.number().nonnegative(),
  nutrientDemand: z.enum(NUTRIENT_DEMANDS),
  sun: z.enum(SUN_LEVELS),
  periods: z.record(z.enum(TASKS), periodSchema.nullable()),
  photoUri: z.string().nullable(),
  /** Catalogue plants only. A custom plant shows its photo or its category's icon. */
  picture: pictureSchema.optional(),
  /** A deleted custom plant that history still refers to. */
  isDeleted: z.boolean().optional(),
});
export type Plant = z.infer<typeof plantSchema>;

/** A custom plant is named in one language only, and shows that name in all of them. */
export const plantName = (plant: Plant, language: Language): string | undefined =>
  plant.names[language] || Object.values(plant.names).find(Boolean);

export const periodsOf = ({ periods }: Plant): { task: Task; period: Period }[] =>
  TASKS.flatMap((task) => (periods[task] ? { task, period: periods[task] } : []));
