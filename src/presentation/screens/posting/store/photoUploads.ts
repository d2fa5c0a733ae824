import { create } from 'zustand';

import { buildPhotoId } from '../../../../domain/models/ids';
import { uploadPhoto } from '../../../../domain/photos/uploadPhoto';
import type { MediaStore } from '../../../../domain/ports/MediaStore';
import type { PhotoFileStore } from '../../../../domain/ports/photoPorts';
import type { Unsubscribe } from '../../../../domain/ports/subscription';
import {
  getPhotoKey,
  isNewPhoto,
  listLocalIds,
} from '../../../../domain/posting/draft';
import { updateDraft, useDraftStore } from './draftStore';

export type Upload =
  { status: 'running'; fraction: number } | { status: 'failed' };

interface WaitingPhoto {
  listingId: string;
  localId: string;
}

const MAX_RUNNING_UPLOAD_COUNT = 3;

/** By local id. A photo that is waiting or uploaded has no entry. */
export const useUploadStore = create<Record<string, Upload | undefined>>(
  () => ({}),
);

const setUpload = (localId: string, upload: Upload | undefined): void =>
  useUploadStore.setState({ [localId]: upload });

export const retryUpload = (localId: string): void =>
  setUpload(localId, undefined);

const isRunning = (localId: string): boolean =>
  useUploadStore.getState()[localId]?.status === 'running';

const findNextPhoto = (): WaitingPhoto | undefined => {
  const uploads = useUploadStore.getState();
  if (
    Object.keys(uploads).filter(isRunning).length >= MAX_RUNNING_UPLOAD_COUNT
  ) {
    return undefined;
  }
  return useDraftStore.getState().drafts.flatMap(({ listingId, photos }) =>
    photos
      .filter(isNewPhoto)
      .filter(({ localId, isUploaded }) => !isUploaded && !uploads[localId])
      .map(({ localId }) => ({ listingId, localId })),
  )[0];
};

const markUploaded = ({ listingId, localId }: WaitingPhoto): void =>
  updateDraft(listingId, ({ photos }) => ({
    photos: photos.map(photo =>
      getPhotoKey(photo) === localId ? { ...photo, isUploaded: true } : photo,
    ),
  }));

const markRemoved = (localId: string): void =>
  useDraftStore.setState(({ unusedLocalIds }) => ({
    unusedLocalIds: unusedLocalIds.filter(id => id !== localId),
  }));

/** Uploads the drafts' photos and removes unused uploads, until the returned function is called. */
export const startPhotoUploads = (
  ports: { mediaStore: MediaStore; photoFiles: PhotoFileStore },
  ownerId: string,
): Unsubscribe => {
  const attemptedRemovals = new Set<string>();
  let isStopped = false;

  const runUpload = async (photo: WaitingPhoto): Promise<void> => {
    const setProgress = (fraction: number): void =>
      setUpload(photo.localId, { status: 'running', fraction });
    setProgress(0);
    try {
      await uploadPhoto(ports, { ownerId, ...photo }, setProgress);
      markUploaded(photo);
      setUpload(photo.localId, undefined);
    } catch {
      // An upload that a lost connection interrupted waits for the next start.
      setUpload(photo.localId, isStopped ? undefined : { status: 'failed' });
    }
  };

  const removeUpload = async (localId: string): Promise<void> => {
    attemptedRemovals.add(localId);
    try {
      await ports.mediaStore.remove(buildPhotoId(ownerId, localId));
      markRemoved(localId);
    } catch {
      // The id stays in `unusedLocalIds` for the next start.
    }
  };

  // Starting an upload changes the upload store, which calls this again for the next photo.
  const startWaitingWork = (): void => {
    useDraftStore
      .getState()
      .unusedLocalIds.filter(id => !isRunning(id) && !attemptedRemovals.has(id))
      .forEach(removeUpload);
    const photo = findNextPhoto();
    if (photo) {
      runUpload(photo);
    }
  };

  const subscriptions = [
    useDraftStore.subscribe(startWaitingWork),
    useUploadStore.subscribe(startWaitingWork),
  ];
  startWaitingWork();

  return () => {
    isStopped = true;
    subscriptions.forEach(unsubscribe => unsubscribe());
    // Offline, a failed upload must not keep the seller from queueing the listing.
    Object.keys(useUploadStore.getState())
      .filter(localId => !isRunning(localId))
      .forEach(retryUpload);
  };
};

/** Call it before sign-out, which erases the only record of these uploads. It never rejects. */
export const removeDraftUploads = async (
  mediaStore: MediaStore | null,
  ownerId: string,
): Promise<void> => {
  const { drafts, unusedLocalIds } = useDraftStore.getState();
  const draftLocalIds = drafts.flatMap(({ photos }) => listLocalIds(photos));
  await Promise.allSettled(
    [...draftLocalIds, ...unusedLocalIds].map(localId =>
      mediaStore?.remove(buildPhotoId(ownerId, localId)),
    ),
  );
};
