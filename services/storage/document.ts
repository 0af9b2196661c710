import * as z from 'zod';

import type { Entries } from './keyValueStorage';
import { parseJson } from './parseJson';

export const FORMAT_VERSION = 1;

/** Android writes a value over 2 MiB but cannot read it back. */
const MAX_VALUE_BYTES = 512 * 1024;

export const settingsDocumentSchema = z.looseObject({
  version: z.literal(FORMAT_VERSION),
  value: z.record(z.string(), z.unknown()),
});

export const listDocumentSchema = z.looseObject({
  version: z.literal(FORMAT_VERSION),
  // Records are checked one by one later, so that a bad one hides only itself.
  items: z.custom<readonly unknown[]>(Array.isArray),
});

const versionedSchema = z.looseObject({ version: z.number() });

const partedSchema = versionedSchema.extend({ parts: z.array(z.string()) });

export interface Document {
  readonly version: number;
  readonly items?: readonly unknown[];
  readonly value?: Readonly<Record<string, unknown>>;
}

export class NewerFormatError extends Error {}

export interface Reading {
  /** Undefined when it is missing or damaged. */
  readonly document: Document | undefined;
  /** All the text that was found, of the document and of its parts. */
  readonly found: Entries;
  readonly partKeys: readonly string[];
}

export async function readDocument(
  getItem: (key: string) => Promise<string | null>,
  key: string,
  schema: z.ZodType<Document>,
): Promise<Reading> {
  const found = new Map<string, string>();
  async function read(name: string) {
    const text = await getItem(name);
    if (text !== null) found.set(name, text);
    return text;
  }

  const head = parseJson(await read(key), versionedSchema);
  if (head && head.version > FORMAT_VERSION) throw new NewerFormatError(key);
  const parted = partedSchema.safeParse(head).data;
  if (!parted) return { document: schema.safeParse(head).data, found, partKeys: [] };

  const { parts: partKeys, ...rest } = parted;
  const parts = [];
  for (const partKey of partKeys) parts.push(parseJson(await read(partKey), listDocumentSchema)?.items);
  const items = parts.includes(undefined) ? undefined : parts.flat();
  return { document: schema.safeParse({ ...rest, items }).data, found, partKeys };
}

/** At least the size in UTF-8, which needs up to three bytes for each unit outside ASCII. */
const bytesOf = (text: string) => text.length + 2 * text.replace(/[ -~]+/g, '').length;

const partText = (items: string) => `{"version":${FORMAT_VERSION},"items":[${items}]}`;

/** Leaves room for the fields around the items. */
const MAX_ITEMS_BYTES = MAX_VALUE_BYTES - 256;
const BATCH_LENGTH = 100;

/** The items as JSON without its brackets, in as few runs as fit a value each. Each item is written out only once. */
function runsOf(items: readonly unknown[]): string[] {
  const runs: string[][] = [];
  let room = 0;
  function add(batch: readonly unknown[]): void {
    const text = JSON.stringify(batch).slice(1, -1);
    const bytes = bytesOf(text) + ','.length;
    if (bytes > MAX_ITEMS_BYTES && batch.length > 1) return batch.forEach((item) => add([item]));
    if (bytes > room) {
      runs.push([]);
      room = MAX_ITEMS_BYTES;
    }
    runs.at(-1)?.push(text);
    room -= bytes;
  }
  for (let start = 0; start < items.length; start += BATCH_LENGTH)
    add(items.slice(start, start + BATCH_LENGTH));
  return runs.map((run) => run.join(','));
}

export interface Encoding {
  /** The document in one piece, whatever its size. */
  readonly whole: string;
  /** What goes under the document's own key: the whole, or the list of its parts. */
  readonly head: string;
  readonly parts: Entries;
}

/** New parts avoid `takenKeys`, so the stored document stays whole until its head is replaced. */
export function encodeDocument(key: string, document: Document, takenKeys: readonly string[]): Encoding {
  const { items, ...rest } = document;
  const parts = new Map<string, string>();
  const runs = runsOf(items ?? []);
  const whole = items
    ? `${JSON.stringify(rest).slice(0, -1)},"items":[${runs.join(',')}]}`
    : JSON.stringify(rest);
  if (runs.length <= 1) return { whole, head: whole, parts };

  let number = 0;
  for (const run of runs) {
    let partKey;
    do partKey = `${key}.part.${number++}`;
    while (takenKeys.includes(partKey));
    parts.set(partKey, partText(run));
  }
  return { whole, head: JSON.stringify({ ...rest, parts: [...parts.keys()] }), parts };
}
