import sharp from 'sharp';

import type { MediaStore } from '../../../src/domain/ports/MediaStore';
import type {
  ImageEncoder,
  PhotoFileStore,
} from '../../../src/domain/ports/photoPorts';
import { readDataUri, toDataUri } from './testImages';

interface InMemoryFiles {
  files: Map<string, Uint8Array>;
}

/** Reads data URIs. Like the compressor on iOS, it copies the source's metadata. */
export const createFakeImageEncoder = (): ImageEncoder => ({
  encodeJpeg: async (uri, { maxSidePixels, quality }) =>
    sharp(readDataUri(uri))
      .autoOrient()
      .resize(maxSidePixels, maxSidePixels, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .keepMetadata()
      .jpeg({ quality: Math.round(quality * 100) })
      .toBuffer(),
});

export const createFakePhotoFiles = (): PhotoFileStore & InMemoryFiles => {
  const files = new Map();
  const readFile = async localId => {
    if (!files.has(localId)) {
      throw new Error(`Photo file ${localId} does not exist`);
    }
    return files.get(localId);
  };
  return {
    files,
    write: async (localId, bytes) => {
      files.set(localId, bytes);
    },
    read: readFile,
    getUri: async localId => toDataUri(await readFile(localId)),
    remove: async localId => {
      files.delete(localId);
    },
    listIds: async () => [...files.keys()],
  };
};

export const createFakeMediaStore = (): MediaStore & InMemoryFiles => {
  const files = new Map();
  return {
    files,
    put: async (_listingId, { photoId, bytes }, onProgress) => {
      files.set(photoId, bytes);
      onProgress?.(1);
    },
    url: photoId => `memory://media/${photoId}.jpg`,
    remove: async photoId => {
      files.delete(photoId);
    },
  };
};
