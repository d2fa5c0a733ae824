import { setImmediate as waitForNextTask } from 'node:timers/promises';

import { createOutbox } from '../../../src/data/outbox/createOutbox';
import { createSenders } from '../../../src/data/outbox/createSenders';
import { createClient } from '../rules/support/rulesEnvironment';

/**
 * One run of the app: a Firestore client, the senders and the outbox. Every
 * send goes through `interceptSend`. After `kill`, no pending call completes.
 */
export const createAppProcess = ({
  userId,
  storage,
  photoFiles,
  mediaStore,
  crashReporter,
  interceptSend,
}) => {
  const db = createClient(userId);
  const senders = createSenders({ db, mediaStore, photoFiles });
  let isKilled = false;
  let notifyKilled;
  const killed = new Promise(resolve => {
    notifyKilled = resolve;
  });

  const blockIfKilled = () => (isKilled ? new Promise(() => {}) : undefined);

  const sendOperation = async (senderId, operation) => {
    await blockIfKilled();
    const send = () =>
      senders[operation.kind](senderId, operation).finally(blockIfKilled);
    return interceptSend(operation, send).finally(blockIfKilled);
  };

  const outbox = createOutbox({
    crashReporter,
    senders: Object.fromEntries(
      Object.keys(senders).map(kind => [kind, sendOperation]),
    ),
    storage: {
      ...storage,
      // As on a phone, a write completes in a later task, so a kill can lose it.
      setItem: async (key, value) => {
        await waitForNextTask();
        await blockIfKilled();
        return storage.setItem(key, value);
      },
    },
  });

  return {
    outbox,
    killed,
    started: outbox
      .load()
      .then(() => outbox.setConnection({ userId, isOnline: true })),
    dropConnection: async () => {
      outbox.setConnection({ userId, isOnline: false });
      await db.disableNetwork().finally(blockIfKilled);
      await db.enableNetwork().finally(blockIfKilled);
      outbox.setConnection({ userId, isOnline: true });
    },
    kill: () => {
      isKilled = true;
      notifyKilled();
      return db.terminate();
    },
  };
};
