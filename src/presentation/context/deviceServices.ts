import type {
  CrashReporter,
  DeviceInfo,
  Locator,
  Permissions,
  ShareSheet,
} from '../../domain/ports/devicePorts';
import type { NotificationTray } from '../../domain/ports/NotificationTray';
import type {
  ImageEncoder,
  PhotoFileStore,
  PhotoGallery,
} from '../../domain/ports/photoPorts';
import type { NativeViews } from './nativeViews';

export interface DeviceServices {
  crashReporter: CrashReporter;
  deviceInfo: DeviceInfo;
  imageEncoder: ImageEncoder;
  locator: Locator;
  notificationTray: NotificationTray;
  permissions: Permissions;
  photoFiles: PhotoFileStore;
  photoGallery: PhotoGallery;
  shareSheet: ShareSheet;
  views: NativeViews;
}
