import type { Device } from '../notifications/device';

/** Offline, both writes stay pending until the connection returns. */
export interface DeviceRepository {
  saveDevice(
    userId: string,
    deviceId: string,
    device: Omit<Device, 'updatedAt'>,
  ): Promise<void>;
  removeDevice(userId: string, deviceId: string): Promise<void>;
}
