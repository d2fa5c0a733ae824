import Geolocation from '@react-native-community/geolocation';

import type { Locator } from '../domain/ports/devicePorts';

const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  // The default timeout is 10 minutes.
  timeout: 15_000,
  maximumAge: 5 * 60_000,
};

export const locator: Locator = {
  getPosition: () =>
    new Promise((resolve, reject) =>
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        ({ code, message }) =>
          reject(new Error(`Geolocation failed with code ${code}: ${message}`)),
        POSITION_OPTIONS,
      ),
    ),
};
