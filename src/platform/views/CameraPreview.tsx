import { type ReactElement, useImperativeHandle } from 'react';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type { CameraPreviewProps } from '../../presentation/context/nativeViews';

export const CameraPreview = ({
  ref,
  isActive,
  onError,
  style,
}: CameraPreviewProps): ReactElement => {
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    // The smallest common resolution above LIMITS.photoMaxSidePixels.
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({
      capturePhoto: async () => {
        const { filePath } = await photoOutput.capturePhotoToFile({}, {});
        return `file://${filePath}`;
      },
    }),
    [photoOutput],
  );

  return (
    <Camera
      device="back"
      isActive={isActive}
      outputs={[photoOutput]}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onError={onError}
      style={style}
    />
  );
};
