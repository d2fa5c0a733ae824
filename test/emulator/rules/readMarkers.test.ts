import { assertSucceeds } from '@firebase/rules-unit-testing';
import { addHours } from 'date-fns';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';

import {
  CONVERSATION_DOCUMENTS,
  CONVERSATION_PATH,
  NEW_CONVERSATION_PATH,
  PARTIES,
} from './support/conversationFixtures';
import { buildOwnerListing } from './support/listingFixtures';
import {
  getClient,
  setUpRulesEnvironment,
  storeDocuments,
} from './support/rulesEnvironment';
import { describeAccess, describeVerdicts } from './support/ruleTables';

const SELLER_MARKER_PATH = `${CONVERSATION_PATH}/reads/owner`;
const STORED_READ_AT = addHours(Date.now(), -2);
const LATER_READ_AT = addHours(Date.now(), -1);

setUpRulesEnvironment({
  ...CONVERSATION_DOCUMENTS,
  [SELLER_MARKER_PATH]: { readAt: STORED_READ_AT },
});

const saveMarker = (db, path, overrides = {}) =>
  setDoc(doc(db, path), { readAt: LATER_READ_AT, ...overrides });

describeAccess('getting a marker', PARTIES, db =>
  getDoc(doc(db, SELLER_MARKER_PATH)),
);
describeAccess('listing markers', PARTIES, db =>
  getDocs(collection(db, CONVERSATION_PATH, 'reads')),
);
describeAccess('getting a marker before the conversation exists', PARTIES, db =>
  getDoc(doc(db, NEW_CONVERSATION_PATH, 'reads/owner')),
);
describeAccess("updating the seller's marker", ['owner'], db =>
  saveMarker(db, SELLER_MARKER_PATH),
);
describeAccess("creating the buyer's marker", ['otherParty'], db =>
  saveMarker(db, `${CONVERSATION_PATH}/reads/otherParty`),
);
describeAccess('saving a marker under the own uid', PARTIES, (db, actor) =>
  saveMarker(db, `${CONVERSATION_PATH}/reads/${actor}`),
);
describeAccess('deleting a marker', [], db =>
  deleteDoc(doc(db, SELLER_MARKER_PATH)),
);

describeVerdicts(
  'marker fields',
  overrides => saveMarker(getClient('owner'), SELLER_MARKER_PATH, overrides),
  [
    ['allows', 'an unchanged readAt', { readAt: STORED_READ_AT }],
    ['allows', 'the server time', { readAt: serverTimestamp() }],
    ['denies', 'an earlier readAt', { readAt: addHours(STORED_READ_AT, -1) }],
    ['denies', 'a readAt in the future', { readAt: addHours(Date.now(), 1) }],
    ['denies', 'a numeric readAt', { readAt: LATER_READ_AT.getTime() }],
    ['denies', 'an unknown field', { unreadCount: 0 }],
  ],
);

test('a thread can be marked as read after the sale', async () => {
  await storeDocuments({
    'listings/bike': buildOwnerListing({ status: 'sold' }),
  });
  await assertSucceeds(saveMarker(getClient('owner'), SELLER_MARKER_PATH));
});
