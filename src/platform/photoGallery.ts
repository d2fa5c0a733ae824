import { launchImageLibrary } from 'react-native-image-picker';

import type { PhotoGallery } from '../domain/ports/photoPorts';

/** Opens the system's photo picker, which needs no permission. */
export const photoGallery: PhotoGallery = {
  pickPhotos: async maxCount => {
    // The picker treats a selectionLimit of 0 as unlimited.
    if (maxCount < 1) {
      return [];
    }
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      // Without this mode, iOS returns HEIC data labelled as JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`Photo picker failed with ${errorCode}: ${errorMessage}`);
    }
    // The document picker of older Android versions ignores selectionLimit.
    return assets.flatMap(asset => asset.uri ?? []).slice(0, maxCount);
  },
};
