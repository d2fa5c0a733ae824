import { deviceInfo } from './deviceInfo';

jest.mock('react-native-device-info', () => ({
  getUniqueId: async () => 'abc',
  getVersion: () => '1.0.0',
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) =>
    require('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));

it('returns the SHA-256 hash of the device id', async () => {
  expect(await deviceInfo.getDeviceId()).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
