import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';

import { CameraPreview } from './CameraPreview';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  usePhotoOutput: jest.fn(() => ({
    capturePhotoToFile: async () => ({ filePath: '/cache/photo.jpg' }),
  })),
}));

it('returns a captured photo as a file URI', async () => {
  const ref = createRef();
  render(<CameraPreview ref={ref} isActive />);
  expect(await ref.current.capturePhoto()).toBe('file:///cache/photo.jpg');
});

it('captures JPEG instead of the native format', () => {
  render(<CameraPreview isActive />);
  expect(usePhotoOutput.mock.lastCall[0].containerFormat).toBe('jpeg');
});

it('reports a camera failure', () => {
  const onError = jest.fn();
  const error = new Error('No back camera');
  render(<CameraPreview isActive onError={onError} />);
  Camera.mock.lastCall[0].onError(error);
  expect(onError).toHaveBeenCalledWith(error);
});
