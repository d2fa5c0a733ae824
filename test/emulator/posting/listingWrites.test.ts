import { doc, getDoc } from 'firebase/firestore';

import { createOutbox } from '../../../src/data/outbox/createOutbox';
import { createListingSenders } from '../../../src/data/outbox/listingSenders';
import {
  discardFailedWrite,
  enqueueListingWrite,
} from '../../../src/domain/posting/listingWrites';
import { buildNewPhoto } from '../../support/draftBuilders';
import {
  buildListingContent,
  buildListingDocument,
} from '../../support/listingBuilders';
import { createMemoryStorage } from '../../support/memoryStorage';
import {
  createFakeMediaStore,
  createFakePhotoFiles,
} from '../../support/photos/photoFakes';
import { waitUntil } from '../../support/waitUntil';
import {
  buildUserDocument,
  getClient,
  setUpRulesEnvironment,
  storeDocuments,
} from '../rules/support/rulesEnvironment';

setUpRulesEnvironment();

const TEN_LOCAL_IDS = [...'abcdefghij'];

let mediaStore;
let photoFiles;
let senders;

const buildPublish = (localIds = ['a']) => ({
  kind: 'publishListing',
  listingId: 'listing',
  content: buildListingContent('owner', {
    photoIds: localIds.map(localId => `owner_${localId}`),
  }),
  newPhotos: localIds.map(localId => buildNewPhoto(localId)),
});

const buildEdit = (localIds, newLocalIds = []) => ({
  ...buildPublish(localIds),
  kind: 'editListing',
  newPhotos: newLocalIds.map(localId => buildNewPhoto(localId)),
});

const sendWrite = write => senders[write.kind]('owner', write);

const readDocument = async path =>
  (await getDoc(doc(getClient('owner'), path))).data();

const storeListing = overrides =>
  storeDocuments({
    'listings/listing': buildListingDocument({
      sellerId: 'owner',
      photoIds: ['owner_a'],
      ...overrides,
    }),
  });

const setPauseEnd = listingsPausedUntil =>
  storeDocuments({ 'users/owner': buildUserDocument({ listingsPausedUntil }) });

beforeEach(() => {
  mediaStore = createFakeMediaStore();
  photoFiles = createFakePhotoFiles();
  TEN_LOCAL_IDS.forEach(id => photoFiles.files.set(id, new Uint8Array(1)));
  senders = createListingSenders({
    db: getClient('owner'),
    mediaStore,
    photoFiles,
  });
});

describe('publishListing', () => {
  it('stores a listing with ten photo documents', async () => {
    await sendWrite(buildPublish(TEN_LOCAL_IDS));
    expect(await readDocument('photos/owner_j')).toEqual({
      listingId: 'listing',
      path: 'listing/owner_j',
      width: 800,
      height: 600,
      order: 9,
    });
  });

  it('uploads only the photos that are not uploaded yet', async () => {
    await sendWrite({
      ...buildPublish(['a', 'b']),
      newPhotos: [buildNewPhoto('a', { isUploaded: true }), buildNewPhoto('b')],
    });
    expect([...mediaStore.files.keys()]).toEqual(['owner_b']);
  });

  it('stores no listing when an upload fails', async () => {
    photoFiles.files.delete('b');
    await expect(sendWrite(buildPublish(['a', 'b']))).rejects.toMatchObject({
      code: 'uploadFailed',
    });
    expect(await readDocument('listings/listing')).toBeUndefined();
  });

  it('treats a replay as delivered, without needing the files', async () => {
    await sendWrite(buildPublish());
    const storedListing = await readDocument('listings/listing');
    photoFiles.files.clear();
    await sendWrite(buildPublish());
    expect(await readDocument('listings/listing')).toEqual(storedListing);
  });
});

describe('editListing', () => {
  it('stores the content and keeps createdAt', async () => {
    await storeListing({ createdAt: new Date(1000) });
    await sendWrite(buildEdit(['b', 'a'], ['b']));
    const { photoIds, createdAt } = await readDocument('listings/listing');
    expect([photoIds, createdAt.toMillis()]).toEqual([
      ['owner_b', 'owner_a'],
      1000,
    ]);
  });

  it('is refused for a hidden listing', async () => {
    await storeListing({ status: 'hidden', title: 'Pôvodný názov' });
    await expect(sendWrite(buildEdit(['a']))).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });

  it('treats a refusal as delivered when the stored fields equal the edit', async () => {
    await storeListing({ status: 'hidden' });
    await expect(sendWrite(buildEdit(['a']))).resolves.toBeUndefined();
  });

  it('fails when another device removed one of its photos', async () => {
    await storeListing();
    await expect(sendWrite(buildEdit(['a', 'b']))).rejects.toMatchObject({
      code: 'conflict',
    });
  });
});

describe('a publish that the pause refused', () => {
  const refusedWrite = buildPublish(['a', 'b']);
  let outbox;

  beforeEach(async () => {
    await setPauseEnd(new Date(Date.now() + 3_600_000));
    outbox = createOutbox({
      storage: createMemoryStorage(),
      senders,
      crashReporter: { reportError: jest.fn() },
    });
    outbox.setConnection({ userId: 'owner', isOnline: true });
    await enqueueListingWrite(outbox, 'owner', refusedWrite);
    await waitUntil(() =>
      expect(outbox.getEntries()[0].failure).not.toBeNull(),
    );
    await setPauseEnd(new Date(0));
  });

  it('stays in the outbox with its input', () => {
    expect(outbox.getEntries()).toMatchObject([
      { operation: refusedWrite, failure: { code: 'permissionDenied' } },
    ]);
  });

  it('is published with the content of a later edit', async () => {
    await enqueueListingWrite(outbox, 'owner', buildEdit(['c', 'b'], ['c']));
    await waitUntil(() => expect(outbox.getEntries()).toEqual([]));
    const { photoIds } = await readDocument('listings/listing');
    expect(photoIds).toEqual(['owner_c', 'owner_b']);
  });

  it('returns the photos that a later edit dropped', async () => {
    outbox.setConnection({ userId: 'owner', isOnline: false });
    expect(
      await enqueueListingWrite(outbox, 'owner', buildEdit(['b'])),
    ).toEqual(['a']);
  });

  it('is discarded together with the entries queued behind it', async () => {
    await outbox.enqueue('owner', buildEdit(['a', 'c'], ['c']));
    expect(discardFailedWrite(outbox, refusedWrite)).toEqual(['a', 'b', 'c']);
    expect(outbox.getEntries()).toEqual([]);
  });
});
