import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Outbox } from '../../domain/outbox/Outbox';
import { loadPersistedStores } from '../store/persistedStore';
import { queryPersistence } from '../store/queryCache';

/** Loads what the device has saved, without the network. Returns true when that is done. */
export const useStartup = (outbox: Outbox): boolean => {
  const [isLoaded, setIsLoaded] = useState(false);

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
    // A damaged query cache rejects after it has removed itself.
    Promise.allSettled([
      persistQueryClientRestore(queryPersistence),
      loadPersistedStores(),
      outbox.load(),
    ]).then(() => setIsLoaded(true));
  }, [outbox]);

  useEffect(
    () =>
      isLoaded ? persistQueryClientSubscribe(queryPersistence) : undefined,
    [isLoaded],
  );

  return isLoaded;
};
