import { TextInput } from 'react-native';

import { version } from '../../package.json';
import { photoGallery } from '../../src/platform/photoGallery';
import type { DeviceServices } from '../../src/presentation/context/deviceServices';
import { showToast } from '../../src/presentation/store/toastStore';
import { BrowserAreaMap } from './standIns/BrowserAreaMap';
import { BrowserCameraPreview } from './standIns/BrowserCameraPreview';
import { BrowserPager } from './standIns/BrowserPager';
import {
  browserLocator,
  browserPermissions,
} from './standIns/browserPermissions';
import { browserPhotoFiles } from './standIns/photos/browserPhotoFiles';
import { canvasImageEncoder } from './standIns/photos/canvasImageEncoder';
import { browserTray } from './standIns/tray/browserTray';

const DEVICE_ID_KEY = 'dev.deviceId';

const getDeviceId = async (): Promise<string> => {
  const deviceId =
    localStorage.getItem(DEVICE_ID_KEY) ??
    crypto.randomUUID().replaceAll('-', '');
  localStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
};

export const browserDevice: DeviceServices = {
  crashReporter: { reportError: error => console.error(error) },
  deviceInfo: { getDeviceId, appVersion: version },
  imageEncoder: canvasImageEncoder,
  locator: browserLocator,
  notificationTray: browserTray,
  permissions: browserPermissions,
  photoFiles: browserPhotoFiles,
  photoGallery,
  shareSheet: {
    shareText: async text => {
      await navigator.clipboard.writeText(text);
      showToast('Skopírované do schránky.');
    },
  },
  views: {
    AreaMap: BrowserAreaMap,
    CameraPreview: BrowserCameraPreview,
    Pager: BrowserPager,
    SheetTextInput: TextInput,
  },
};
