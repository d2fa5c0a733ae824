import { launchImageLibrary } from 'react-native-image-picker';

import { photoGallery } from './photoGallery';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const URIS = ['file:///cache/1.jpg', 'file:///cache/2.jpg'];

beforeEach(() => {
  launchImageLibrary
    .mockReset()
    .mockResolvedValue({ assets: URIS.map(uri => ({ uri })) });
});

it('returns the URIs of the picked photos', async () => {
  expect(await photoGallery.pickPhotos(10)).toEqual(URIS);
});

it('asks iOS to convert HEIC photos', async () => {
  await photoGallery.pickPhotos(10);
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ assetRepresentationMode: 'compatible' }),
  );
});

it('returns at most maxCount photos', async () => {
  expect(await photoGallery.pickPhotos(1)).toEqual([URIS[0]]);
});

it('does not open an unlimited picker when maxCount is 0', async () => {
  await photoGallery.pickPhotos(0);
  expect(launchImageLibrary).not.toHaveBeenCalled();
});

it('returns no photos when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await photoGallery.pickPhotos(10)).toEqual([]);
});

it('rejects when the picker resolves with an error code', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Activity error',
  });
  await expect(photoGallery.pickPhotos(10)).rejects.toThrow('Activity error');
});
