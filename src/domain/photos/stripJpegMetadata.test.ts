import sharp from 'sharp';

import {
  CAMERA_OWNER,
  createCameraJpeg,
  createNoiseImage,
  createSolidImage,
  listMetadataKinds,
} from '../../../test/support/photos/testImages';
import { stripJpegMetadata } from './stripJpegMetadata';

const stripBytes = source => Buffer.from(stripJpegMetadata(source).bytes);

const decodePixels = bytes => sharp(bytes).raw().toBuffer();

const buildSegment = (marker, payload) => {
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([header, Buffer.from(payload)]);
};

const insertBytes = (jpeg, offset, bytes) =>
  Buffer.concat([
    jpeg.subarray(0, offset),
    Buffer.from(bytes),
    jpeg.subarray(offset),
  ]);

let cleanJpeg;

beforeAll(async () => {
  cleanJpeg = stripBytes(await createSolidImage(80, 60).jpeg().toBuffer());
});

it('removes EXIF, XMP and the colour profile', async () => {
  const source = await createCameraJpeg();
  expect(await listMetadataKinds(source)).toEqual([
    'exif',
    'icc',
    'xmp',
    'orientation',
  ]);
  expect(await listMetadataKinds(stripBytes(source))).toEqual([]);
});

it.each([
  ['a comment', 0xfe],
  ['IPTC data', 0xed],
  ['a vendor segment', 0xe5],
])('removes %s', (_name, marker) => {
  const source = insertBytes(cleanJpeg, 2, buildSegment(marker, CAMERA_OWNER));
  expect(stripBytes(source)).toEqual(cleanJpeg);
});

it('removes a segment that follows the scan', () => {
  const source = insertBytes(cleanJpeg, -2, buildSegment(0xe1, CAMERA_OWNER));
  expect(stripBytes(source)).toEqual(cleanJpeg);
});

it('removes a second image after the end-of-image marker', async () => {
  const source = Buffer.concat([cleanJpeg, await createCameraJpeg()]);
  expect(stripBytes(source)).toEqual(cleanJpeg);
});

it('skips fill bytes before a marker', () => {
  expect(stripBytes(insertBytes(cleanJpeg, 2, [0xff, 0xff]))).toEqual(
    cleanJpeg,
  );
});

it('keeps scan data that follows a restart marker', () => {
  const source = insertBytes(cleanJpeg, -2, [0xff, 0xd0, 0x12, 0x34]);
  expect(stripBytes(source)).toEqual(source);
});

it.each([false, true])(
  'keeps the pixels with progressive=%s',
  async progressive => {
    const source = await createNoiseImage(64, 48)
      .jpeg({ progressive })
      .toBuffer();
    expect(await decodePixels(stripBytes(source))).toEqual(
      await decodePixels(source),
    );
  },
);

it('reads the size of the image, not of its embedded thumbnail', async () => {
  const thumbnail = await createSolidImage(16, 12).jpeg().toBuffer();
  const source = insertBytes(cleanJpeg, 2, buildSegment(0xe1, thumbnail));
  expect(stripJpegMetadata(source)).toMatchObject({ width: 80, height: 60 });
});

it('throws for a PNG', async () => {
  const source = await createSolidImage().png().toBuffer();
  expect(() => stripJpegMetadata(source)).toThrow('marker at offset 0');
});

it('throws for a JPEG truncated at any offset', () => {
  for (let length = 0; length < cleanJpeg.length; length++) {
    expect(() => stripJpegMetadata(cleanJpeg.subarray(0, length))).toThrow(
      'truncated',
    );
  }
});
