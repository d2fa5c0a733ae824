import type { Position } from '../models/place';

export type PermissionName = 'camera' | 'location' | 'notifications';

/** `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface Locator {
  /** Needs the `location` permission. Rejects on a timeout. */
  getPosition(): Promise<Position>;
}

export interface DeviceInfo {
  /** Resolves to a stable hash of the device id: at most 64 hex digits. */
  getDeviceId(): Promise<string>;
  appVersion: string;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
}
