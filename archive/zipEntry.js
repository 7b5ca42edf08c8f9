import { Inflate, ZipPassThrough } from "fflate";
import { ArchiveError } from "./archiveError";
import { hasRecordAt, LOCAL_HEADER, readView } from "./zipDirectory";

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
// Inflating in chunks stops an entry that expands beyond its declared size early.
const INFLATE_CHUNK_BYTES = 64 * 1024;

function createDamageError({ path }, cause) {
  return new ArchiveError("damaged_entry", `entry ${path} is corrupt: ${cause}`, { path });
}

// fflate exposes its CRC-32 only through this stream.
function calculateCrc(bytes) {
  const stream = new ZipPassThrough("");
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc | 0;
}

function inflateEntry(entry, compressedBytes) {
  const bytes = new Uint8Array(entry.size);
  let length = 0;
  const inflater = new Inflate((chunk) => {
    bytes.set(chunk, length);
    length += chunk.length;
  });
  try {
    for (let start = 0; start < compressedBytes.length; start += INFLATE_CHUNK_BYTES) {
      const end = start + INFLATE_CHUNK_BYTES;
      inflater.push(compressedBytes.subarray(start, end), end >= compressedBytes.length);
    }
  } catch (error) {
    throw createDamageError(entry, error.message);
  }
  return bytes;
}

/** Throws unless `entry` can be read and holds at most `maxBytes`. Reads none of its content. */
export function validateZipEntry(entry, maxBytes) {
  const { path, method, size, compressedSize } = entry;
  if (entry.isEncrypted) {
    throw new ArchiveError("encrypted", `entry ${path} is encrypted`);
  }
  if (method !== STORED_METHOD && method !== DEFLATE_METHOD) {
    throw new ArchiveError(
      "unsupported_compression",
      `compression method of ${path} must be 0 or 8, got ${method}`
    );
  }
  // Deflate makes incompressible content slightly larger.
  if (size > maxBytes || compressedSize > 2 * maxBytes) {
    throw new ArchiveError(
      "entry_too_large",
      `entry ${path} must be at most ${maxBytes} bytes, got ${Math.max(size, compressedSize)}`,
      { path, maxBytes }
    );
  }
}

/** Returns the content of an entry that passed `validateZipEntry`, after checking its CRC. */
export async function readZipEntry(file, entry) {
  const header = await readView(file, entry.headerOffset, LOCAL_HEADER.length);
  if (!hasRecordAt(header, 0, LOCAL_HEADER)) {
    throw createDamageError(entry, "local header is missing");
  }
  const headerLength =
    LOCAL_HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
  const storedBytes = await file.readBytes(entry.headerOffset + headerLength, entry.compressedSize);
  const bytes = entry.method === STORED_METHOD ? storedBytes : inflateEntry(entry, storedBytes);
  if (bytes.length !== entry.size || calculateCrc(bytes) !== entry.crc) {
    throw createDamageError(entry, "size or CRC-32 differs from the central directory");
  }
  return bytes;
}
