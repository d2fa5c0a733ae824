import { toByteArray } from 'base64-js';
import { Image } from 'react-native';
import { Image as ImageCompressor } from 'react-native-compressor';

import type { ImageEncoder } from '../domain/ports/photoPorts';

/** On iOS the compressor raises an uncaught native exception for a file that it cannot decode. */
const assertDecodableImage = async (uri: string): Promise<void> => {
  const { width, height } = await Image.getSize(uri);
  if (width <= 0 || height <= 0) {
    throw new Error(`Invalid image size ${width}x${height}`);
  }
};

export const imageEncoder: ImageEncoder = {
  encodeJpeg: async (uri, { maxSidePixels, quality }) => {
    await assertDecodableImage(uri);
    const base64 = await ImageCompressor.compress(uri, {
      // The `manual` method enlarges small images.
      compressionMethod: 'auto',
      maxWidth: maxSidePixels,
      maxHeight: maxSidePixels,
      quality,
      output: 'jpg',
      // With `uri` output, Android returns the unrotated source file whenever it
      // is smaller than the result. Base64 output is always the upright result.
      returnableOutputType: 'base64',
    });
    // Android wraps base64 into lines.
    return toByteArray(base64.replaceAll('\n', ''));
  },
};
