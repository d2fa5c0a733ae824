import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { addHours } from 'date-fns';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { LIMITS } from '../../../src/domain/models/limits';
import {
  isPublicStatus,
  LISTING_STATUSES,
} from '../../../src/domain/models/listing';
import {
  CONVERSATION_DOCUMENTS,
  CONVERSATION_PATH,
  NEW_CONVERSATION_PATH,
  PARTIES,
} from './support/conversationFixtures';
import { buildOwnerListing } from './support/listingFixtures';
import {
  buildUserDocument,
  getClient,
  markUserDeleted,
  setUpRulesEnvironment,
  storeDocuments,
} from './support/rulesEnvironment';
import {
  buildMaximumRows,
  buildText,
  describeAccess,
  describeVerdicts,
} from './support/ruleTables';

const MESSAGE_PATH = `${CONVERSATION_PATH}/messages/first`;

const buildMessage = (senderId, overrides = {}) => ({
  senderId,
  text: 'Je to ešte voľné?',
  photo: null,
  sentAt: serverTimestamp(),
  ...overrides,
});

setUpRulesEnvironment({
  ...CONVERSATION_DOCUMENTS,
  [MESSAGE_PATH]: buildMessage('otherParty', { sentAt: new Date(0) }),
});

const sendMessage = (senderId, conversationPath, overrides = {}) =>
  setDoc(
    doc(getClient(senderId), conversationPath, 'messages/next'),
    buildMessage(senderId, overrides),
  );

describeAccess('getting a message', PARTIES, db =>
  getDoc(doc(db, MESSAGE_PATH)),
);
describeAccess('listing messages', PARTIES, db =>
  getDocs(collection(db, CONVERSATION_PATH, 'messages')),
);
describeAccess('listing the messages of all conversations', [], db =>
  getDocs(collectionGroup(db, 'messages')),
);
describeAccess('listing messages before the conversation exists', PARTIES, db =>
  getDocs(collection(db, NEW_CONVERSATION_PATH, 'messages')),
);
describeAccess('getting a missing message', PARTIES, db =>
  getDoc(doc(db, NEW_CONVERSATION_PATH, 'messages/missing')),
);
describeAccess('sending a message', PARTIES, (_db, actor) =>
  sendMessage(actor, CONVERSATION_PATH),
);
describeAccess('sending the first message', ['otherParty'], (_db, actor) =>
  sendMessage(actor, NEW_CONVERSATION_PATH),
);
describeAccess('replaying a message', [], db =>
  setDoc(doc(db, MESSAGE_PATH), buildMessage('otherParty')),
);
describeAccess('editing a message', [], db =>
  updateDoc(doc(db, MESSAGE_PATH), { text: 'Iný text' }),
);
describeAccess('deleting a message', [], db =>
  deleteDoc(doc(db, MESSAGE_PATH)),
);

const buildAttachment = (overrides = {}) => ({
  photo: { id: 'otherParty_photo', width: 1200, height: 900, ...overrides },
});

describeVerdicts(
  'message fields',
  overrides => sendMessage('otherParty', CONVERSATION_PATH, overrides),
  [
    ...buildMaximumRows('a text length', LIMITS.messageMaxLength, length => ({
      text: buildText(length),
    })),
    ['allows', 'text with a photo', buildAttachment()],
    ['allows', 'a photo without text', { ...buildAttachment(), text: '' }],
    ['denies', 'empty text without a photo', { text: '' }],
    ['denies', 'blank text without a photo', { text: ' \n ' }],
    ...buildMaximumRows('a photo width', LIMITS.photoMaxSidePixels, width =>
      buildAttachment({ width }),
    ),
    [
      'denies',
      "another member's photo",
      buildAttachment({ id: 'owner_photo' }),
    ],
    ['denies', 'an unknown photo field', buildAttachment({ caption: 'Rám' })],
    ['denies', 'a forged sender', { senderId: 'owner' }],
    ['denies', 'a chosen sentAt', { sentAt: new Date(0) }],
    ['denies', 'an unknown field', { readAt: serverTimestamp() }],
  ],
);

describeVerdicts('the conversation id', sendMessage, [
  [
    'allows',
    'any member as the buyer',
    'stranger',
    'conversations/bike_stranger',
  ],
  ['denies', 'the seller as the buyer', 'owner', 'conversations/bike_owner'],
  ['denies', 'a missing listing', 'stranger', 'conversations/missing_stranger'],
  ['denies', 'a third part', 'stranger', 'conversations/bike_stranger_2'],
  [
    'denies',
    'a buyer without a user document',
    'newUser',
    'conversations/bike_newUser',
  ],
]);

describe.each([
  ['owner', 'otherParty'],
  ['otherParty', 'owner'],
])('the %s', (senderId, recipientId) => {
  const storeStatus = status =>
    storeDocuments({ 'listings/bike': buildOwnerListing({ status }) });

  describeVerdicts(
    'sending, by listing status',
    async status => {
      await storeStatus(status);
      await sendMessage(senderId, CONVERSATION_PATH);
    },
    LISTING_STATUSES.map(status => [
      isPublicStatus(status) ? 'allows' : 'denies',
      status,
      status,
    ]),
  );

  test.each(LISTING_STATUSES)(
    'reads the thread while the listing is %s',
    async status => {
      await storeStatus(status);
      await assertSucceeds(getDoc(doc(getClient(senderId), MESSAGE_PATH)));
    },
  );

  test('cannot message a member who blocked them', async () => {
    await storeDocuments({
      [`users/${recipientId}/blocks/${senderId}`]: { createdAt: new Date() },
    });
    await assertFails(sendMessage(senderId, CONVERSATION_PATH));
  });

  test('cannot message a member whom they blocked', async () => {
    await storeDocuments({
      [`users/${senderId}/blocks/${recipientId}`]: { createdAt: new Date() },
    });
    await assertFails(sendMessage(senderId, CONVERSATION_PATH));
  });

  test('cannot message a deleted member', async () => {
    await markUserDeleted(recipientId);
    await assertFails(sendMessage(senderId, CONVERSATION_PATH));
  });
});

describeVerdicts(
  'conversationsPausedUntil',
  async (hours, conversationPath) => {
    await storeDocuments({
      'users/otherParty': buildUserDocument({
        conversationsPausedUntil: addHours(Date.now(), hours),
      }),
    });
    await sendMessage('otherParty', conversationPath);
  },
  [
    ['denies', 'a new conversation during the pause', 1, NEW_CONVERSATION_PATH],
    [
      'allows',
      'an existing conversation during the pause',
      1,
      CONVERSATION_PATH,
    ],
    ['allows', 'a new conversation after the pause', -1, NEW_CONVERSATION_PATH],
  ],
);
