import { z } from 'zod';

import { failureSchema } from '../models/errors';
import { timeSchema } from '../models/time';
import type { Unsubscribe } from '../ports/subscription';
import {
  markConversationReadSchema,
  sendMessageSchema,
} from './chatOperations';
import { changeFavoritesSchema } from './favoriteOperations';
import {
  changeListingStatusSchema,
  editListingSchema,
  publishListingSchema,
} from './listingOperations';

export const outboxEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  createdAt: timeSchema,
  /** Null while the entry is pending. */
  failure: failureSchema.nullable(),
  operation: z.discriminatedUnion('kind', [
    publishListingSchema,
    editListingSchema,
    changeListingStatusSchema,
    changeFavoritesSchema,
    sendMessageSchema,
    markConversationReadSchema,
  ]),
});

export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type Operation = OutboxEntry['operation'];
export type OperationKind = Operation['kind'];
export type OperationOf<Kind extends OperationKind> = Extract<
  Operation,
  { kind: Kind }
>;

/** Each sender must be idempotent: an entry is sent again when its acknowledgement is lost. */
export type OperationSenders<Kinds extends OperationKind = OperationKind> = {
  [Kind in Kinds]: (
    userId: string,
    operation: OperationOf<Kind>,
  ) => Promise<void>;
};

/** Writes that survive a restart and reach the server once, in order. */
export interface Outbox {
  /** Reads the saved entries. Call it once, before any other method. */
  load(): Promise<void>;
  /** Sends the entries of `userId` while `isOnline` is true. */
  setConnection(connection: { userId: string | null; isOnline: boolean }): void;
  /** Resolves when the entry is saved on the device; only then clear the input. */
  enqueue(userId: string, operation: Operation): Promise<void>;
  retry(entryId: string): void;
  discard(entryId: string): void;
  clear(): void;
  getEntries(): OutboxEntry[];
  onChange(handler: () => void): Unsubscribe;
  /** Fires before an entry leaves: delivered, or dropped with its `failure` set. */
  onSettled(handler: (entry: OutboxEntry) => void): Unsubscribe;
}
