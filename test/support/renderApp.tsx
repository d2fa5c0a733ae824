import '@shopify/flash-list/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { TextInput, View } from 'react-native';

import { App } from '../../src/App';
import { createOutbox } from '../../src/data/outbox/createOutbox';
import { queryClient } from '../../src/presentation/store/queryCache';
import { createFakePhotoFiles } from './photos/photoFakes';
import { createMemoryIndex } from './search/memoryIndex';

jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.useFakeTimers();

beforeEach(() => {
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
});

afterEach(async () => {
  const consoleCalls = [
    ...console.error.mock.calls,
    ...console.warn.mock.calls,
  ];
  console.error.mockRestore();
  console.warn.mockRestore();
  queryClient.clear();
  await jest.advanceTimersByTimeAsync(2000);
  await AsyncStorage.clear();
  expect(consoleCalls).toEqual([]);
});

const subscribeToNothing = () => () => {};

export const settleApp = async () => {
  // Each round flushes the effects that the previous one has started.
  for (let round = 0; round < 3; round++) {
    await act(() => jest.advanceTimersByTimeAsync(500));
  }
};

/** Renders the whole app as a release build without a MediaStore or PushChannel. A console warning fails the test. */
export const renderApp = async (listings = []) => {
  const crashReporter = { reportError: jest.fn() };
  const services = {
    crashReporter,
    deviceInfo: { getDeviceId: async () => 'abc123', appVersion: '1.0.0' },
    mediaStore: null,
    pushChannel: null,
    notificationTray: {
      listDisplayed: async () => [],
      cancel: async () => {},
      onPress: subscribeToNothing,
    },
    outbox: createOutbox({ storage: AsyncStorage, senders: {}, crashReporter }),
    permissions: { check: async () => 'requestable', request: jest.fn() },
    photoFiles: createFakePhotoFiles(),
    views: { AreaMap: null, Pager: View, SheetTextInput: TextInput },
    repositories: {
      auth: { onSignedOut: subscribeToNothing },
      listingIndex: createMemoryIndex(listings),
      listings: { watchListing: subscribeToNothing },
      users: { watchUser: subscribeToNothing },
    },
  };
  render(<App services={services} />);
  await settleApp();
  return services;
};
