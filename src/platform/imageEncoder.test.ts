import { Image } from 'react-native';
import { Image as ImageCompressor } from 'react-native-compressor';

import { imageEncoder } from './imageEncoder';

jest.mock('react-native-compressor', () => ({
  Image: { compress: jest.fn() },
}));

const encodePhoto = () =>
  imageEncoder.encodeJpeg('file:///cache/photo.jpg', {
    maxSidePixels: 1600,
    quality: 0.8,
  });

const getCompressorOptions = () => ImageCompressor.compress.mock.lastCall[1];

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 4000, height: 3000 });
  ImageCompressor.compress.mockResolvedValue('AQIDBAU=');
});

it.each([
  ['iOS', 'AQIDBAU='],
  ['Android', 'AQID\nBAU=\n'],
])('decodes the base64 that %s returns', async (_platform, base64) => {
  ImageCompressor.compress.mockResolvedValue(base64);
  expect([...(await encodePhoto())]).toEqual([1, 2, 3, 4, 5]);
});

it('limits both sides with the method that does not enlarge', async () => {
  await encodePhoto();
  expect(getCompressorOptions()).toMatchObject({
    compressionMethod: 'auto',
    maxWidth: 1600,
    maxHeight: 1600,
  });
});

it('requests base64 output, which is never the unrotated source', async () => {
  await encodePhoto();
  expect(getCompressorOptions().returnableOutputType).toBe('base64');
});

it.each([
  ['cannot be read', () => Promise.reject(new Error('Failed to getSize'))],
  ['is zero', async () => ({ width: 0, height: 0 })],
])('skips the compressor when the image size %s', async (_name, getSize) => {
  Image.getSize.mockImplementation(getSize);
  await expect(encodePhoto()).rejects.toThrow(/size/i);
  expect(ImageCompressor.compress).not.toHaveBeenCalled();
});
