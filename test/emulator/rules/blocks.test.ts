import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';

import { getClient, setUpRulesEnvironment } from './support/rulesEnvironment';
import { describeAccess, describeVerdicts } from './support/ruleTables';

const BLOCK_PATH = 'users/owner/blocks/otherParty';

setUpRulesEnvironment({ [BLOCK_PATH]: { createdAt: new Date() } });

const blockUser = (db, userId, overrides = {}) =>
  setDoc(doc(db, 'users/owner/blocks', userId), {
    createdAt: serverTimestamp(),
    ...overrides,
  });

describeAccess('getting a block', ['owner'], db => getDoc(doc(db, BLOCK_PATH)));
describeAccess('listing blocks', ['owner'], db =>
  getDocs(collection(db, 'users/owner/blocks')),
);
describeAccess('blocking', ['owner'], db => blockUser(db, 'stranger'));
describeAccess('unblocking', ['owner'], db => deleteDoc(doc(db, BLOCK_PATH)));

describeVerdicts(
  'a block',
  (userId, overrides) => blockUser(getClient('owner'), userId, overrides),
  [
    ['allows', 'an already blocked member', 'otherParty'],
    ['denies', 'the own uid', 'owner'],
    ['denies', 'a malformed uid', 'not_a_uid'],
    ['denies', 'a chosen createdAt', 'stranger', { createdAt: new Date(0) }],
    ['denies', 'an unknown field', 'stranger', { note: 'spam' }],
  ],
);
