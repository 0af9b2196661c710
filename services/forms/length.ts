import * as z from 'zod';

import { refuse } from './fields';
import { clamp } from '../geometry/scalar';
import type { Format } from '../i18n/format';
import { fromFeetAndInches, toFeetAndInches } from '../measures/imperial';
import { parseNumber, type NumberProblem } from '../measures/number';
import { CM_PER_INCH, type Units } from '../measures/units';

const lengthTextSchema = z.object({
  cm: z.string(),
  feet: z.string(),
  inches: z.string(),
  eighths: z.number(),
});

/** What a length's fields hold. The unit system decides which of them are shown and read. */
export type LengthText = z.infer<typeof lengthTextSchema>;

export function lengthText(format: Format, cm: number | undefined): LengthText {
  if (cm === undefined) return { cm: '', feet: '', inches: '', eighths: 0 };
  const { feet, inches, eighths } = toFeetAndInches(Math.max(0, cm));
  return { cm: format.centimetres(cm), feet: String(feet), inches: String(inches), eighths };
}

const isBlankLength = ({ cm, feet, inches, eighths }: LengthText, units: Units): boolean =>
  units === 'metric' ? !cm.trim() : !feet.trim() && !inches.trim() && !eighths;

function readLength(text: LengthText, units: Units): number | NumberProblem {
  if (isBlankLength(text, units)) return 'empty';
  // People repeat the unit that the field already shows.
  const read = (typed: string, unit: RegExp) =>
    parseNumber(typed.trim() ? typed.trim().replace(unit, '') : '0');
  if (units === 'metric') {
    const cm = read(text.cm, /cm$/i);
    return 'problem' in cm ? cm.problem : cm.value;
  }
  const feet = read(text.feet, /(ft|pi|['’′])$/i);
  const inches = read(text.inches, /(in|po|["”″])$/i);
  if ('problem' in feet) return feet.problem;
  if ('problem' in inches) return inches.problem;
  if (feet.value < 0 || inches.value < 0) return 'notANumber';
  return fromFeetAndInches({ feet: feet.value, inches: inches.value, eighths: text.eighths });
}

export interface LengthRule {
  readonly min: number;
  readonly max: number;
  /** The exact length that the fields started on. It is kept unless they now say something else. */
  readonly original?: number;
}

/** Reads typed text as centimetres. */
export const lengthField = (format: Format, { min, max, original }: LengthRule) =>
  lengthTextSchema.transform((text, context) => {
    const { t, units } = format;
    const cm = readLength(text, units);
    if (typeof cm === 'string') return refuse(context, t(`common.invalid.${cm}`));
    if (original !== undefined && cm === readLength(lengthText(format, original), units)) return original;

    // The message rounds the limits to ⅛ in, and what it names must be accepted.
    const allowance = units === 'imperial' ? CM_PER_INCH / 16 : 0;
    if (cm >= min - allowance && cm <= max + allowance) return clamp(cm, min, max);
    return refuse(context, t('common.invalid.range', { min: format.length(min), max: format.length(max) }));
  });

export const optionalLengthField = (format: Format, rule: LengthRule) =>
  lengthTextSchema
    .transform((text) => (isBlankLength(text, format.units) ? null : text))
    .pipe(lengthField(format, rule).nullable());
