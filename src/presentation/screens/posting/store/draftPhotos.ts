import { create } from 'zustand';

import { getFailure } from '../../../../domain/models/errors';
import { LIMITS } from '../../../../domain/models/limits';
import type { LocalPhoto } from '../../../../domain/models/photo';
import {
  type PhotoPreparationPorts,
  preparePhoto,
} from '../../../../domain/photos/preparePhoto';
import type { PhotoFileStore } from '../../../../domain/ports/photoPorts';
import {
  type DraftPhoto,
  getPhotoKey,
  listLocalIds,
  movePhoto,
} from '../../../../domain/posting/draft';
import { discardPhotos, getDraft, updateDraft } from './draftStore';

type PreparationProblem = 'invalidImage' | 'copyFailed' | 'storageWriteFailed';

interface Preparation {
  pendingCount: number;
  problem: PreparationProblem | null;
}

/** A decoded 12-megapixel photo takes about 48 MB. */
const PREPARATION_BATCH_SIZE = 2;
const IDLE_PREPARATION: Preparation = { pendingCount: 0, problem: null };

/** By listing id. */
const usePreparationStore = create<Record<string, Preparation>>(() => ({}));

export const usePreparation = (listingId: string): Preparation =>
  usePreparationStore(state => state[listingId] ?? IDLE_PREPARATION);

const getPreparation = (listingId: string): Preparation =>
  usePreparationStore.getState()[listingId] ?? IDLE_PREPARATION;

const updatePreparation = (
  listingId: string,
  changes: Partial<Preparation>,
): void =>
  usePreparationStore.setState({
    [listingId]: { ...getPreparation(listingId), ...changes },
  });

const appendPhoto = (
  photoFiles: PhotoFileStore,
  listingId: string,
  photo: LocalPhoto,
): void => {
  if (getDraft(listingId)) {
    updateDraft(listingId, ({ photos }) => ({
      photos: [...photos, { ...photo, isUploaded: false }],
    }));
  } else {
    discardPhotos(photoFiles, [photo.localId]);
  }
};

/**
 * Prepares the images at `uris` and appends them to the draft in that order.
 * An unreadable image is skipped and reported as `unreadableProblem`.
 */
export const addDraftPhotos = async (
  ports: PhotoPreparationPorts,
  listingId: string,
  uris: string[],
  unreadableProblem: PreparationProblem = 'invalidImage',
): Promise<void> => {
  const { pendingCount } = getPreparation(listingId);
  const photoCount = (getDraft(listingId)?.photos.length ?? 0) + pendingCount;
  const queuedUris = uris.slice(0, LIMITS.maxPhotoCount - photoCount);
  updatePreparation(listingId, {
    pendingCount: pendingCount + queuedUris.length,
    problem: null,
  });

  while (queuedUris.length > 0) {
    const results = await Promise.allSettled(
      queuedUris
        .splice(0, PREPARATION_BATCH_SIZE)
        .map(uri => preparePhoto(ports, uri)),
    );
    for (const result of results) {
      if (result.status === 'fulfilled') {
        appendPhoto(ports.photoFiles, listingId, result.value);
      } else {
        const { code } = getFailure(result.reason);
        updatePreparation(listingId, {
          problem: code === 'storageWriteFailed' ? code : unreadableProblem,
        });
      }
    }
    updatePreparation(listingId, {
      pendingCount: getPreparation(listingId).pendingCount - results.length,
    });
  }
};

export const moveDraftPhoto = (
  listingId: string,
  photo: DraftPhoto,
  targetIndex: number,
): void =>
  updateDraft(listingId, ({ photos }) => ({
    photos: movePhoto(photos, getPhotoKey(photo), targetIndex),
  }));

/** The file of a published photo stays until the server has stored the edit. */
export const removeDraftPhoto = (
  photoFiles: PhotoFileStore,
  listingId: string,
  photo: DraftPhoto,
): void => {
  updateDraft(listingId, ({ photos }) => ({
    photos: photos.filter(other => getPhotoKey(other) !== getPhotoKey(photo)),
  }));
  discardPhotos(photoFiles, listLocalIds([photo]));
};
