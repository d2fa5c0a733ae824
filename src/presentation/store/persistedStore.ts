import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import {
  type DeviceRecord,
  readRecord,
  writeRecord,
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
  reset(): void;
}

const registrations = new Map<string, Registration>();

/** A zustand store of plain data, validated when it loads and saved on every change. */
export const createPersistedStore = <State extends object>(
  options: PersistedStoreOptions<State>,
): UseBoundStore<StoreApi<State>> => {
  const store = create<State>(() => options.initialState);
  let savedState: State | null = null;
  store.subscribe(state => {
    if (state !== savedState) {
      savedState = state;
      writeRecord(AsyncStorage, options, state).catch(showErrorToast);
    }
  });
  registrations.set(options.key, {
    options,
    load: async () => {
      savedState =
        (await readRecord(AsyncStorage, options)) ?? options.initialState;
      store.setState(savedState, true);
    },
    reset: () => store.setState({ ...options.initialState }, true),
  });
  return store;
};

export const loadPersistedStores = async (): Promise<void> => {
  await Promise.all([...registrations.values()].map(({ load }) => load()));
};

export const resetPrivateStores = (): void =>
  registrations.forEach(({ options, reset }) => {
    if (options.isPrivate) {
      reset();
    }
  });
