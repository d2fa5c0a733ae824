import { useEffect } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUserId } from '../../../store/sessionStore';
import {
  cleanUpSettledEntry,
  removeQueuedDrafts,
  removeUnreferencedFiles,
} from '../store/photoCleanup';
import { startPhotoUploads } from '../store/photoUploads';

/** Uploads a member's draft photos, and removes the files that nothing needs any more. */
export const usePhotoSync = (): void => {
  const { crashReporter, mediaStore, outbox, photoFiles } = useServices();
  const userId = useUserId();
  const isOnline = useIsOnline();

  useEffect(() => {
    removeQueuedDrafts(outbox);
    removeUnreferencedFiles(photoFiles, outbox).catch(
      crashReporter.reportError,
    );
    return outbox.onSettled(entry =>
      cleanUpSettledEntry(photoFiles, entry).catch(crashReporter.reportError),
    );
  }, [crashReporter, outbox, photoFiles]);

  useEffect(
    () =>
      mediaStore && userId !== null && isOnline
        ? startPhotoUploads({ mediaStore, photoFiles }, userId)
        : undefined,
    [mediaStore, photoFiles, userId, isOnline],
  );
};
