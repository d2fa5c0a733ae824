import type { Language } from '../../../src/domain/models/language';
import { stripJpegMetadata } from '../../../src/domain/photos/stripJpegMetadata';

type Orientation = 'landscape' | 'portrait' | 'square';

const ORIENTATION_LABELS: Record<Language, Record<Orientation, string>> = {
  sk: {
    landscape: 'záber na šírku',
    portrait: 'záber na výšku',
    square: 'štvorcový záber',
  },
  en: {
    landscape: 'a landscape shot',
    portrait: 'a portrait shot',
    square: 'a square shot',
  },
};

const getOrientation = (width: number, height: number): Orientation => {
  if (width === height) {
    return 'square';
  }
  return width > height ? 'landscape' : 'portrait';
};

/** Labels each base64 JPEG with the orientation and size in its frame header. */
export const writePhotoLabels = (
  images: string[],
  language: Language,
): string =>
  images
    .map(image => {
      const { width, height } = stripJpegMetadata(Buffer.from(image, 'base64'));
      return `${ORIENTATION_LABELS[language][getOrientation(width, height)]} (${width} × ${height})`;
    })
    .join('\n');
