import type { ImageSize } from '../ports/photoPorts';

export interface Jpeg extends ImageSize {
  bytes: Uint8Array;
}

interface Segment {
  marker: number;
  /** Includes the marker and, for a scan, the entropy-coded data. */
  bytes: Uint8Array;
}

const MARKER_PREFIX = 0xff;
const MARKER_LENGTH = 2;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
/** Baseline, extended and progressive frame headers. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
/** Huffman tables, quantization tables and the restart interval. */
const TABLE_MARKERS = [0xc4, 0xdb, 0xdd];
const PIXEL_DATA_MARKERS = [
  START_OF_IMAGE,
  ...FRAME_MARKERS,
  ...TABLE_MARKERS,
  START_OF_SCAN,
  END_OF_IMAGE,
];
const FRAME_HEIGHT_OFFSET = 5;
const FRAME_WIDTH_OFFSET = 7;

const readByte = (bytes: Uint8Array, offset: number): number => {
  const byte = bytes[offset];
  if (byte === undefined) {
    throw new Error(`JPEG data is truncated at ${bytes.length} bytes`);
  }
  return byte;
};

const readUint16 = (bytes: Uint8Array, offset: number): number =>
  readByte(bytes, offset) * 256 + readByte(bytes, offset + 1);

/** Inside a scan, 0xFF precedes either a stuffed zero or a restart marker. */
const isScanContinuation = (byte: number): boolean =>
  byte === 0x00 || (byte >= 0xd0 && byte <= 0xd7);

const findScanEnd = (bytes: Uint8Array, startOffset: number): number => {
  let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1 && isScanContinuation(readByte(bytes, offset + 1))) {
    offset = bytes.indexOf(MARKER_PREFIX, offset + MARKER_LENGTH);
  }
  return offset === -1 ? bytes.length : offset;
};

const readSegment = (bytes: Uint8Array, offset: number): Segment => {
  const marker = readByte(bytes, offset + 1);
  let endOffset = offset + MARKER_LENGTH;
  if (marker !== START_OF_IMAGE && marker !== END_OF_IMAGE) {
    endOffset += readUint16(bytes, endOffset);
  }
  if (marker === START_OF_SCAN) {
    endOffset = findScanEnd(bytes, endOffset);
  }
  return { marker, bytes: bytes.subarray(offset, endOffset) };
};

/** Stops at the end-of-image marker, after which phones append videos and depth maps. */
const readSegments = (bytes: Uint8Array): Segment[] => {
  const segments: Segment[] = [];
  let offset = 0;
  while (segments.at(-1)?.marker !== END_OF_IMAGE) {
    if (readByte(bytes, offset) !== MARKER_PREFIX) {
      throw new Error(`Expected a JPEG marker at offset ${offset}`);
    }
    const isFillByte = readByte(bytes, offset + 1) === MARKER_PREFIX;
    if (isFillByte) {
      offset += 1;
    } else {
      const segment = readSegment(bytes, offset);
      segments.push(segment);
      offset += segment.bytes.length;
    }
  }
  return segments;
};

const joinSegments = (segments: Segment[]): Uint8Array => {
  const byteCount = segments.reduce((sum, { bytes }) => sum + bytes.length, 0);
  const joined = new Uint8Array(byteCount);
  let offset = 0;
  for (const { bytes } of segments) {
    joined.set(bytes, offset);
    offset += bytes.length;
  }
  return joined;
};

/**
 * Keeps only the segments that a decoder needs, so vendor-specific metadata is
 * dropped along with EXIF, XMP and IPTC. Throws when `bytes` is not a JPEG.
 */
export const stripJpegMetadata = (bytes: Uint8Array): Jpeg => {
  const segments = readSegments(bytes).filter(({ marker }) =>
    PIXEL_DATA_MARKERS.includes(marker),
  );
  const frame = segments.find(({ marker }) => FRAME_MARKERS.includes(marker));
  if (!frame) {
    throw new Error('JPEG data has no frame header');
  }
  return {
    bytes: joinSegments(segments),
    width: readUint16(frame.bytes, FRAME_WIDTH_OFFSET),
    height: readUint16(frame.bytes, FRAME_HEIGHT_OFFSET),
  };
};
