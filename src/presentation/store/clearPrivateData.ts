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
  resetPrivateStores();
  await Promise.all([
    clearQueryCache(),
    photoFiles
      .listIds()
      .then(localIds =>
        Promise.all(localIds.map(localId => photoFiles.remove(localId))),
      ),
    notificationTray
      .listDisplayed()
      .then(notifications =>
        notificationTray.cancel(notifications.map(({ id }) => id)),
      ),
  ]);
};
