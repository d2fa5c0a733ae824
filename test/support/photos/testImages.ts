import { createHash } from 'node:crypto';

import sharp from 'sharp';

export const CAMERA_OWNER = 'Jana Novakova';

export const toDataUri = bytes =>
  `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`;

export const readDataUri = uri => Buffer.from(uri.split(',')[1], 'base64');

/** A sharp pipeline for an image of one colour. */
export const createSolidImage = (width = 80, height = 60) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

/** A sharp pipeline for deterministic noise, which JPEG compresses poorly. */
export const createNoiseImage = (width, height) => {
  const pixels = createHash('shake128', { outputLength: width * height * 3 })
    .update('seed')
    .digest();
  return sharp(pixels, { raw: { width, height, channels: 3 } });
};

/** JPEG bytes as a camera writes them: GPS tags, an owner name and an orientation. */
export const createCameraJpeg = ({
  width = 80,
  height = 60,
  orientation = 1,
} = {}) =>
  createSolidImage(width, height)
    .withMetadata({ orientation })
    .withExifMerge({
      IFD0: { Artist: CAMERA_OWNER },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '49/1 13/1 23/1',
        GPSLongitudeRef: 'E',
        GPSLongitude: '18/1 44/1 22/1',
      },
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${CAMERA_OWNER}</x:xmpmeta>`)
    .jpeg()
    .toBuffer();

/** Resolves to the kinds of metadata that sharp finds in `bytes`. */
export const listMetadataKinds = async bytes => {
  const metadata = await sharp(Buffer.from(bytes)).metadata();
  return ['exif', 'icc', 'iptc', 'xmp', 'orientation'].filter(
    kind => kind in metadata,
  );
};
