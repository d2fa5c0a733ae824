import { z } from 'zod';

import { DomainError } from '../models/errors';
import type { KeyValueStorage } from '../ports/devicePorts';

/** A value saved on the device as `{version, state}` JSON. */
export interface DeviceRecord<State> {
  key: string;
  version: number;
  schema: z.ZodType<State>;
}

/** Resolves to null when the record is absent, unreadable or damaged. */
export const readRecord = async <State>(
  storage: KeyValueStorage,
  record: DeviceRecord<State>,
): Promise<State | null> => {
  try {
    const stored = JSON.parse((await storage.getItem(record.key)) ?? 'null');
    return stored?.version === record.version
      ? record.schema.parse(stored.state)
      : null;
  } catch {
    return null;
  }
};

export const writeRecord = async <State>(
  storage: KeyValueStorage,
  record: DeviceRecord<State>,
  state: State,
): Promise<void> => {
  try {
    await storage.setItem(
      record.key,
      JSON.stringify({ version: record.version, state }),
    );
  } catch (error) {
    throw new DomainError(
      'storageWriteFailed',
      `Cannot write key ${record.key}: ${String(error)}`,
    );
  }
};

/** An array schema that drops damaged items and keeps the others. */
export const buildLenientArraySchema = <Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Item[]> =>
  z
    .array(itemSchema.nullable().catch(null))
    .transform(items => items.filter(item => item !== null));
