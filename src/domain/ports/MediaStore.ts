export interface MediaFile {
  /** Created on the device; starts with the owner's uid. */
  photoId: string;
  /** JPEG bytes without metadata. */
  bytes: Uint8Array;
}

/** Photo storage, supplied by the operator. */
export interface MediaStore {
  /** Idempotent for the same `photoId`. `onProgress` receives values from 0 to 1. */
  put(
    listingId: string,
    file: MediaFile,
    onProgress?: (fraction: number) => void,
  ): Promise<void>;
  url(photoId: string): string;
  /** Resolves when the photo does not exist, too. */
  remove(photoId: string): Promise<void>;
}
