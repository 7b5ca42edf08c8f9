const START_OF_SCAN_MARKER = 0xda;
// APP1 holds EXIF (with GPS) and XMP, and APP13 holds IPTC. The color profile in APP2 stays.
const METADATA_MARKERS = [0xe1, 0xed];

/** Returns a copy of the JPEG `bytes` without metadata segments, which the iOS encoder adds. */
export function removeJpegMetadata(bytes) {
  const output = new Uint8Array(bytes.length);
  let outputLength = 0;
  function copyRange(start, end) {
    output.set(bytes.subarray(start, end), outputLength);
    outputLength += end - start;
  }

  let offset = 2;
  copyRange(0, offset);
  while (bytes[offset + 1] !== START_OF_SCAN_MARKER) {
    const segmentEnd = offset + 2 + bytes[offset + 2] * 256 + bytes[offset + 3];
    if (bytes[offset] !== 0xff || !(segmentEnd < bytes.length)) {
      throw new Error(`JPEG has no valid segment at offset ${offset}`);
    }
    if (!METADATA_MARKERS.includes(bytes[offset + 1])) {
      copyRange(offset, segmentEnd);
    }
    offset = segmentEnd;
  }
  copyRange(offset, bytes.length);
  return output.slice(0, outputLength);
}
