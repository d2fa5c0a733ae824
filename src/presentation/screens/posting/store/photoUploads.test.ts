import {
  buildDraft,
  buildNewPhoto,
} from '../../../../../test/support/draftBuilders';
import {
  createFakeMediaStore,
  createFakePhotoFiles,
} from '../../../../../test/support/photos/photoFakes';
import { resetPrivateStores } from '../../../store/persistedStore';
import { useSessionStore } from '../../../store/sessionStore';
import { removeDraftPhoto } from './draftPhotos';
import { addDraft, discardDraft, getDraft } from './draftStore';
import {
  removeDraftUploads,
  retryUpload,
  startPhotoUploads,
  useUploadStore,
} from './photoUploads';

const PUT_DURATION_MS = 100;

let mediaStore;
let photoFiles;
let stopUploads;
let isReachable;

const startUploads = () => {
  const requireConnection = () => {
    if (!isReachable) {
      throw new Error('The MediaStore is unreachable');
    }
  };
  const put = async (listingId, file, onProgress) => {
    onProgress(0.5);
    await new Promise(resolve => setTimeout(resolve, PUT_DURATION_MS));
    requireConnection();
    await mediaStore.put(listingId, file);
  };
  const remove = async photoId => {
    requireConnection();
    await mediaStore.remove(photoId);
  };
  stopUploads = startPhotoUploads(
    { mediaStore: { put, remove }, photoFiles },
    'seller',
  );
};

const addDraftWithPhotos = localIds => {
  localIds.forEach(localId => photoFiles.write(localId, new Uint8Array(1)));
  addDraft(
    buildDraft({
      listingId: 'listing',
      photos: localIds.map(id => buildNewPhoto(id)),
    }),
  );
};

const listUploadedIds = () => [...mediaStore.files.keys()];

beforeEach(() => {
  jest.useFakeTimers();
  resetPrivateStores();
  useSessionStore.setState({ dataOwnerId: 'seller' });
  mediaStore = createFakeMediaStore();
  photoFiles = createFakePhotoFiles();
  isReachable = true;
  startUploads();
});

afterEach(async () => {
  stopUploads();
  await jest.runAllTimersAsync();
  jest.useRealTimers();
});

it('uploads three photos at a time and reports their progress', async () => {
  addDraftWithPhotos(['a', 'b', 'c', 'd']);
  await jest.advanceTimersByTimeAsync(1);
  const upload = { status: 'running', fraction: 0.5 };
  expect(useUploadStore.getState()).toEqual({
    a: upload,
    b: upload,
    c: upload,
  });
});

it('marks every uploaded photo in the draft', async () => {
  addDraftWithPhotos(['a', 'b', 'c', 'd']);
  await jest.runAllTimersAsync();
  expect(getDraft('listing').photos.map(photo => photo.isUploaded)).toEqual([
    true,
    true,
    true,
    true,
  ]);
});

it('reports an upload that keeps failing', async () => {
  isReachable = false;
  addDraftWithPhotos(['a']);
  await jest.runAllTimersAsync();
  expect(useUploadStore.getState().a).toEqual({ status: 'failed' });
});

it('uploads a failed photo on retry', async () => {
  isReachable = false;
  addDraftWithPhotos(['a']);
  await jest.runAllTimersAsync();
  isReachable = true;
  retryUpload('a');
  await jest.runAllTimersAsync();
  expect(listUploadedIds()).toEqual(['seller_a']);
});

it('does not report an upload that going offline interrupted', async () => {
  addDraftWithPhotos(['a']);
  isReachable = false;
  stopUploads();
  await jest.runAllTimersAsync();
  expect(useUploadStore.getState().a).toBeUndefined();
});

it('leaves no upload of a photo that is removed while it uploads', async () => {
  addDraftWithPhotos(['a', 'b']);
  await jest.advanceTimersByTimeAsync(1);
  removeDraftPhoto(photoFiles, 'listing', buildNewPhoto('a'));
  await jest.runAllTimersAsync();
  expect(listUploadedIds()).toEqual(['seller_b']);
});

it('leaves no file of a discarded draft', async () => {
  addDraftWithPhotos(['a', 'b']);
  await jest.runAllTimersAsync();
  discardDraft(photoFiles, 'listing');
  await jest.runAllTimersAsync();
  expect([...listUploadedIds(), ...photoFiles.files.keys()]).toEqual([]);
});

it('removes the uploads of all drafts before a sign-out', async () => {
  addDraftWithPhotos(['a', 'b']);
  await jest.runAllTimersAsync();
  await removeDraftUploads(mediaStore, 'seller');
  expect(listUploadedIds()).toEqual([]);
});

it('repeats a failed removal on the next start', async () => {
  addDraftWithPhotos(['a']);
  await jest.runAllTimersAsync();
  isReachable = false;
  discardDraft(photoFiles, 'listing');
  stopUploads();
  isReachable = true;
  startUploads();
  await jest.runAllTimersAsync();
  expect(listUploadedIds()).toEqual([]);
});

it('keeps the file of a published photo that an unsaved edit removes', async () => {
  const photo = { photoId: 'seller_a' };
  mediaStore.files.set(photo.photoId, new Uint8Array(1));
  addDraft(buildDraft({ listingId: 'listing', kind: 'edit', photos: [photo] }));
  removeDraftPhoto(photoFiles, 'listing', photo);
  await jest.runAllTimersAsync();
  expect(listUploadedIds()).toEqual(['seller_a']);
});
