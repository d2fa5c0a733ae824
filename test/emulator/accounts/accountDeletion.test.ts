import {
  finishAccountDeletion,
  resumeAccountDeletions,
  startAccountDeletion,
} from '../../../functions/src/accounts/accountDeletion';
import { stackAuth } from '../support/callables';
import { createIsolatedServer } from '../support/isolatedServer';
import {
  countStoredFiles,
  mediaRemover,
  readAllDocuments,
  storeConversation,
  storeMember,
} from './memberFixtures';

const NOW = Date.parse('2027-01-15T12:00:00Z');

let server;
let member;
let partner;
let buyingPath;
let sellingPath;

beforeEach(async () => {
  server = createIsolatedServer({
    auth: stackAuth,
    mediaRemover,
    getNow: () => NOW,
  });
  member = await storeMember(server, 'Alžbeta Odchádzajúca');
  partner = await storeMember(server, 'Peter Zostávajúci');
  buyingPath = await storeConversation(server.db, member, partner);
  sellingPath = await storeConversation(server.db, partner, member);
});

const startDeletion = (authenticatedAt = NOW) =>
  startAccountDeletion(server, { userId: member.userId, authenticatedAt });

const deleteMember = async () => {
  await startDeletion();
  await finishAccountDeletion(server, member.userId);
};

const readFields = async path => (await server.db.doc(path).get()).data();

const findPersonalData = async ({ displayName, email, photoIds }) => {
  const databaseText = JSON.stringify(await readAllDocuments(server.db));
  return [displayName, email, photoIds.listing, photoIds.chat].filter(value =>
    databaseText.includes(value),
  );
};

it('refuses a password entry older than five minutes', async () => {
  await expect(startDeletion(NOW - 300_001)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  expect(await readFields(`users/${member.userId}`)).not.toHaveProperty(
    'deleted',
  );
});

it('first reduces the user document to its deleted flag', async () => {
  await startDeletion();
  expect(await readFields(`users/${member.userId}`)).toEqual({ deleted: true });
});

it('leaves no name, e-mail or photo id anywhere in the database', async () => {
  expect(await findPersonalData(member)).toHaveLength(4);
  await deleteMember();
  expect(await findPersonalData(member)).toEqual([]);
});

it("removes all of the member's files from the media store, and no others", async () => {
  await deleteMember();
  expect(await countStoredFiles(member)).toBe(0);
  expect(await countStoredFiles(partner)).toBe(3);
});

it("deletes exactly the member's private documents", async () => {
  const initialPaths = Object.keys(await readAllDocuments(server.db));
  await deleteMember();
  const documents = await readAllDocuments(server.db);
  const { userId, photoIds } = member;
  expect(new Set(initialPaths.filter(path => !documents[path]))).toEqual(
    new Set([
      `users/${userId}/devices/phone`,
      `users/${userId}/blocks/stranger`,
      `favorites/${userId}`,
      `photos/${photoIds.listing}`,
      `votes/2027-01_${userId}`,
      `${buyingPath}/reads/${userId}`,
      `${sellingPath}/reads/${userId}`,
    ]),
  );
});

it("keeps the other party's name, e-mail and photos", async () => {
  await deleteMember();
  expect(await findPersonalData(partner)).toHaveLength(4);
});

it('keeps an emptied listing, so that nobody can take over its id', async () => {
  await deleteMember();
  expect(await readFields(`listings/${member.listingId}`)).toMatchObject({
    sellerId: member.userId,
    status: 'deleted',
    title: '',
    town: '',
  });
});

it('keeps the text of messages', async () => {
  await deleteMember();
  expect(await readFields(`${buyingPath}/messages/fromBuyer`)).toMatchObject({
    text: 'Dobrý deň',
    photo: null,
  });
});

it('closes the conversations on both sides of a sale', async () => {
  await deleteMember();
  expect((await readFields(buyingPath)).closedAt).not.toBeNull();
  expect((await readFields(sellingPath)).closedAt).not.toBeNull();
});

it('keeps the closing time of a conversation that was already closed', async () => {
  await server.db.doc(sellingPath).update({ closedAt: new Date(5000) });
  await deleteMember();
  expect((await readFields(sellingPath)).closedAt.toMillis()).toBe(5000);
});

it('finishes a deletion whose trigger never ran', async () => {
  await startDeletion();
  await resumeAccountDeletions(server);
  expect(await findPersonalData(member)).toEqual([]);
});

it('finishes a deletion that a media store outage interrupted', async () => {
  const failingRemover = {
    removeAllOwnedBy: () => Promise.reject(new Error('outage')),
  };
  await startDeletion();
  await expect(
    finishAccountDeletion(
      { ...server, mediaRemover: failingRemover },
      member.userId,
    ),
  ).rejects.toThrow('outage');

  await resumeAccountDeletions(server);
  expect(await countStoredFiles(member)).toBe(0);
  expect(await readFields(`accountDeletions/${member.userId}`)).toBeUndefined();
});

it('deletes an Auth user that outlived the callable', async () => {
  await finishAccountDeletion(server, member.userId);
  await expect(stackAuth.getUser(member.userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});
