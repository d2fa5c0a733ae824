import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { addHours } from 'date-fns';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { LIMITS } from '../../../src/domain/models/limits';
import {
  ALL_ACTORS,
  buildUserDocument,
  getClient,
  markUserDeleted,
  setUpRulesEnvironment,
  storeDocuments,
} from './support/rulesEnvironment';
import {
  buildMaximumRows,
  buildMinimumRows,
  buildText,
  describeAccess,
  describeVerdicts,
} from './support/ruleTables';

setUpRulesEnvironment();

const createProfile = (db, userId, overrides = {}) =>
  setDoc(doc(db, 'users', userId), {
    displayName: 'Jana',
    createdAt: serverTimestamp(),
    ...overrides,
  });

describeAccess('getting a profile', ALL_ACTORS, db =>
  getDoc(doc(db, 'users/owner')),
);
describeAccess('listing profiles', [], db => getDocs(collection(db, 'users')));
describeAccess('creating the profile of another uid', [], db =>
  createProfile(db, 'newUser'),
);
describeAccess('creating a profile again', [], db =>
  createProfile(db, 'owner'),
);
describeAccess('renaming a profile', ['owner'], db =>
  updateDoc(doc(db, 'users/owner'), { displayName: 'Janka' }),
);
describeAccess('granting a role', [], db =>
  updateDoc(doc(db, 'users/owner'), { role: 'moderator' }),
);
describeAccess('deleting a profile', [], db =>
  deleteDoc(doc(db, 'users/owner')),
);

const buildName = length => ({ displayName: buildText(length) });
const FIELD_ROWS = [
  ...buildMinimumRows('a name length', LIMITS.displayNameMinLength, buildName),
  ...buildMaximumRows('a name length', LIMITS.displayNameMaxLength, buildName),
  ['denies', 'a blank name', { displayName: '    ' }],
  ['denies', 'a numeric name', { displayName: 1234 }],
  ['denies', 'a chosen createdAt', { createdAt: new Date(0) }],
  ['denies', 'a role', { role: 'moderator' }],
  ['denies', 'the deleted flag', { deleted: false }],
  ['denies', 'an unknown field', { premium: true }],
];

describeVerdicts(
  'sign-up',
  overrides => createProfile(getClient('newUser'), 'newUser', overrides),
  FIELD_ROWS,
);
describeVerdicts(
  'a profile update',
  fields => updateDoc(doc(getClient('owner'), 'users/owner'), fields),
  FIELD_ROWS,
);

test.each([
  'listingsPausedUntil',
  'conversationsPausedUntil',
  'reportsPausedUntil',
])('a member cannot remove %s', async field => {
  await storeDocuments({
    'users/owner': buildUserDocument({ [field]: addHours(Date.now(), 1) }),
  });
  await assertFails(
    updateDoc(doc(getClient('owner'), 'users/owner'), {
      [field]: deleteField(),
    }),
  );
});

test('a profile with server-only fields can be renamed', async () => {
  await assertSucceeds(
    updateDoc(doc(getClient('moderator'), 'users/moderator'), {
      displayName: 'Eva',
    }),
  );
});

test('a deleted member cannot recreate their profile', async () => {
  await markUserDeleted('owner');
  await assertFails(createProfile(getClient('owner'), 'owner'));
});
