import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
} from 'firebase/firestore';

import { LIMITS } from '../../../src/domain/models/limits';
import {
  getClient,
  setUpRulesEnvironment,
  storeDocuments,
} from './support/rulesEnvironment';
import {
  buildMaximumRows,
  describeAccess,
  describeVerdicts,
} from './support/ruleTables';

const FAVORITES_PATH = 'favorites/owner';
const ENTRY = { savedAt: 1, deviceId: 'phone', priceCents: 100 };

const buildItems = count =>
  Object.fromEntries(
    Array.from({ length: count }, (_, index) => [`listing${index}`, ENTRY]),
  );

setUpRulesEnvironment({ [FAVORITES_PATH]: { items: buildItems(1) } });

const mergeItems = (db, items, path = FAVORITES_PATH) =>
  setDoc(doc(db, path), { items }, { merge: true });

describeAccess('getting favorites', ['owner'], db =>
  getDoc(doc(db, FAVORITES_PATH)),
);
describeAccess('getting missing favorites', ['stranger'], db =>
  getDoc(doc(db, 'favorites/stranger')),
);
describeAccess('listing favorites', [], db =>
  getDocs(collection(db, 'favorites')),
);
describeAccess('adding the first favorite', ['stranger'], db =>
  mergeItems(db, { bike: ENTRY }, 'favorites/stranger'),
);
describeAccess('adding a favorite', ['owner'], db =>
  mergeItems(db, { bike: ENTRY }),
);
describeAccess('removing a favorite', ['owner'], db =>
  mergeItems(db, { listing0: deleteField() }),
);
describeAccess('deleting the document', [], db =>
  deleteDoc(doc(db, FAVORITES_PATH)),
);

describeVerdicts(
  'favorites fields',
  fields => setDoc(doc(getClient('owner'), FAVORITES_PATH), fields),
  [
    ...buildMaximumRows('an item count', LIMITS.maxFavoriteCount, count => ({
      items: buildItems(count),
    })),
    ['denies', 'items that are not a map', { items: ['bike'] }],
    ['denies', 'an unknown field', { items: {}, maxCount: 1000 }],
  ],
);

describeVerdicts(
  'a merge into full favorites',
  async items => {
    await storeDocuments({
      [FAVORITES_PATH]: { items: buildItems(LIMITS.maxFavoriteCount) },
    });
    await mergeItems(getClient('owner'), items);
  },
  [
    ['denies', 'one more item', { bike: ENTRY }],
    ['allows', 'an item that is already saved', { listing0: ENTRY }],
    [
      'allows',
      'one item in place of another',
      { bike: ENTRY, listing0: deleteField() },
    ],
  ],
);

test('a removal is allowed before the document exists', async () => {
  await assertSucceeds(
    mergeItems(
      getClient('stranger'),
      { bike: deleteField() },
      'favorites/stranger',
    ),
  );
});

describe('before sign-up has created the user document', () => {
  test('the account can read its favorites', async () => {
    await assertSucceeds(
      getDoc(doc(getClient('newUser'), 'favorites/newUser')),
    );
  });

  test('the account cannot write its favorites', async () => {
    await assertFails(
      mergeItems(getClient('newUser'), { bike: ENTRY }, 'favorites/newUser'),
    );
  });
});
