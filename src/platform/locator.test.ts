import Geolocation from '@react-native-community/geolocation';

import { locator } from './locator';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
}));

beforeEach(() => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({
      coords: { latitude: 49.22, longitude: 18.74, accuracy: 2000 },
    }),
  );
});

it('resolves to the coordinates', async () => {
  expect(await locator.getPosition()).toEqual({ lat: 49.22, lng: 18.74 });
});

it('replaces the default timeout of 10 minutes', async () => {
  await locator.getPosition();
  expect(Geolocation.getCurrentPosition.mock.lastCall[2].timeout).toBe(15_000);
});

it('rejects with an Error on a timeout', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code: 3, message: 'Location request timed out' }),
  );
  await expect(locator.getPosition()).rejects.toThrow('code 3');
});
