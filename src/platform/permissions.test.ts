import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const setPlatform = (os, version) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
};

it.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('maps the native status %s to %s', async (nativeStatus, expected) => {
  setPlatform('ios', '18.0');
  checkMultiple.mockResolvedValueOnce({
    'ios.permission.CAMERA': nativeStatus,
  });
  expect(await permissions.check('camera')).toBe(expected);
});

it.each(['android', 'ios'])(
  'requests the camera permission of %s',
  async os => {
    jest.replaceProperty(Platform, 'OS', os);
    await permissions.request('camera');
    expect(requestMultiple).toHaveBeenLastCalledWith([
      `${os}.permission.CAMERA`,
    ]);
  },
);

it('accepts approximate location on Android', async () => {
  setPlatform('android', 34);
  requestMultiple.mockResolvedValueOnce({
    'android.permission.ACCESS_COARSE_LOCATION': 'granted',
    'android.permission.ACCESS_FINE_LOCATION': 'blocked',
  });
  expect(await permissions.request('location')).toBe('granted');
});

it.each([
  ['android', 32, 'blocked'],
  ['android', 33, 'requestable'],
  ['ios', '18.0', 'requestable'],
])(
  'maps denied notifications on %s %s to %s',
  async (os, version, expected) => {
    setPlatform(os, version);
    checkNotifications.mockResolvedValueOnce({
      status: 'denied',
      settings: {},
    });
    expect(await permissions.check('notifications')).toBe(expected);
  },
);

it('reports a refused notification prompt as blocked', async () => {
  setPlatform('ios', '18.0');
  requestNotifications.mockResolvedValueOnce({
    status: 'blocked',
    settings: {},
  });
  expect(await permissions.request('notifications')).toBe('blocked');
});
