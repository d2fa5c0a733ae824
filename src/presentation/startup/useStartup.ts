import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Services } from '../context/ServicesContext';
import { loadPersistedStores } from '../store/persistedStore';
import { queryPersistence } from '../store/queryCache';
import { showErrorToast } from '../store/toastStore';

interface StartupState {
  isLoaded: boolean;
  hasUnreadableRecord: boolean;
}

/** Loads what the device has saved, without the network. */
export const useStartup = ({
  outbox,
  crashReporter,
}: Services): StartupState => {
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasUnreadableRecord, setHasUnreadableRecord] = useState(false);

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) =>
        onlineManager.setOnline(isConnected !== false),
      ),
    [],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    const handleReadError = (error: unknown): void => {
      setHasUnreadableRecord(true);
      crashReporter.reportError(error);
      showErrorToast(error);
    };
    const recordLoads = [outbox.load(), ...loadPersistedStores()];
    Promise.all([
      ...recordLoads.map(load => load.catch(handleReadError)),
      persistQueryClientRestore(queryPersistence).catch(
        crashReporter.reportError,
      ),
    ]).then(() => setIsLoaded(true));
  }, [outbox, crashReporter]);

  useEffect(
    () =>
      isLoaded ? persistQueryClientSubscribe(queryPersistence) : undefined,
    [isLoaded],
  );

  return { isLoaded, hasUnreadableRecord };
};
