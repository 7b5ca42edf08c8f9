const START_OF_IMAGE_MARKER = 0xd8;
export const START_OF_SCAN_MARKER = 0xda;
// APP1 holds EXIF (with GPS) and XMP, and APP13 holds IPTC. The color profile in APP2 stays.
const METADATA_MARKERS = [0xe1, 0xed];

export function readUint16(bytes, offset) {
  return bytes[offset] * 256 + bytes[offset + 1];
}

/**
 * Returns { marker, start, end } for each segment before the first scan, or null if `bytes` does
 * not begin with a complete JPEG header.
 */
export function listJpegSegments(bytes) {
  if (bytes[0] !== 0xff || bytes[1] !== START_OF_IMAGE_MARKER) {
    return null;
  }
  const segments = [];
  let start = 2;
  while (bytes[start] === 0xff && bytes[start + 1] !== START_OF_SCAN_MARKER) {
    const marker = bytes[start + 1];
    const isFillByte = marker === 0xff;
    const end = start + (isFillByte ? 1 : 2 + readUint16(bytes, start + 2));
    segments.push({ marker, start, end });
    start = end;
  }
  return bytes[start] === 0xff ? segments : null;
}

function listMetadataSegments(bytes) {
  const segments = listJpegSegments(bytes);
  if (segments === null) {
    throw new Error(`bytes must begin with a complete JPEG header, got ${bytes.length} bytes`);
  }
  return segments.filter(({ marker }) => METADATA_MARKERS.includes(marker));
}

export function hasJpegMetadata(bytes) {
  return listMetadataSegments(bytes).length > 0;
}

/** Returns a copy of the JPEG `bytes` without metadata segments, which the iOS encoder adds. */
export function removeJpegMetadata(bytes) {
  const output = new Uint8Array(bytes);
  let length = bytes.length;
  // Last to first, so that a removal does not move the segments that are still to be removed.
  for (const { start, end } of listMetadataSegments(bytes).reverse()) {
    output.copyWithin(start, end, length);
    length -= end - start;
  }
  return output.slice(0, length);
}
