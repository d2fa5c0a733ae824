import { type Failure, getFailure } from '../../domain/models/errors';
import { createId } from '../../domain/models/ids';
import {
  type OperationKind,
  type OperationOf,
  type OperationSenders,
  type Outbox,
  type OutboxEntry,
  outboxEntrySchema,
} from '../../domain/outbox/Outbox';
import type {
  CrashReporter,
  KeyValueStorage,
} from '../../domain/ports/devicePorts';
import {
  buildLenientArraySchema,
  createRecordStorage,
  type DeviceRecord,
} from '../../domain/storage/deviceRecord';
import { getQueueKey, hasTypedInput } from './queuePolicy';

export const RECONNECT_DELAY_MS = 2000;

export const outboxRecord: DeviceRecord<OutboxEntry[]> = {
  key: 'tumas.outbox',
  version: 1,
  schema: buildLenientArraySchema(outboxEntrySchema),
};

interface OutboxDependencies {
  storage: KeyValueStorage;
  senders: OperationSenders;
  crashReporter: CrashReporter;
}

export const createOutbox = ({
  storage,
  senders,
  crashReporter,
}: OutboxDependencies): Outbox => {
  const recordStorage = createRecordStorage(storage, outboxRecord);
  let entries: OutboxEntry[] = [];
  let connection = { userId: null as string | null, isOnline: false };
  /** Entries that are being saved, being sent, or waiting to reconnect. */
  const busyEntryIds = new Set<string>();
  /** Entries that are still listed while their removal is being saved. */
  const settlingEntryIds = new Set<string>();
  const changeHandlers = new Set<() => void>();
  const settleHandlers = new Set<(entry: OutboxEntry) => void>();

  const writeEntries = (): Promise<void> =>
    recordStorage.write(entries.filter(({ id }) => !settlingEntryIds.has(id)));

  const setEntries = (nextEntries: OutboxEntry[]): void => {
    entries = nextEntries;
    changeHandlers.forEach(handler => handler());
  };

  const saveEntries = (nextEntries: OutboxEntry[]): Promise<void> => {
    setEntries(nextEntries);
    return writeEntries();
  };

  // A lost write here only repeats an idempotent send after a restart.
  const updateEntries = (nextEntries: OutboxEntry[]): void => {
    saveEntries(nextEntries).catch(crashReporter.reportError);
    sendQueueHeads();
  };

  const removeEntry = (entryId: string): void =>
    updateEntries(entries.filter(entry => entry.id !== entryId));

  const setFailure = (entryId: string, failure: Failure | null): void =>
    updateEntries(
      entries.map(entry =>
        entry.id === entryId ? { ...entry, failure } : entry,
      ),
    );

  const settleEntry = async (entry: OutboxEntry): Promise<void> => {
    // Handlers delete the entry's photo files, and a replay would fail without
    // them. The removal is therefore saved before any handler runs.
    settlingEntryIds.add(entry.id);
    await writeEntries().catch(crashReporter.reportError);
    settlingEntryIds.delete(entry.id);

    // The entry is gone when the user signed out while it was being sent.
    if (entries.some(({ id }) => id === entry.id)) {
      settleHandlers.forEach(handler => handler(entry));
      removeEntry(entry.id);
    }
  };

  const sendOperation = async <Kind extends OperationKind>(
    userId: string,
    operation: OperationOf<Kind> & { kind: Kind },
  ): Promise<Failure | null> => {
    const kind: Kind = operation.kind;
    try {
      await senders[kind](userId, operation);
      return null;
    } catch (error) {
      const failure = getFailure(error);
      if (failure.code === 'unknown') {
        crashReporter.reportError(error);
      }
      return failure;
    }
  };

  const sendEntry = async (entry: OutboxEntry): Promise<void> => {
    busyEntryIds.add(entry.id);
    const failure = await sendOperation(entry.userId, entry.operation);
    const isConnectionLost =
      failure !== null && (failure.code === 'offline' || !connection.isOnline);
    if (isConnectionLost) {
      await new Promise(resolve => setTimeout(resolve, RECONNECT_DELAY_MS));
    } else if (failure && hasTypedInput(entry.operation)) {
      setFailure(entry.id, failure);
    } else {
      await settleEntry({ ...entry, failure });
    }
    busyEntryIds.delete(entry.id);
    sendQueueHeads();
  };

  const sendQueueHeads = (): void => {
    if (!connection.isOnline) {
      return;
    }
    const visitedQueueKeys = new Set<string>();
    for (const entry of entries.filter(
      ({ userId }) => userId === connection.userId,
    )) {
      const queueKey = getQueueKey(entry.operation);
      const isQueueHead = !visitedQueueKeys.has(queueKey);
      visitedQueueKeys.add(queueKey);
      if (isQueueHead && !entry.failure && !busyEntryIds.has(entry.id)) {
        sendEntry(entry);
      }
    }
  };

  return {
    load: async () => {
      entries = (await recordStorage.read()) ?? [];
    },
    setConnection: nextConnection => {
      connection = nextConnection;
      sendQueueHeads();
    },
    enqueue: async (userId, operation) => {
      const entry = {
        id: createId(),
        userId,
        createdAt: Date.now(),
        failure: null,
        operation,
      };
      busyEntryIds.add(entry.id);
      try {
        await saveEntries([...entries, entry]);
      } catch (error) {
        await saveEntries(entries.filter(({ id }) => id !== entry.id));
        throw error;
      } finally {
        busyEntryIds.delete(entry.id);
        sendQueueHeads();
      }
    },
    retry: entryId => setFailure(entryId, null),
    discard: removeEntry,
    clear: () => {
      setEntries([]);
      recordStorage.remove().catch(crashReporter.reportError);
    },
    getEntries: () => entries,
    onChange: handler => {
      changeHandlers.add(handler);
      return () => changeHandlers.delete(handler);
    },
    onSettled: handler => {
      settleHandlers.add(handler);
      return () => settleHandlers.delete(handler);
    },
  };
};
