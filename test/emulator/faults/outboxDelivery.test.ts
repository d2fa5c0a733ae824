import {
  buildPhotoId,
  parseConversationId,
} from '../../../src/domain/models/ids';
import { listLocalPhotoIds } from '../../../src/domain/outbox/pendingPhotos';
import { buildListingDocument } from '../../support/listingBuilders';
import { waitUntil } from '../../support/waitUntil';
import {
  buildUserDocument,
  getClient,
  setUpRulesEnvironment,
  storeDocuments,
} from '../rules/support/rulesEnvironment';
import { createFaultyDevice } from './faultyDevice';
import {
  CONVERSATION_IDS,
  FAULT_PLAN,
  getOperationKey,
  MEMBER_ID,
  OPERATIONS,
  PUBLISH_OPERATIONS,
  REDUCED_PRICE_CENTS,
} from './workload';

const DELIVERY_TIMEOUT_MS = 90_000;

setUpRulesEnvironment();

const storeMemberAndOffers = () =>
  storeDocuments({
    [`users/${MEMBER_ID}`]: buildUserDocument(),
    'users/seller': buildUserDocument(),
    ...Object.fromEntries(
      CONVERSATION_IDS.map(conversationId => [
        `listings/${parseConversationId(conversationId).listingId}`,
        buildListingDocument({ sellerId: 'seller' }),
      ]),
    ),
  });

const readDocuments = async query =>
  (await query.get()).docs.map(snapshot => ({
    id: snapshot.id,
    ...snapshot.data(),
  }));

let device;
let storedThreads;
let storedListings;

beforeAll(async () => {
  await storeMemberAndOffers();
  device = createFaultyDevice({
    userId: MEMBER_ID,
    faultPlan: FAULT_PLAN,
    getOperationKey,
  });
  for (const operation of OPERATIONS) {
    await device.submitOperation(operation);
  }
  await waitUntil(async () => {
    device.retryFailedUploads();
    expect(await device.listEntries()).toHaveLength(0);
  }, DELIVERY_TIMEOUT_MS).finally(device.stopApp);

  const db = getClient(MEMBER_ID);
  storedThreads = await Promise.all(
    CONVERSATION_IDS.map(id =>
      readDocuments(
        db.collection(`conversations/${id}/messages`).orderBy('sentAt'),
      ),
    ),
  );
  storedListings = await readDocuments(
    db.collection('listings').where('sellerId', '==', MEMBER_ID),
  );
}, 2 * DELIVERY_TIMEOUT_MS);

it('injects every planned fault', () => {
  expect(new Map(device.injectedFaults)).toEqual(FAULT_PLAN);
});

it('stores each of 200 messages once, in the order of its conversation', () => {
  const expectedTexts = CONVERSATION_IDS.map(id =>
    OPERATIONS.filter(({ conversationId }) => conversationId === id).map(
      ({ text }) => text,
    ),
  );
  const storedTexts = storedThreads.map(thread =>
    thread.map(({ text }) => text),
  );
  expect(storedTexts.flat()).toHaveLength(200);
  expect(storedTexts).toEqual(expectedTexts);
});

it('stores each of 20 listings once, with its edit and its sale', () => {
  const expectedListings = PUBLISH_OPERATIONS.map(({ listingId, content }) =>
    expect.objectContaining({
      ...content,
      id: listingId,
      priceCents: REDUCED_PRICE_CENTS,
      status: 'sold',
    }),
  );
  expect(storedListings).toHaveLength(20);
  expect(storedListings).toEqual(expect.arrayContaining(expectedListings));
});

it('uploads each photo under its own id', () => {
  const expectedFiles = OPERATIONS.flatMap(listLocalPhotoIds).map(localId => [
    buildPhotoId(MEMBER_ID, localId),
    Buffer.from(localId),
  ]);
  expect(device.mediaStore.files).toEqual(new Map(expectedFiles));
});

it('reports no unexpected error', () => {
  expect(device.crashReporter.reportError).not.toHaveBeenCalled();
});
