import type { MediaStore } from '../../../src/domain/ports/MediaStore';
import { sendRequest } from '../sendRequest';

export const createLocalMediaStore = (standInUrl: string): MediaStore => {
  const getUrl = (photoId: string): string =>
    `${standInUrl}/media/${photoId}.jpg`;
  return {
    url: getUrl,
    put: async (_listingId, file, onProgress) => {
      await sendRequest(getUrl(file.photoId), {
        method: 'PUT',
        headers: { 'Content-Type': 'image/jpeg' },
        body: new Uint8Array(file.bytes),
      });
      onProgress?.(1);
    },
    remove: async photoId => {
      await sendRequest(getUrl(photoId), { method: 'DELETE' });
    },
  };
};
