import { CM_PER_INCH } from './units';

export interface FeetAndInches {
  readonly feet: number;
  readonly inches: number;
  readonly eighths: number;
}

/** Indexed by eighths of an inch. */
export const FRACTIONS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'] as const;

/** Rounds to the nearest ⅛ in. */
export function toFeetAndInches(cm: number): FeetAndInches {
  const eighths = Math.round((cm / CM_PER_INCH) * 8);
  return { feet: Math.floor(eighths / 96), inches: Math.floor((eighths % 96) / 8), eighths: eighths % 8 };
}

export const fromFeetAndInches = ({ feet, inches, eighths }: FeetAndInches): number =>
  (feet * 12 + inches + eighths / 8) * CM_PER_INCH;
