import * as z from 'zod';

import type { Format } from '../i18n/format';
import { parseNumber } from '../measures/number';
import { MAX_NAME_LENGTH } from '../model/limits';

/** Ends a transform with a message for the field that it reads. */
export function refuse(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

/** Counts characters as people do, so an emoji or an accent typed as two code units is one. */
export const textField = ({ t }: Format, max: number) =>
  z
    .string()
    .trim()
    .refine((text) => [...text.normalize()].length <= max, t('common.invalid.tooLong', { max }));

export const nameField = (format: Format) =>
  textField(format, MAX_NAME_LENGTH).min(1, format.t('common.invalid.noName'));

export const numberField = ({ t }: Format, maxDecimals: 0 | 2) =>
  z.string().transform((text, context) => {
    const parsed = parseNumber(text);
    if ('problem' in parsed) return refuse(context, t(`common.invalid.${parsed.problem}`));
    if (parsed.decimals <= maxDecimals) return parsed.value;
    return refuse(context, t(maxDecimals ? 'common.invalid.decimals' : 'common.invalid.notWhole'));
  });

/** A field that may be left empty, which reads as null. */
export const orBlank = <Value>(field: z.ZodType<Value, string>) =>
  z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(field.nullable());
