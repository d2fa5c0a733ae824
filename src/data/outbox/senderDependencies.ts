import type { Firestore } from 'firebase/firestore';

import type { MediaStore } from '../../domain/ports/MediaStore';
import type { PhotoFileStore } from '../../domain/ports/photoPorts';

export interface SenderDependencies {
  db: Firestore;
  mediaStore: MediaStore | null;
  photoFiles: PhotoFileStore;
}
