import { createId, buildPhotoId } from '../../../src/domain/models/ids';
import { LIMITS } from '../../../src/domain/models/limits';
import type { MediaStore } from '../../../src/domain/ports/MediaStore';
import { createSolidImage } from './testImages';

/**
 * Declares the tests that every MediaStore must pass. `getStore` is called
 * inside each test, and its store must be allowed to write as `ownerId`.
 */
export const describeMediaStoreContract = (
  getStore: () => MediaStore,
  ownerId: string,
) =>
  describe('MediaStore contract', () => {
    const listingId = createId();

    const createFile = async (width = 80) => ({
      photoId: buildPhotoId(ownerId, createId()),
      bytes: await createSolidImage(width).jpeg().toBuffer(),
    });
    const fetchPhoto = file => fetch(getStore().url(file.photoId));
    const downloadBytes = async file =>
      Buffer.from(await (await fetchPhoto(file)).arrayBuffer());

    it('serves the stored bytes at the photo URL', async () => {
      const file = await createFile();
      await getStore().put(listingId, file);
      expect(await downloadBytes(file)).toEqual(file.bytes);
    });

    it('serves a photo as image/jpeg', async () => {
      const file = await createFile();
      await getStore().put(listingId, file);
      const { headers } = await fetchPhoto(file);
      expect(headers.get('Content-Type')).toBe('image/jpeg');
    });

    it('accepts a file of the maximum size', async () => {
      const file = await createFile();
      file.bytes = Buffer.concat([file.bytes], LIMITS.photoMaxBytes);
      await getStore().put(listingId, file);
      expect((await downloadBytes(file)).length).toBe(LIMITS.photoMaxBytes);
    });

    it('accepts the same photo twice', async () => {
      const file = await createFile();
      await getStore().put(listingId, file);
      await getStore().put(listingId, file);
      expect(await downloadBytes(file)).toEqual(file.bytes);
    });

    it('keeps concurrent uploads separate', async () => {
      const files = await Promise.all([80, 90, 100].map(createFile));
      await Promise.all(files.map(file => getStore().put(listingId, file)));
      expect(await Promise.all(files.map(downloadBytes))).toEqual(
        files.map(file => file.bytes),
      );
    });

    it('reports progress that rises to 1', async () => {
      const fractions = [0];
      await getStore().put(listingId, await createFile(), fraction =>
        fractions.push(fraction),
      );
      expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
      expect(fractions.at(-1)).toBe(1);
    });

    it('stops serving a removed photo', async () => {
      const file = await createFile();
      await getStore().put(listingId, file);
      await getStore().remove(file.photoId);
      expect((await fetchPhoto(file)).ok).toBe(false);
    });

    it("keeps a listing's other photos when one is removed", async () => {
      const [removedFile, keptFile] = [await createFile(), await createFile()];
      await getStore().put(listingId, removedFile);
      await getStore().put(listingId, keptFile);
      await getStore().remove(removedFile.photoId);
      expect((await fetchPhoto(keptFile)).ok).toBe(true);
    });

    it('resolves when removing a photo that does not exist', async () => {
      const { photoId } = await createFile();
      await expect(getStore().remove(photoId)).resolves.toBeUndefined();
    });
  });
