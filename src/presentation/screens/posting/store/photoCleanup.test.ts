import {
  buildDraft,
  buildNewPhoto,
} from '../../../../../test/support/draftBuilders';
import { createFakePhotoFiles } from '../../../../../test/support/photos/photoFakes';
import { resetPrivateStores } from '../../../store/persistedStore';
import { addDraft, getDraft } from './draftStore';
import {
  cleanUpSettledEntry,
  removeQueuedDrafts,
  removeUnreferencedFiles,
} from './photoCleanup';

const publishEntry = {
  operation: { kind: 'publishListing', newPhotos: [buildNewPhoto('queued')] },
};
const messageEntry = {
  operation: { kind: 'sendMessage', photo: buildNewPhoto('message') },
};
const outbox = { getEntries: () => [publishEntry, messageEntry] };

let photoFiles;

const addDraftWithPhoto = localId =>
  addDraft(
    buildDraft({ listingId: 'listing', photos: [buildNewPhoto(localId)] }),
  );

beforeEach(() => {
  resetPrivateStores();
  photoFiles = createFakePhotoFiles();
  for (const localId of ['draft', 'queued', 'message', 'unreferenced']) {
    photoFiles.files.set(localId, new Uint8Array(1));
  }
});

it('removes only the files that no draft or outbox entry refers to', async () => {
  addDraftWithPhoto('draft');
  await removeUnreferencedFiles(photoFiles, outbox);
  expect(await photoFiles.listIds()).toEqual(['draft', 'queued', 'message']);
});

it('removes exactly the files of a settled entry', async () => {
  await cleanUpSettledEntry(photoFiles, messageEntry);
  expect(await photoFiles.listIds()).toEqual([
    'draft',
    'queued',
    'unreferenced',
  ]);
});

it('discards the unfinished edit of a deleted listing', async () => {
  addDraftWithPhoto('draft');
  await cleanUpSettledEntry(photoFiles, {
    operation: {
      kind: 'changeListingStatus',
      listingId: 'listing',
      status: 'deleted',
    },
  });
  expect(getDraft('listing')).toBeUndefined();
});

it('removes a draft that is already in the outbox', () => {
  addDraftWithPhoto('queued');
  removeQueuedDrafts(outbox);
  expect(getDraft('listing')).toBeUndefined();
});

it('keeps a draft that is not in the outbox', () => {
  addDraftWithPhoto('draft');
  removeQueuedDrafts(outbox);
  expect(getDraft('listing')).toBeDefined();
});
