import { clearAllNotifications } from '../../domain/notifications/messageNotifier';
import type { Services } from '../context/ServicesContext';
import { resetPrivateStores } from './persistedStore';
import { clearQueryCache } from './queryCache';

/** Removes everything of the last member from the device. */
export const clearPrivateData = async ({
  outbox,
  photoFiles,
  notificationTray,
}: Services): Promise<void> => {
  outbox.clear();
  await Promise.all([
    resetPrivateStores(),
    clearQueryCache(),
    photoFiles
      .listIds()
      .then(localIds =>
        Promise.all(localIds.map(localId => photoFiles.remove(localId))),
      ),
    clearAllNotifications(notificationTray),
  ]);
};
