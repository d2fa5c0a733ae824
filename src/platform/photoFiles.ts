import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFileStore } from '../domain/ports/photoPorts';

const FILE_EXTENSION = '.jpg';

// iOS moves the document directory on an app update, so callers store only ids.
const getDirectory = (): Directory => new Directory(Paths.document, 'photos');

const getFile = (localId: string): File =>
  new File(getDirectory(), localId + FILE_EXTENSION);

export const photoFiles: PhotoFileStore = {
  write: async (localId, bytes) => {
    getDirectory().create({ idempotent: true });
    getFile(localId).write(bytes);
  },
  read: async localId => getFile(localId).bytes(),
  getUri: async localId => getFile(localId).uri,
  remove: async localId => {
    const file = getFile(localId);
    if (file.exists) {
      file.delete();
    }
  },
  listIds: async () => {
    const directory = getDirectory();
    const files = directory.exists ? directory.list() : [];
    return files.map(file => file.name.replace(FILE_EXTENSION, ''));
  },
};
