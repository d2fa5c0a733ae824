import type { ImageEncoder } from '../../../../src/domain/ports/photoPorts';

export const canvasImageEncoder: ImageEncoder = {
  encodeJpeg: async (uri, { maxSidePixels, quality }) => {
    const source = await (await fetch(uri)).blob();
    // Decoding applies the EXIF orientation.
    const bitmap = await createImageBitmap(source);
    const longSidePixels = Math.max(bitmap.width, bitmap.height);
    const scale = Math.min(1, maxSidePixels / longSidePixels);
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));

    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d')!;
    // JPEG has no alpha channel: transparent pixels would turn black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();

    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return new Uint8Array(await jpeg.arrayBuffer());
  },
};
