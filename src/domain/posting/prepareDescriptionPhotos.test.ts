import { buildNewPhoto } from '../../../test/support/draftBuilders';
import {
  createFakeImageEncoder,
  createFakePhotoFiles,
} from '../../../test/support/photos/photoFakes';
import {
  createCameraJpeg,
  toDataUri,
} from '../../../test/support/photos/testImages';
import { buildPhotoId } from '../models/ids';
import { stripJpegMetadata } from '../photos/stripJpegMetadata';
import { prepareDescriptionPhotos } from './prepareDescriptionPhotos';

const WIDTHS = { new: 81, published: 82, queued: 83 };
const newPhoto = buildNewPhoto('new');
const publishedPhoto = { photoId: 'published' };
const queuedPhoto = { photoId: buildPhotoId('seller', 'queued') };
const queuedEntry = {
  userId: 'seller',
  operation: { kind: 'publishListing', newPhotos: [buildNewPhoto('queued')] },
};

const prepareAndGetWidths = async photos => {
  const photoFiles = createFakePhotoFiles();
  for (const localId of ['new', 'queued']) {
    const jpeg = await createCameraJpeg({ width: WIDTHS[localId] });
    await photoFiles.write(localId, jpeg);
  }
  const urlsByPhotoId = {
    published: toDataUri(await createCameraJpeg({ width: WIDTHS.published })),
    corrupt: toDataUri(Buffer.from('not a JPEG')),
  };
  const images = await prepareDescriptionPhotos(
    {
      imageEncoder: createFakeImageEncoder(),
      photoFiles,
      mediaStore: { url: photoId => urlsByPhotoId[photoId] },
      outbox: { getEntries: () => [queuedEntry] },
    },
    photos,
  );
  return images.map(
    image => stripJpegMetadata(Buffer.from(image, 'base64')).width,
  );
};

it("includes published and new photos in the draft's order", async () => {
  expect(await prepareAndGetWidths([publishedPhoto, newPhoto])).toEqual([
    WIDTHS.published,
    WIDTHS.new,
  ]);
});

it('reads the photo of an undelivered write from its local file', async () => {
  expect(await prepareAndGetWidths([queuedPhoto])).toEqual([WIDTHS.queued]);
});

it('omits an unreadable photo', async () => {
  expect(await prepareAndGetWidths([{ photoId: 'corrupt' }, newPhoto])).toEqual(
    [WIDTHS.new],
  );
});

it('includes at most three photos', async () => {
  expect(await prepareAndGetWidths(Array(4).fill(newPhoto))).toHaveLength(3);
});
