import sharp from 'sharp';

import {
  createFakeImageEncoder,
  createFakePhotoFiles,
} from '../../../test/support/photos/photoFakes';
import {
  createCameraJpeg,
  createNoiseImage,
  createSolidImage,
  listMetadataKinds,
  toDataUri,
} from '../../../test/support/photos/testImages';
import { preparePhoto } from './preparePhoto';

let ports;

beforeEach(() => {
  ports = {
    imageEncoder: createFakeImageEncoder(),
    photoFiles: createFakePhotoFiles(),
  };
});

const prepareBytes = async source => {
  const photo = await preparePhoto(ports, toDataUri(source));
  return Buffer.from(await ports.photoFiles.read(photo.localId));
};

it('turns a 4000x3000 photo with orientation 6 into 1200x1600', async () => {
  const source = await createCameraJpeg({
    width: 4000,
    height: 3000,
    orientation: 6,
  });
  expect(await preparePhoto(ports, toDataUri(source))).toMatchObject({
    width: 1200,
    height: 1600,
  });
});

it('does not enlarge a small photo', async () => {
  const source = await createCameraJpeg({ width: 320, height: 240 });
  expect(await preparePhoto(ports, toDataUri(source))).toMatchObject({
    width: 320,
    height: 240,
  });
});

it('stores a photo with GPS tags without any metadata', async () => {
  const bytes = await prepareBytes(await createCameraJpeg());
  expect(await listMetadataKinds(bytes)).toEqual([]);
});

it('stores a PNG as a JPEG', async () => {
  const bytes = await prepareBytes(await createSolidImage().png().toBuffer());
  expect((await sharp(bytes).metadata()).format).toBe('jpeg');
});

it('encodes again when the first result exceeds 1.5 MB', async () => {
  const source = await createNoiseImage(1600, 1200)
    .jpeg({ quality: 100 })
    .toBuffer();
  jest.spyOn(ports.imageEncoder, 'encodeJpeg').mockResolvedValueOnce(source);
  expect(source.length).toBeGreaterThan(1_500_000);
  expect((await prepareBytes(source)).length).toBeLessThanOrEqual(1_500_000);
});

it('rejects with invalidImage when the encoder does not scale down', async () => {
  const source = await createCameraJpeg({ width: 1601 });
  ports.imageEncoder.encodeJpeg = async () => source;
  await expect(prepareBytes(source)).rejects.toMatchObject({
    code: 'invalidImage',
  });
});

it('rejects with invalidImage for a file that is not a picture', async () => {
  await expect(prepareBytes(Buffer.from('%PDF-1.7'))).rejects.toMatchObject({
    code: 'invalidImage',
  });
});

it('rejects with storageWriteFailed when the write fails', async () => {
  ports.photoFiles.write = () => Promise.reject(new Error('ENOSPC'));
  await expect(prepareBytes(await createCameraJpeg())).rejects.toMatchObject({
    code: 'storageWriteFailed',
  });
});
