import * as z from 'zod';

import { nameField, numberField } from './fields';
import { lengthField, lengthText, optionalLengthField } from './length';
import type { Format } from '../i18n/format';
import { MAX_SIDE_CM, MAX_WEEK, MIN_WEEK } from '../model/limits';
import { plantName, plantSchema, type Period, type Plant } from '../model/plant';

export const FROST_SIDES = ['before', 'after'] as const;

const MIN_SPACING_CM = 1;

/** A number plus before or after, since number pads have no minus. */
const weekTextSchema = z.object({ weeks: z.string(), side: z.enum(FROST_SIDES) });

const weekText = (week?: number): z.infer<typeof weekTextSchema> => ({
  weeks: week === undefined ? '' : String(Math.abs(week)),
  side: (week ?? 0) < 0 ? 'before' : 'after',
});

const periodText = (period: Period | null) => ({
  isOn: !!period,
  start: weekText(period?.startWeek),
  end: weekText(period?.endWeek),
});

function periodField(format: Format) {
  const { t } = format;
  const week = weekTextSchema
    .extend({ weeks: numberField(format, 0).refine((weeks) => weeks >= 0, t('plants.form.noMinus')) })
    .transform(({ weeks, side }) => (side === 'before' ? 0 - weeks : weeks))
    .refine((value) => value >= MIN_WEEK && value <= MAX_WEEK, {
      path: ['weeks'],
      message: t('plants.form.weekRange', { before: -MIN_WEEK, after: MAX_WEEK }),
    });
  const period = z
    .object({ start: week, end: week })
    .transform(({ start, end }): Period => ({ startWeek: start, endWeek: end }))
    .refine(({ startWeek, endWeek }) => startWeek <= endWeek, {
      path: ['end', 'weeks'],
      message: t('plants.form.endsEarly'),
    });
  return z
    .object({ isOn: z.boolean(), start: weekTextSchema, end: weekTextSchema })
    .transform(({ isOn, ...weeks }) => (isOn ? weeks : null))
    .pipe(period.nullable());
}

/** Gives `plant` with what was typed. Only a name and the spacing must be filled in. */
export function plantForm(format: Format, plant: Plant) {
  const spacing = (original: number) => ({ min: MIN_SPACING_CM, max: MAX_SIDE_CM, original });
  const period = periodField(format);
  return plantSchema
    .pick({ category: true, family: true, placement: true, nutrientDemand: true, sun: true })
    .extend({
      name: nameField(format),
      spacingInRow: lengthField(format, spacing(plant.spacingInRow)),
      spacingBetweenRows: optionalLengthField(format, spacing(plant.spacingBetweenRows)),
      heightCm: optionalLengthField(format, { min: 0, max: MAX_SIDE_CM, original: plant.heightCm }),
      periods: z.object({ sowIndoor: period, sowDirect: period, transplant: period, harvest: period }),
    })
    .transform(({ name, spacingBetweenRows, heightCm, ...rest }): Plant => ({
      ...plant,
      ...rest,
      names: name === plantName(plant, format.language) ? plant.names : { [format.language]: name },
      spacingBetweenRows: spacingBetweenRows ?? rest.spacingInRow,
      heightCm: heightCm ?? plant.heightCm,
    }));
}

export type PlantText = z.input<ReturnType<typeof plantForm>>;

export function plantText(format: Format, plant: Plant): PlantText {
  const { category, family, placement, nutrientDemand, sun, spacingInRow, spacingBetweenRows, periods } =
    plant;
  return {
    category,
    family,
    placement,
    nutrientDemand,
    sun,
    name: plantName(plant, format.language) ?? '',
    spacingInRow: lengthText(format, spacingInRow),
    spacingBetweenRows: lengthText(
      format,
      spacingBetweenRows === spacingInRow ? undefined : spacingBetweenRows,
    ),
    heightCm: lengthText(format, plant.heightCm),
    periods: {
      sowIndoor: periodText(periods.sowIndoor),
      sowDirect: periodText(periods.sowDirect),
      transplant: periodText(periods.transplant),
      harvest: periodText(periods.harvest),
    },
  };
}
