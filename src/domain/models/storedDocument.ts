import type { z } from 'zod';

/** What the client SDK's and the Admin SDK's snapshots have in common. */
export interface StoredDocument {
  id: string;
  data(): Record<string, unknown> | undefined;
}

const isTimestamp = (value: unknown): value is { toMillis(): number } =>
  typeof value === 'object' &&
  value !== null &&
  'toMillis' in value &&
  typeof value.toMillis === 'function';

/**
 * Maps a document to a domain model, with top-level timestamps as epoch ms.
 * Returns null for a missing or malformed document.
 */
export const parseDocument = <Model>(
  schema: z.ZodType<Model>,
  snapshot: StoredDocument,
): Model | null => {
  const storedFields = snapshot.data();
  if (!storedFields) {
    return null;
  }
  const fields: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(storedFields)) {
    fields[name] = isTimestamp(value) ? value.toMillis() : value;
  }
  return schema.safeParse({ ...fields, id: snapshot.id }).data ?? null;
};

/** Skips malformed documents, so that one of them cannot fail a whole list. */
export const parseDocuments = <Model>(
  schema: z.ZodType<Model>,
  snapshots: StoredDocument[],
): Model[] =>
  snapshots
    .map(snapshot => parseDocument(schema, snapshot))
    .filter(model => model !== null);
