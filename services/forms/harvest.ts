import * as z from 'zod';

import { numberField, textField } from './fields';
import type { Format } from '../i18n/format';
import type { Day } from '../measures/day';
import { HARVEST_UNITS } from '../model/harvest';
import { MAX_NOTE_LENGTH } from '../model/limits';
import { allowsHarvestOn, type Span } from '../rules/span';

const MAX_AMOUNT = 999_999;

export function harvestForm(format: Format, life: Span, today: Day) {
  const { t } = format;
  return z.object({
    date: z
      .string()
      .refine((day) => day <= today, { message: t('harvest.future'), abort: true })
      .refine((day) => allowsHarvestOn(life, day), t('harvest.outsideSpan', { span: format.span(life) })),
    amount: numberField(format, 2)
      .refine((amount) => amount > 0, t('harvest.notPositive'))
      .refine((amount) => amount <= MAX_AMOUNT, t('harvest.tooLarge', { max: MAX_AMOUNT })),
    unit: z.enum(HARVEST_UNITS),
    note: textField(format, MAX_NOTE_LENGTH).transform((note) => note || null),
  });
}
