import { syncListingPhotos } from '../../../functions/src/listings/syncListingPhotos';
import { buildListingDocument } from '../../support/listingBuilders';
import { createIsolatedServer } from '../support/isolatedServer';

const PUBLISHED_IDS = ['seller_a', 'seller_b', 'seller_c'];

let server;
let fileIds;

const storeListing = overrides =>
  server.db
    .doc('listings/listing')
    .set(buildListingDocument({ photoIds: PUBLISHED_IDS, ...overrides }));

const getPhotoOrders = async () => {
  const photos = await server.db.collection('photos').get();
  return Object.fromEntries(
    photos.docs.map(photo => [photo.id, photo.get('order')]),
  );
};

beforeEach(async () => {
  fileIds = new Set(PUBLISHED_IDS);
  server = createIsolatedServer({
    mediaRemover: { remove: async photoId => fileIds.delete(photoId) },
  });
  await Promise.all(
    PUBLISHED_IDS.map((photoId, order) =>
      server.db.doc(`photos/${photoId}`).set({ listingId: 'listing', order }),
    ),
  );
});

it('removes the file of a photo that an edit dropped', async () => {
  await storeListing({ photoIds: ['seller_c', 'seller_a'] });
  await syncListingPhotos(server, 'listing', PUBLISHED_IDS);
  expect([...fileIds]).toEqual(['seller_a', 'seller_c']);
});

it('makes the photo documents match an edit, when run twice too', async () => {
  await storeListing({ photoIds: ['seller_c', 'seller_a'] });
  await syncListingPhotos(server, 'listing', PUBLISHED_IDS);
  await syncListingPhotos(server, 'listing', PUBLISHED_IDS);
  expect(await getPhotoOrders()).toEqual({ seller_c: 0, seller_a: 1 });
});

it('leaves nothing of the photos of a deleted listing', async () => {
  await storeListing({ status: 'deleted' });
  await syncListingPhotos(server, 'listing', PUBLISHED_IDS);
  expect([...fileIds]).toEqual([]);
  expect(await getPhotoOrders()).toEqual({});
});

it.each(['sold', 'hidden'])('keeps the files of a %s listing', async status => {
  await storeListing({ status });
  await syncListingPhotos(server, 'listing', PUBLISHED_IDS);
  expect([...fileIds]).toEqual(PUBLISHED_IDS);
});

it('removes the photo documents without a MediaRemover', async () => {
  await storeListing({ status: 'deleted' });
  await syncListingPhotos(
    { ...server, mediaRemover: null },
    'listing',
    PUBLISHED_IDS,
  );
  expect(await getPhotoOrders()).toEqual({});
});
