import sharp from 'sharp';

import { createFakeImageEncoder } from '../../../test/support/photos/photoFakes';
import {
  createCameraJpeg,
  createNoiseImage,
  listMetadataKinds,
  toDataUri,
} from '../../../test/support/photos/testImages';
import { prepareModelImage } from './prepareModelImage';

const prepareBase64 = source =>
  prepareModelImage(createFakeImageEncoder(), toDataUri(source));

it('scales the long side down to 512 pixels', async () => {
  const base64 = await prepareBase64(
    await createCameraJpeg({ width: 1600, height: 1200 }),
  );
  expect(await sharp(Buffer.from(base64, 'base64')).metadata()).toMatchObject({
    format: 'jpeg',
    width: 512,
    height: 384,
  });
});

it('removes the metadata that the encoder copies', async () => {
  const base64 = await prepareBase64(await createCameraJpeg());
  expect(await listMetadataKinds(Buffer.from(base64, 'base64'))).toEqual([]);
});

it('keeps a noisy photo under 200,000 characters', async () => {
  const base64 = await prepareBase64(
    await createNoiseImage(512, 512).png().toBuffer(),
  );
  expect(base64.length).toBeLessThan(200_000);
});
