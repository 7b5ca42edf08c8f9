// Applies the server's rules for an upload, so that every imported photo can sync.
import { MAX_PHOTO_SIDE_PX } from "../constants/limits";
import { listJpegSegments, readUint16, START_OF_SCAN_MARKER } from "../photos/jpegMetadata";
import { ArchiveError } from "./archiveError";

const END_OF_IMAGE_MARKER = 0xd9;
// Baseline, extended and progressive Huffman coding.
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];

/** Returns the longer side in pixels, or null if `bytes` has no supported frame header. */
function readLongSide(bytes) {
  const frame = listJpegSegments(bytes)?.find(({ marker }) => FRAME_MARKERS.includes(marker));
  return frame
    ? Math.max(readUint16(bytes, frame.start + 5), readUint16(bytes, frame.start + 7))
    : null;
}

// Scan data contains neither marker, so the file is complete if an end marker follows the last scan.
function hasEndMarker(bytes) {
  for (let offset = bytes.length - 2; offset >= 0; offset -= 1) {
    const marker = bytes[offset] === 0xff && bytes[offset + 1];
    if (marker === END_OF_IMAGE_MARKER || marker === START_OF_SCAN_MARKER) {
      return marker === END_OF_IMAGE_MARKER;
    }
  }
  return false;
}

export function isCompleteJpeg(bytes) {
  return readLongSide(bytes) !== null && hasEndMarker(bytes);
}

export function validateJpeg(bytes, path) {
  if (!isCompleteJpeg(bytes)) {
    throw new ArchiveError("invalid_photo", `${path} must be a complete JPEG`, { path });
  }
  const longSide = readLongSide(bytes);
  if (longSide > MAX_PHOTO_SIDE_PX) {
    throw new ArchiveError(
      "photo_too_large",
      `${path} must be at most ${MAX_PHOTO_SIDE_PX} pixels a side, got ${longSide}`,
      { path }
    );
  }
}
