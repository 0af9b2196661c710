import type * as z from 'zod';

import { FORMAT_VERSION, listDocumentSchema, settingsDocumentSchema, type Document } from './document';
import { bedSchema } from '../model/bed';
import type { Garden } from '../model/garden';
import { harvestSchema } from '../model/harvest';
import { planChangesSchema } from '../model/planChanges';
import { plantSchema } from '../model/plant';
import { plantingSchema } from '../model/planting';
import { settingsSchema, type Settings } from '../model/settings';

export type Collection = keyof Garden;

export interface Decoded<Value> {
  readonly value: Value;
  /** Puts back what this version could not read: invalid records and unknown fields. */
  encode(value: Value): Document;
}

interface Codec<Value> {
  readonly key: string;
  readonly documentSchema: z.ZodType<Document>;
  decode(document: Document | undefined, defaults: Settings): Decoded<Value>;
}

function listCodec<Item extends { id: string }>(
  key: string,
  schema: z.ZodType<Item>,
): Codec<readonly Item[]> {
  // The stored object is kept, not zod's copy of it, since the copy drops unknown fields at every depth.
  const isValid = (item: unknown): item is Item => schema.safeParse(item).success;
  return {
    key,
    documentSchema: listDocumentSchema,
    decode({ items = [], ...rest } = { version: FORMAT_VERSION }) {
      const records = new Map<string, Item>();
      const hidden: unknown[] = [];
      for (const item of items) {
        if (isValid(item) && !records.has(item.id)) records.set(item.id, item);
        else hidden.push(item);
      }
      return { value: [...records.values()], encode: (value) => ({ ...rest, items: [...value, ...hidden] }) };
    },
  };
}

const settingsCodec: Codec<Settings> = {
  key: 'settings',
  documentSchema: settingsDocumentSchema,
  decode(document = { version: FORMAT_VERSION }, defaults) {
    const stored = document.value ?? defaults;
    const fields = settingsSchema.keyof().options;
    const invalid = fields.filter((field) => !settingsSchema.shape[field].safeParse(stored[field]).success);
    const pick = (source: typeof stored, names: typeof fields) =>
      Object.fromEntries(names.map((name) => [name, source[name]]));
    return {
      value: { ...stored, ...pick(defaults, invalid) } as Settings,
      encode(value) {
        const untouched = invalid.filter((field) => value[field] === defaults[field]);
        return { ...document, value: { ...value, ...pick(stored, untouched) } };
      },
    };
  },
};

export const CODECS: { readonly [Name in Collection]: Codec<Garden[Name]> } = {
  settings: settingsCodec,
  beds: listCodec('beds', bedSchema),
  customPlants: listCodec('plants.custom', plantSchema),
  plantings: listCodec('plantings', plantingSchema),
  harvests: listCodec('harvests', harvestSchema),
  drafts: listCodec('drafts', planChangesSchema),
};

export const COLLECTIONS = Object.keys(CODECS) as Collection[];
