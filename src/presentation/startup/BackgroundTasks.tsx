import { type ReactNode, useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useIsForeground } from '../hooks/useIsForeground';
import { useLocateDevice } from '../hooks/useLocateDevice';
import { useNotifications } from '../notifications/useNotifications';
import { useFavoritesSync } from '../screens/favorites/hooks/useFavoritesSync';
import { usePhotoSync } from '../screens/posting/hooks/usePhotoSync';
import { useSessionStore } from '../store/sessionStore';
import { useOutboxSync } from './useOutboxSync';

interface Props {
  hasUnreadableRecord: boolean;
}

const PhotoSync = (): null => {
  usePhotoSync();
  return null;
};

/** Hosts the effects that run whichever screen is open. */
export const BackgroundTasks = ({ hasUnreadableRecord }: Props): ReactNode => {
  const { auth } = useServices().repositories;
  const isForeground = useIsForeground();
  const locateDevice = useLocateDevice();

  useOutboxSync();
  useFavoritesSync();
  useNotifications();

  useEffect(
    () => auth.onSignedOut(() => useSessionStore.setState({ session: null })),
    [auth],
  );

  useEffect(() => {
    if (isForeground) {
      locateDevice('check');
    }
  }, [isForeground, locateDevice]);

  // PhotoSync would delete the files that only an unreadable record refers to.
  return hasUnreadableRecord ? null : <PhotoSync />;
};
