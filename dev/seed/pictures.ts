import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getCachePath } from '../../scripts/projectPaths';
import { createId } from '../../src/domain/models/ids';

export const PICTURE_SIDE_PIXELS = 900;

export interface Picture {
  /** An icon name of @iconify-json/fluent-emoji. */
  emoji: string;
  /** Of the background, in degrees. */
  hue: number;
  emojiSidePixels: number;
  rotationDegrees: number;
  isMirrored: boolean;
}

const CACHE_DIRECTORY = getCachePath('seed-pictures');

const HUES = [168, 38, 350, 205, 258, 20, 150, 225, 44, 190, 8];

export const describePicture = (
  emoji: string,
  listingIndex: number,
  photoIndex: number,
): Picture => ({
  emoji,
  hue: HUES[(listingIndex + photoIndex) % HUES.length] ?? 0,
  emojiSidePixels: 470 + photoIndex * 40,
  rotationDegrees: photoIndex < 2 ? 0 : -8,
  isMirrored: photoIndex % 2 === 1,
});

/** Returns the picture as a JPEG, and draws it only if it is not cached. */
export const loadPicture = async (picture: Picture): Promise<Buffer> => {
  const hash = createHash('sha1').update(JSON.stringify(picture)).digest('hex');
  const filePath = path.join(CACHE_DIRECTORY, `${hash}.jpg`);
  if (!existsSync(filePath)) {
    // Imported on demand, so that a cached start does not parse the large emoji set.
    const { drawPicture } = await import('./drawPicture');
    // The rename keeps a partial file out of the cache after an interruption.
    const temporaryPath = `${filePath}.${createId()}`;
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await writeFile(
      temporaryPath,
      await drawPicture(picture, PICTURE_SIDE_PIXELS),
    );
    await rename(temporaryPath, filePath);
  }
  return readFile(filePath);
};
