import { Share } from 'react-native';

import type { ShareSheet } from '../domain/ports/devicePorts';

export const shareSheet: ShareSheet = {
  shareText: async text => {
    await Share.share({ message: text });
  },
};
