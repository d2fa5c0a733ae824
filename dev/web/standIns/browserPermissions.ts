import type {
  Locator,
  Permissions,
  PermissionStatus,
} from '../../../src/domain/ports/devicePorts';
import { showToast } from '../../../src/presentation/store/toastStore';

const POSITION_TIMEOUT_MS = 10_000;

const STATUSES: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'requestable',
  denied: 'blocked',
};

export const browserLocator: Locator = {
  getPosition: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        reject,
        {
          timeout: POSITION_TIMEOUT_MS,
        },
      ),
    ),
};

/** A browser prompts only when the feature is used. */
const PROMPTS = {
  camera: async () => {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    stream.getTracks().forEach(track => track.stop());
  },
  location: browserLocator.getPosition,
};

export const browserPermissions: Permissions = {
  check: async name => {
    // The stand-in tray is part of the page and needs no permission.
    if (name === 'notifications') {
      return 'granted';
    }
    const { state } = await navigator.permissions.query({
      name: name === 'location' ? 'geolocation' : 'camera',
    });
    return STATUSES[state];
  },
  request: async name => {
    if (
      name === 'notifications' ||
      (await browserPermissions.check(name)) === 'granted'
    ) {
      return 'granted';
    }
    try {
      await PROMPTS[name]();
      return 'granted';
    } catch {
      return 'blocked';
    }
  },
  openSettings: async () =>
    showToast('Povolenia zmeníte v nastaveniach stránky vedľa adresy.'),
};
