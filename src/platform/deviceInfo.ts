import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { getUniqueId, getVersion } from 'react-native-device-info';

import type { DeviceInfo } from '../domain/ports/devicePorts';

export const deviceInfo: DeviceInfo = {
  // The raw id survives a reinstall, so only its hash leaves the device.
  getDeviceId: async () =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, await getUniqueId()),
  appVersion: getVersion(),
};
