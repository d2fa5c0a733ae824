import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform } from 'react-native';

import type { DeviceServices } from '../presentation/context/deviceServices';
import { createCrashReporter } from './crashReporter';
import { deviceInfo } from './deviceInfo';
import type { Env } from './env';
import { imageEncoder } from './imageEncoder';
import { locator } from './locator';
import { createNotificationTray } from './notificationTray';
import { permissions } from './permissions';
import { photoFiles } from './photoFiles';
import { photoGallery } from './photoGallery';
import { shareSheet } from './shareSheet';
import { AreaMap } from './views/AreaMap';
import { CameraPreview } from './views/CameraPreview';
import { Pager } from './views/Pager';

/** Call it once while the entry module loads: it starts Sentry and the notification listeners. */
export const createPhoneDevice = (
  env: Pick<Env, 'SENTRY_DSN' | 'GOOGLE_MAPS_API_KEY'>,
): DeviceServices => {
  // iOS uses Apple Maps, which needs no key.
  const canShowMap = Platform.OS === 'ios' || Boolean(env.GOOGLE_MAPS_API_KEY);
  return {
    crashReporter: createCrashReporter(env.SENTRY_DSN),
    deviceInfo,
    imageEncoder,
    locator,
    notificationTray: createNotificationTray(),
    permissions,
    photoFiles,
    photoGallery,
    shareSheet,
    views: {
      Pager,
      AreaMap: canShowMap ? AreaMap : null,
      CameraPreview,
      SheetTextInput: BottomSheetTextInput,
    },
  };
};
