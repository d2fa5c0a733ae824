import { initializeTestEnvironment } from '@firebase/rules-unit-testing';

import {
  LOOPBACK_HOST,
  PROJECT_ID,
  STACK_PORTS,
} from '../../../dev/stack/stackConfig';
import { deleteAccountContract } from '../../../src/domain/models/callables/deleteAccount';
import { buildListingDocument } from '../../support/listingBuilders';
import { waitUntil } from '../../support/waitUntil';
import {
  createDeletedMember,
  createGuest,
  createMember,
  stackAuth,
  stackDb,
} from '../support/callables';

/** Several triggers start cold, one after another, behind those of the seed. */
const TRIGGER_CHAIN_TIMEOUT_MS = 90_000;

it.each([
  ['a guest', createGuest, {}, 'unauthenticated'],
  ['a deleted member', createDeletedMember, {}, 'permissionDenied'],
  ["another member's id", createMember, { userId: 'other' }, 'invalidInput'],
  [
    'oversized input',
    createMember,
    { note: 'x'.repeat(100_000) },
    'invalidInput',
  ],
])('refuses %s', async (_name, createCaller, request, failureCode) => {
  const caller = await createCaller();
  expect(await caller.call(deleteAccountContract, request)).toEqual({
    failureCode,
  });
});

it('has deleted the Auth user when it responds', async () => {
  const member = await createMember();
  expect(await member.call(deleteAccountContract, {})).toEqual({
    response: null,
  });
  await expect(stackAuth.getUser(member.userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

describe.each([
  ['seller', 'buyer'],
  ['buyer', 'seller'],
])('after the %s is deleted, the %s', (deletedRole, remainingRole) => {
  let environment;
  let remainingUserId;
  let conversationRef;

  const readConversation = async () => (await conversationRef.get()).data();

  beforeAll(async () => {
    const parties = {
      buyer: await createMember(),
      seller: await createMember(),
    };
    const deletedMember = parties[deletedRole];
    remainingUserId = parties[remainingRole].userId;
    const listing = await stackDb.collection('listings').add(
      buildListingDocument({
        sellerId: parties.seller.userId,
        title: 'Stolná lampa',
      }),
    );
    const path = `conversations/${listing.id}_${parties.buyer.userId}`;
    await stackDb.collection(`${path}/messages`).add({
      senderId: deletedMember.userId,
      text: 'Dobrý deň',
      photo: null,
      sentAt: new Date(),
    });
    environment = await initializeTestEnvironment({
      projectId: PROJECT_ID,
      firestore: { host: LOOPBACK_HOST, port: STACK_PORTS.test.firestore },
    });
    conversationRef = environment
      .authenticatedContext(remainingUserId)
      .firestore()
      .doc(path);
    // A client that has read a document as missing can keep reporting it so.
    await waitUntil(
      async () =>
        expect((await stackDb.doc(path).get()).get('unreadUserIds')).toEqual([
          remainingUserId,
        ]),
      TRIGGER_CHAIN_TIMEOUT_MS,
    );

    await deletedMember.call(deleteAccountContract, {});
    const deletionRef = stackDb.doc(`accountDeletions/${deletedMember.userId}`);
    await waitUntil(async () =>
      expect((await deletionRef.get()).exists).toBe(false),
    );
  }, TRIGGER_CHAIN_TIMEOUT_MS);

  afterAll(async () => {
    const { listingId } = await readConversation();
    await stackDb.doc(`listings/${listingId}`).delete();
    await environment.cleanup();
  });

  it('still reads the messages', async () => {
    const { docs } = await conversationRef.collection('messages').get();
    expect(docs.map(message => message.get('text'))).toEqual(['Dobrý deň']);
  });

  it('clears the badge of the closed, anonymized conversation', async () => {
    const { lastMessageAt } = await readConversation();
    await conversationRef
      .collection('reads')
      .doc(remainingUserId)
      .set({ readAt: lastMessageAt });
    await waitUntil(async () =>
      expect(await readConversation()).toMatchObject({
        unreadUserIds: [],
        [`${deletedRole}Name`]: null,
        closedAt: expect.anything(),
      }),
    );
  });
});
