import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as NativeStatus,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type {
  Permissions,
  PermissionStatus,
} from '../domain/ports/devicePorts';

const FIRST_API_LEVEL_WITH_NOTIFICATION_PROMPT = 33;

const ANDROID_PERMISSIONS = {
  camera: [PERMISSIONS.ANDROID.CAMERA],
  location: [
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
  ],
};

const IOS_PERMISSIONS = {
  camera: [PERMISSIONS.IOS.CAMERA],
  location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
};

const getNativePermissions = (name: 'camera' | 'location'): Permission[] =>
  Platform.OS === 'android' ? ANDROID_PERMISSIONS[name] : IOS_PERMISSIONS[name];

/** One granted permission is enough, so approximate location counts as granted. */
const combineStatuses = (statuses: NativeStatus[]): PermissionStatus => {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'requestable' : 'blocked';
};

/** Before Android 13, `denied` means that notifications are off in the system settings. */
const mapNotificationStatus = (status: NativeStatus): PermissionStatus => {
  const hasPrompt =
    Platform.OS !== 'android' ||
    Platform.Version >= FIRST_API_LEVEL_WITH_NOTIFICATION_PROMPT;
  return status === 'denied' && !hasPrompt
    ? 'blocked'
    : combineStatuses([status]);
};

export const permissions: Permissions = {
  check: async name => {
    if (name === 'notifications') {
      const { status } = await checkNotifications();
      return mapNotificationStatus(status);
    }
    const statuses = await checkMultiple(getNativePermissions(name));
    return combineStatuses(Object.values(statuses));
  },
  request: async name => {
    if (name === 'notifications') {
      const { status } = await requestNotifications(['alert', 'sound']);
      return mapNotificationStatus(status);
    }
    const statuses = await requestMultiple(getNativePermissions(name));
    return combineStatuses(Object.values(statuses));
  },
  openSettings: () => openSettings('application'),
};
