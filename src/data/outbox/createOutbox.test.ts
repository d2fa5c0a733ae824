import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { DomainError } from '../../domain/models/errors';
import { createOutbox, outboxRecord, RECONNECT_DELAY_MS } from './createOutbox';

jest.useFakeTimers();

const ONLINE = { userId: 'anna', isOnline: true };
const REFUSAL = new DomainError('permissionDenied', 'refused');

const buildMessage = (text, conversationId = 'listing_anna') => ({
  kind: 'sendMessage',
  conversationId,
  messageId: text,
  text,
  photo: null,
});

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

const startOutbox = async ({
  storage = createMemoryStorage(),
  connection = ONLINE,
} = {}) => {
  const sendOperation = jest.fn().mockResolvedValue(undefined);
  const outbox = createOutbox({
    storage,
    senders: { sendMessage: sendOperation, changeListingStatus: sendOperation },
    crashReporter: { reportError: jest.fn() },
  });
  await outbox.load();
  outbox.setConnection(connection);
  const enqueueAll = async (...operations) => {
    for (const operation of operations) {
      await outbox.enqueue('anna', operation);
    }
    await flushPromises();
  };
  const getSentTexts = () =>
    sendOperation.mock.calls.map(([, operation]) => operation.text);
  return { outbox, storage, sendOperation, enqueueAll, getSentTexts };
};

const saveOfflineMessages = async (...texts) => {
  const { storage, enqueueAll } = await startOutbox({
    connection: { ...ONLINE, isOnline: false },
  });
  await enqueueAll(...texts.map(text => buildMessage(text)));
  return storage;
};

it('removes an entry on acknowledgement', async () => {
  const { outbox, enqueueAll } = await startOutbox();
  await enqueueAll(buildMessage('first'));
  expect(outbox.getEntries()).toEqual([]);
});

it('sends saved entries in order after a restart', async () => {
  const { getSentTexts } = await startOutbox({
    storage: await saveOfflineMessages('first', 'second'),
  });
  await flushPromises();
  expect(getSentTexts()).toEqual(['first', 'second']);
});

it("does not send another member's entries", async () => {
  const { getSentTexts } = await startOutbox({
    storage: await saveOfflineMessages('first'),
    connection: { ...ONLINE, userId: 'boris' },
  });
  await flushPromises();
  expect(getSentTexts()).toEqual([]);
});

it('holds only its own conversation behind a refused message', async () => {
  const { sendOperation, enqueueAll, getSentTexts } = await startOutbox();
  sendOperation.mockRejectedValueOnce(REFUSAL);
  await enqueueAll(
    buildMessage('refused'),
    buildMessage('held'),
    buildMessage('other', 'sofa_anna'),
  );
  expect(getSentTexts()).toEqual(['refused', 'other']);
});

it.each([
  ['retry', ['refused', 'refused', 'held']],
  ['discard', ['refused', 'held']],
])('resumes the queue after %s', async (method, expectedTexts) => {
  const { outbox, sendOperation, enqueueAll, getSentTexts } =
    await startOutbox();
  sendOperation.mockRejectedValueOnce(REFUSAL);
  await enqueueAll(buildMessage('refused'), buildMessage('held'));
  outbox[method](outbox.getEntries()[0].id);
  await flushPromises();
  expect(getSentTexts()).toEqual(expectedTexts);
});

it('sends again after a dropped connection', async () => {
  const { sendOperation, enqueueAll, getSentTexts } = await startOutbox();
  sendOperation.mockRejectedValueOnce(new DomainError('offline', 'dropped'));
  await enqueueAll(buildMessage('first'));
  await jest.advanceTimersByTimeAsync(RECONNECT_DELAY_MS);
  expect(getSentTexts()).toEqual(['first', 'first']);
});

it('drops a refused status change and reports its failure', async () => {
  const { outbox, sendOperation, enqueueAll } = await startOutbox();
  const handleSettled = jest.fn();
  outbox.onSettled(handleSettled);
  sendOperation.mockRejectedValueOnce(REFUSAL);
  await enqueueAll({
    kind: 'changeListingStatus',
    listingId: 'sofa',
    status: 'sold',
  });
  expect(handleSettled.mock.calls[0][0].failure.code).toBe('permissionDenied');
  expect(outbox.getEntries()).toEqual([]);
});

it('rejects and sends nothing when the storage is full', async () => {
  const storage = {
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error('disk full')),
  };
  const { outbox, enqueueAll, getSentTexts } = await startOutbox({ storage });
  await expect(enqueueAll(buildMessage('first'))).rejects.toMatchObject({
    code: 'storageWriteFailed',
  });
  expect(outbox.getEntries()).toEqual([]);
  expect(getSentTexts()).toEqual([]);
});

it('keeps the intact entries beside a damaged one', async () => {
  const storage = await saveOfflineMessages('damaged', 'intact');
  storage.items.set(
    outboxRecord.key,
    storage.items.get(outboxRecord.key).replace('sendMessage', 'junk'),
  );
  const { getSentTexts } = await startOutbox({ storage });
  await flushPromises();
  expect(getSentTexts()).toEqual(['intact']);
});

it('saves the removal of a delivered entry before a settle handler runs', async () => {
  const { outbox, storage, enqueueAll } = await startOutbox();
  const readSavedEntries = jest.fn(
    () => JSON.parse(storage.items.get(outboxRecord.key)).state,
  );
  outbox.onSettled(readSavedEntries);
  await enqueueAll(buildMessage('first'));
  expect(readSavedEntries).toHaveReturnedWith([]);
});

it('keeps the saved entries through a start that cannot read them', async () => {
  const storage = await saveOfflineMessages('saved');
  const unreadOutbox = createOutbox({
    storage: { ...storage, getItem: () => Promise.reject(new Error('locked')) },
    crashReporter: { reportError: jest.fn() },
  });
  await expect(unreadOutbox.load()).rejects.toThrow('locked');
  await expect(
    unreadOutbox.enqueue('anna', buildMessage('refused')),
  ).rejects.toMatchObject({ code: 'storageReadFailed' });

  const { getSentTexts } = await startOutbox({ storage });
  await flushPromises();
  expect(getSentTexts()).toEqual(['saved']);
});
