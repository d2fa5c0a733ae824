import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';
import { View } from 'react-native';

import type { CameraPreviewProps } from '../../../src/presentation/context/nativeViews';

const VIDEO_STYLE = {
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

const captureFrame = async (video: HTMLVideoElement): Promise<string> => {
  if (video.readyState < video.HAVE_CURRENT_DATA) {
    await new Promise(resolve =>
      video.addEventListener('loadeddata', resolve, { once: true }),
    );
  }
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg' }),
  );
};

export const BrowserCameraPreview = ({
  ref,
  isActive,
  onError,
  style,
}: CameraPreviewProps): ReactNode => {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);
  useImperativeHandle(ref, () => ({
    capturePhoto: () => captureFrame(videoRef.current!),
  }));

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) {
      return;
    }
    const tracksPromise = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment' } })
      .then(
        stream => {
          video.srcObject = stream;
          return stream.getTracks();
        },
        error => {
          reportError(error);
          return [];
        },
      );
    return () => {
      tracksPromise.then(tracks => tracks.forEach(track => track.stop()));
    };
  }, [isActive]);

  return (
    <View style={style}>
      <video ref={videoRef} autoPlay muted playsInline style={VIDEO_STYLE} />
    </View>
  );
};
