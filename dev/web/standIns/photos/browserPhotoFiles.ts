import type { PhotoFileStore } from '../../../../src/domain/ports/photoPorts';

const PATH_PREFIX = '/photo-files/';

const objectUrls = new Map<string, string>();

const openCache = (): Promise<Cache> => caches.open('photo-files');

const readBlob = async (localId: string): Promise<Blob> => {
  const response = await (await openCache()).match(PATH_PREFIX + localId);
  if (!response) {
    throw new Error(`Photo file ${localId} does not exist`);
  }
  return response.blob();
};

/** Keeps the files in Cache Storage, which survives a reload. */
export const browserPhotoFiles: PhotoFileStore = {
  write: async (localId, bytes) => {
    const response = new Response(new Uint8Array(bytes), {
      headers: { 'Content-Type': 'image/jpeg' },
    });
    await (await openCache()).put(PATH_PREFIX + localId, response);
  },
  read: async localId =>
    new Uint8Array(await (await readBlob(localId)).arrayBuffer()),
  getUri: async localId => {
    const objectUrl =
      objectUrls.get(localId) ?? URL.createObjectURL(await readBlob(localId));
    objectUrls.set(localId, objectUrl);
    return objectUrl;
  },
  remove: async localId => {
    objectUrls.delete(localId);
    await (await openCache()).delete(PATH_PREFIX + localId);
  },
  listIds: async () => {
    const requests = await (await openCache()).keys();
    return requests.map(request =>
      new URL(request.url).pathname.slice(PATH_PREFIX.length),
    );
  },
};
