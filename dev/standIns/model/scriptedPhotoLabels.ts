import { stripJpegMetadata } from '../../../src/domain/photos/stripJpegMetadata';

/** Labels each base64 JPEG with the size in its frame header. */
export const writePhotoLabels = (images: string[]): string =>
  images
    .map(image => {
      const { width, height } = stripJpegMetadata(Buffer.from(image, 'base64'));
      return `${width} × ${height}`;
    })
    .join('\n');
