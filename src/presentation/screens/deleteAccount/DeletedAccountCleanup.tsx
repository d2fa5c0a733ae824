import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useUser } from '../../hooks/useUser';
import { useSessionStore } from '../../store/sessionStore';
import { clearDeletedAccount } from './clearDeletedAccount';

/** Clears this device when its member's account is deleted from any device. */
export const DeletedAccountCleanup = (): null => {
  const services = useServices();
  // Not `session`: a failed token refresh can end it before the user document arrives.
  const dataOwnerId = useSessionStore(state => state.dataOwnerId);
  const isDeleted = useUser(dataOwnerId).data?.deleted === true;

  useEffect(() => {
    if (isDeleted) {
      clearDeletedAccount(services).catch(services.crashReporter.reportError);
    }
  }, [isDeleted, services]);

  return null;
};
