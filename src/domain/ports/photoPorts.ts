export interface ImageSize {
  width: number;
  height: number;
}

export interface PhotoGallery {
  /** Resolves to temporary file URIs, or to none when the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
}

export interface ImageEncoder {
  /**
   * Resolves to JPEG bytes of the image at `uri`, scaled down to
   * `maxSidePixels`. They may still hold metadata. `quality` is from 0 to 1.
   */
  encodeJpeg(
    uri: string,
    options: { maxSidePixels: number; quality: number },
  ): Promise<Uint8Array>;
}

/** Prepared photos, in a directory that the operating system does not purge. */
export interface PhotoFileStore {
  write(localId: string, bytes: Uint8Array): Promise<void>;
  read(localId: string): Promise<Uint8Array>;
  /** Resolves to a URI that an image view and the ImageEncoder can open. */
  getUri(localId: string): Promise<string>;
  remove(localId: string): Promise<void>;
  listIds(): Promise<string[]>;
}
