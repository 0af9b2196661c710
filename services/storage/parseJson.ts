import type * as z from 'zod';

/** The value, or undefined when the text is missing, is not JSON or does not match the schema. */
export function parseJson<Value>(text: string | null, schema: z.ZodType<Value>): Value | undefined {
  try {
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
