import { useShallow } from 'zustand/react/shallow';

import type { NewPhoto } from '../../../../domain/outbox/listingOperations';
import { type DraftPhoto, isNewPhoto } from '../../../../domain/posting/draft';
import { useUploadStore } from '../store/photoUploads';

export const useFailedUploads = (photos: DraftPhoto[]): NewPhoto[] =>
  useUploadStore(
    useShallow(uploads =>
      photos
        .filter(isNewPhoto)
        .filter(({ localId }) => uploads[localId]?.status === 'failed'),
    ),
  );
