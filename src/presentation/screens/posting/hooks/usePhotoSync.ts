export const usePhotoSync = (): void => {};
