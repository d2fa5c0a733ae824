import { moderateListing } from '../../../functions/src/moderation/moderateListing';
import { openReport } from '../../../functions/src/moderation/openReport';
import { buildListingDocument } from '../../support/listingBuilders';
import { createIsolatedServer } from '../support/isolatedServer';

const HIDE = { action: 'hide', listingId: 'lamp', reason: 'scam' };
const RESTORE = { action: 'restore', listingId: 'lamp' };
const DISMISS = { action: 'dismiss', listingId: 'lamp' };

let db;

beforeEach(() => {
  ({ db } = createIsolatedServer());
});

const storeListing = fields =>
  db.doc('listings/lamp').set(buildListingDocument(fields));

const readListing = async () => (await db.doc('listings/lamp').get()).data();

const storeReport = (listingId, reporterId, fields) =>
  db
    .doc(`reports/${listingId}_${reporterId}`)
    .set({ listingId, reporterId, ...fields });

const readReportStates = async () =>
  Object.fromEntries(
    (await db.collection('reports').get()).docs.map(report => [
      report.id,
      report.get('state'),
    ]),
  );

it.each(['active', 'reserved'])('hides a listing that is %s', async status => {
  await storeListing({ status });
  await moderateListing(db, HIDE);
  expect(await readListing()).toMatchObject({
    status: 'hidden',
    hiddenReason: 'scam',
  });
});

it('changes nothing when a hidden listing is hidden again', async () => {
  await storeListing({ status: 'hidden', hiddenReason: 'prohibited' });
  const expectedListing = await readListing();
  await moderateListing(db, HIDE);
  expect(await readListing()).toEqual(expectedListing);
});

it('restores a hidden listing as active, without its reason', async () => {
  await storeListing({ status: 'hidden', hiddenReason: 'scam' });
  await moderateListing(db, RESTORE);
  const { status, hiddenReason } = await readListing();
  expect([status, hiddenReason]).toEqual(['active', undefined]);
});

it('leaves the listing alone on dismissal', async () => {
  await storeListing({ status: 'reserved' });
  const expectedListing = await readListing();
  await moderateListing(db, DISMISS);
  expect(await readListing()).toEqual(expectedListing);
});

describe.each([HIDE, RESTORE])('$action', request => {
  it.each(['sold', 'deleted'])('refuses a %s listing', async status => {
    await storeListing({ status });
    await expect(moderateListing(db, request)).rejects.toMatchObject({
      code: 'conflict',
    });
  });
});

it.each([
  ['actioned', HIDE],
  ['dismissed', DISMISS],
])("marks only the listing's open reports as %s", async (state, request) => {
  await storeListing({ status: 'active' });
  await storeReport('lamp', 'jana', { state: 'open' });
  await storeReport('lamp', 'peter', {});
  await storeReport('lamp', 'lucia', { state: 'dismissed' });
  await storeReport('lamp', 'tomas', { state: 'actioned' });
  await storeReport('sofa', 'jana', { state: 'open' });
  await moderateListing(db, request);
  expect(await readReportStates()).toEqual({
    lamp_jana: state,
    lamp_peter: state,
    lamp_lucia: 'dismissed',
    lamp_tomas: 'actioned',
    sofa_jana: 'open',
  });
});

describe('openReport', () => {
  it('opens a new report', async () => {
    await storeReport('lamp', 'jana', {});
    await openReport(db, 'lamp_jana');
    expect(await readReportStates()).toEqual({ lamp_jana: 'open' });
  });

  it('does not reopen a resolved report', async () => {
    await storeReport('lamp', 'jana', { state: 'dismissed' });
    await openReport(db, 'lamp_jana');
    expect(await readReportStates()).toEqual({ lamp_jana: 'dismissed' });
  });
});
