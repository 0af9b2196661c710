export type NumberProblem = 'empty' | 'notANumber' | 'ambiguous';

export type ParsedNumber =
  { readonly value: number; readonly decimals: number } | { readonly problem: NumberProblem };

/** `1,000` is a thousand in Boston and one in Berlin. */
const THOUSAND_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED = /^[1-9]\d{0,2}([ .,'’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;
const PLAIN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;

/** Reads a number as people type it, with a comma or a point, whatever the app's language. */
export function parseNumber(typed: string): ParsedNumber {
  // Full-width digits and every kind of space are folded. Superscripts and fractions are not: 2² is not 22.
  const text = typed.replace(/[\uff00-\uff5e\s]/g, (sign) => sign.normalize('NFKC')).trim();
  if (!text) return { problem: 'empty' };

  const digits = text.replace(/^[-−+]\s*/, '');
  if (THOUSAND_OR_DECIMAL.test(digits)) return { problem: 'ambiguous' };

  const groupMark = GROUPED.exec(digits)?.[1];
  const parts = PLAIN.exec(groupMark ? digits.replaceAll(groupMark, '') : digits);
  if (!parts) return { problem: 'notANumber' };

  const [, whole, fraction = ''] = parts;
  const sign = /^[-−]/.test(text) ? -1 : 1;
  return { value: sign * Number(`0${whole}.${fraction}`), decimals: fraction.replace(/0+$/, '').length };
}
