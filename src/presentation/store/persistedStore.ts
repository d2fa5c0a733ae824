import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import {
  createRecordStorage,
  type DeviceRecord,
} from '../../domain/storage/deviceRecord';
import { showErrorToast } from './toastStore';

interface PersistedStoreOptions<State> extends DeviceRecord<State> {
  initialState: State;
  /** A private store is reset at sign-out. */
  isPrivate: boolean;
}

interface Registration {
  options: PersistedStoreOptions<unknown>;
  load(): Promise<void>;
  reset(): Promise<void>;
}

const registrations = new Map<string, Registration>();

/** A zustand store of plain data, validated when it loads and saved on every change. */
export const createPersistedStore = <State extends object>(
  options: PersistedStoreOptions<State>,
): UseBoundStore<StoreApi<State>> => {
  const recordStorage = createRecordStorage(AsyncStorage, options);
  const store = create<State>(() => options.initialState);
  let savedState: State | null = null;
  store.subscribe(state => {
    if (state !== savedState) {
      savedState = state;
      recordStorage.write(state).catch(showErrorToast);
    }
  });
  const setStateWithoutSaving = (state: State): void => {
    savedState = state;
    store.setState(state, true);
  };
  registrations.set(options.key, {
    options,
    load: async () =>
      setStateWithoutSaving(
        (await recordStorage.read()) ?? options.initialState,
      ),
    reset: () => {
      setStateWithoutSaving({ ...options.initialState });
      return recordStorage.remove();
    },
  });
  return store;
};

export const listStoreRecords = (): DeviceRecord<unknown>[] =>
  [...registrations.values()].map(({ options }) => options);

/** Returns one promise for each store. It rejects when the store's record is unreadable. */
export const loadPersistedStores = (): Promise<void>[] =>
  [...registrations.values()].map(({ load }) => load());

export const resetPrivateStores = async (): Promise<void> => {
  await Promise.all(
    [...registrations.values()]
      .filter(({ options }) => options.isPrivate)
      .map(({ reset }) => reset()),
  );
};
