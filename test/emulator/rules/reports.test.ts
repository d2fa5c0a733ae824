import { assertFails } from '@firebase/rules-unit-testing';
import { addHours } from 'date-fns';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { LIMITS } from '../../../src/domain/models/limits';
import { REPORT_REASONS } from '../../../src/domain/models/listing';
import { buildListingDocument } from '../../support/listingBuilders';
import {
  buildUserDocument,
  getClient,
  setUpRulesEnvironment,
  storeDocuments,
} from './support/rulesEnvironment';
import {
  buildMaximumRows,
  buildText,
  describeAccess,
  describeVerdicts,
} from './support/ruleTables';

const REPORT_PATH = 'reports/bike_owner';

const buildReport = (overrides = {}) => ({
  listingId: 'sofa',
  reporterId: 'owner',
  reason: 'scam',
  note: '',
  createdAt: serverTimestamp(),
  ...overrides,
});

// The owner is the reporter and the other party is the reported seller.
setUpRulesEnvironment({
  'listings/bike': buildListingDocument({ sellerId: 'otherParty' }),
  'listings/sofa': buildListingDocument({ sellerId: 'otherParty' }),
  [REPORT_PATH]: buildReport({
    listingId: 'bike',
    createdAt: new Date(),
    state: 'open',
  }),
});

const createReport = (db, overrides = {}, reportId = 'sofa_owner') =>
  setDoc(doc(db, 'reports', reportId), buildReport(overrides));

describeAccess('getting a report', ['owner', 'moderator'], db =>
  getDoc(doc(db, REPORT_PATH)),
);
describeAccess('getting a missing report', ['owner', 'moderator'], db =>
  getDoc(doc(db, 'reports/sofa_owner')),
);
describeAccess('querying open reports', ['moderator'], db =>
  getDocs(query(collection(db, 'reports'), where('state', '==', 'open'))),
);
describeAccess("reporting in the owner's name", ['owner'], db =>
  createReport(db),
);
describeAccess('reporting a listing again', [], db =>
  createReport(db, { listingId: 'bike' }, 'bike_owner'),
);
describeAccess('changing the state', [], db =>
  updateDoc(doc(db, REPORT_PATH), { state: 'dismissed' }),
);
describeAccess('deleting a report', [], db => deleteDoc(doc(db, REPORT_PATH)));

describeVerdicts(
  'report fields',
  (overrides, reportId) =>
    createReport(getClient('owner'), overrides, reportId),
  [
    ...REPORT_REASONS.map(reason => ['allows', `reason ${reason}`, { reason }]),
    ['denies', 'an unknown reason', { reason: 'expensive' }],
    ...buildMaximumRows(
      'a note length',
      LIMITS.reportNoteMaxLength,
      length => ({ note: buildText(length) }),
    ),
    ['denies', 'a state', { state: 'open' }],
    ['denies', 'a chosen createdAt', { createdAt: new Date(0) }],
    ['denies', "another member's id", {}, 'sofa_stranger'],
    ['denies', 'a listingId that differs from the id', { listingId: 'bike' }],
    ['denies', 'a missing listing', { listingId: 'missing' }, 'missing_owner'],
  ],
);

describeVerdicts(
  'reportsPausedUntil',
  async hours => {
    await storeDocuments({
      'users/owner': buildUserDocument({
        reportsPausedUntil: addHours(Date.now(), hours),
      }),
    });
    return createReport(getClient('owner'));
  },
  [
    ['denies', 'a report while it is in the future', 1],
    ['allows', 'a report once it has passed', -1],
  ],
);

test('a seller cannot report their own listing', async () => {
  await assertFails(
    createReport(
      getClient('otherParty'),
      { reporterId: 'otherParty' },
      'sofa_otherParty',
    ),
  );
});
