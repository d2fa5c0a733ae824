import {
  createFakeMediaStore,
  createFakePhotoFiles,
} from '../../../test/support/photos/photoFakes';
import { uploadPhoto } from './uploadPhoto';

const UPLOAD = { ownerId: 'seller', listingId: 'bicycle', localId: 'cover' };
const BYTES = Uint8Array.of(1, 2, 3);
const NETWORK_ERROR = new Error('Network request failed');

let mediaStore;
let photoFiles;

beforeEach(async () => {
  jest.useFakeTimers();
  mediaStore = createFakeMediaStore();
  photoFiles = createFakePhotoFiles();
  await photoFiles.write(UPLOAD.localId, BYTES);
});

afterEach(() => jest.useRealTimers());

const runUpload = (onProgress?) =>
  Promise.all([
    uploadPhoto({ mediaStore, photoFiles }, UPLOAD, onProgress),
    jest.runAllTimersAsync(),
  ]);

it('stores the bytes under an id that starts with the owner id', async () => {
  await runUpload();
  expect([...mediaStore.files]).toEqual([['seller_cover', BYTES]]);
});

it("passes on the store's progress", async () => {
  const onProgress = jest.fn();
  await runUpload(onProgress);
  expect(onProgress).toHaveBeenCalledWith(1);
});

it('succeeds on the third retry', async () => {
  jest
    .spyOn(mediaStore, 'put')
    .mockRejectedValueOnce(NETWORK_ERROR)
    .mockRejectedValueOnce(NETWORK_ERROR)
    .mockRejectedValueOnce(NETWORK_ERROR);
  await runUpload();
  expect(mediaStore.files.has('seller_cover')).toBe(true);
});

it('rejects with uploadFailed after three retries', async () => {
  const put = jest.spyOn(mediaStore, 'put').mockRejectedValue(NETWORK_ERROR);
  await expect(runUpload()).rejects.toMatchObject({ code: 'uploadFailed' });
  expect(put).toHaveBeenCalledTimes(4);
});

it('rejects with uploadFailed when the local file is missing', async () => {
  await photoFiles.remove(UPLOAD.localId);
  await expect(runUpload()).rejects.toMatchObject({ code: 'uploadFailed' });
});

it('rejects with mediaStoreMissing without a store', async () => {
  mediaStore = null;
  await expect(runUpload()).rejects.toMatchObject({
    code: 'mediaStoreMissing',
  });
});
