import { Platform } from 'react-native';

import { createPhoneDevice } from './createPhoneDevice';

jest.mock('@gorhom/bottom-sheet', () => ({}));
jest.mock('./crashReporter', () => ({ createCrashReporter: jest.fn() }));
jest.mock('./deviceInfo', () => ({}));
jest.mock('./imageEncoder', () => ({}));
jest.mock('./locator', () => ({}));
jest.mock('./notificationTray', () => ({ createNotificationTray: jest.fn() }));
jest.mock('./permissions', () => ({}));
jest.mock('./photoFiles', () => ({}));
jest.mock('./views/AreaMap', () => ({ AreaMap: 'AreaMap' }));
jest.mock('./views/CameraPreview', () => ({}));

it.each([
  ['android', undefined, null],
  ['android', 'maps-key', 'AreaMap'],
  ['ios', undefined, 'AreaMap'],
])('on %s with the maps key %p, the map view is %p', (os, key, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  const { views } = createPhoneDevice({ GOOGLE_MAPS_API_KEY: key });
  expect(views.AreaMap).toBe(expected);
});
