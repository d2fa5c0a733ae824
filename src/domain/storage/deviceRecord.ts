import { z } from 'zod';

import { DomainError } from '../models/errors';
import type { KeyValueStorage } from '../ports/devicePorts';

/** A value saved on the device as `{version, state}` JSON. */
export interface DeviceRecord<State> {
  key: string;
  version: number;
  /** Must also parse the state of every earlier version. */
  schema: z.ZodType<State>;
}

export interface RecordStorage<State> {
  /**
   * Resolves to null when the record is absent or damaged. Rejects with
   * `storageReadFailed` when the storage fails or holds a newer version.
   */
  read(): Promise<State | null>;
  /** Rejects after a failed `read`, so that the unread record is not overwritten. */
  write(state: State): Promise<void>;
  /** Removes the record, even an unread one. It needs no free space. */
  remove(): Promise<void>;
}

const envelopeSchema = z.object({ version: z.int(), state: z.unknown() });

/** Returns null when `text` is not valid JSON. */
export const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

export const createRecordStorage = <State>(
  storage: KeyValueStorage,
  { key, version, schema }: DeviceRecord<State>,
): RecordStorage<State> => {
  let readError: DomainError | null = null;

  const readState = async (): Promise<State | null> => {
    // One retry covers a transient storage error.
    const text = await storage.getItem(key).catch(() => storage.getItem(key));
    const envelope = envelopeSchema.safeParse(text && parseJson(text)).data;
    if (!envelope) {
      return null;
    }
    if (envelope.version > version) {
      throw new Error(`version ${envelope.version} is newer than ${version}`);
    }
    return schema.safeParse(envelope.state).data ?? null;
  };

  return {
    read: async () => {
      readError = null;
      try {
        return await readState();
      } catch (error) {
        readError = new DomainError(
          'storageReadFailed',
          `Cannot read key ${key}: ${String(error)}`,
        );
        throw readError;
      }
    },
    write: async state => {
      if (readError) {
        throw readError;
      }
      try {
        await storage.setItem(key, JSON.stringify({ version, state }));
      } catch (error) {
        throw new DomainError(
          'storageWriteFailed',
          `Cannot write key ${key}: ${String(error)}`,
        );
      }
    },
    remove: () => {
      readError = null;
      return storage.removeItem(key);
    },
  };
};

/** An array schema that drops damaged items and keeps the others. */
export const buildLenientArraySchema = <Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Item[]> =>
  z
    .array(itemSchema.nullable().catch(null))
    .transform(items => items.filter(item => item !== null));
