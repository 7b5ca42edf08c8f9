// Lists a ZIP file's entries from its central directory. Reading the file front to back is not
// safe: the end of a stored entry is marked only by a byte sequence that a JPEG can also contain.
import { ArchiveError } from "./archiveError";
import { MAX_CENTRAL_DIRECTORY_BYTES } from "./archiveLimits";

export const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_EXTRA_ID = 1;
const ZIP64_MARKER = 0xffffffff;

function createView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readUint64(view, offset) {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

export function hasRecordAt(view, offset, { signature, length }) {
  return (
    offset >= 0 && offset + length <= view.byteLength && view.getUint32(offset, true) === signature
  );
}

function createTruncationError(message) {
  return new ArchiveError("truncated", message);
}

/** Returns a DataView of `length` bytes at `offset` of `file`. */
export async function readView(file, offset, length) {
  if (offset + length > file.size) {
    throw createTruncationError(`file size must be at least ${offset + length}, got ${file.size}`);
  }
  return createView(await file.readBytes(offset, length));
}

async function locateDirectory(file) {
  const tailLength = Math.min(
    file.size,
    ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH
  );
  const tail = await readView(file, file.size - tailLength, tailLength);
  let endOffset = tailLength - END_RECORD.length;
  while (endOffset >= 0 && !hasRecordAt(tail, endOffset, END_RECORD)) {
    endOffset -= 1;
  }
  if (endOffset < 0) {
    const head = await readView(file, 0, Math.min(file.size, LOCAL_HEADER.length));
    throw hasRecordAt(head, 0, LOCAL_HEADER)
      ? createTruncationError("end of central directory record is missing")
      : new ArchiveError("not_zip", "file has no ZIP signature");
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (hasRecordAt(tail, locatorOffset, ZIP64_LOCATOR)) {
    const recordOffset = readUint64(tail, locatorOffset + 8);
    const record = await readView(file, recordOffset, ZIP64_END_RECORD.length);
    return { length: readUint64(record, 40), offset: readUint64(record, 48) };
  }
  return {
    length: tail.getUint32(endOffset + 12, true),
    offset: tail.getUint32(endOffset + 16, true)
  };
}

/** Replaces each of `values` that equals ZIP64_MARKER with the next value of the ZIP64 field. */
function applyZip64Extra(view, extraOffset, extraEnd, values) {
  let offset = extraOffset;
  while (offset + 4 <= extraEnd && view.getUint16(offset, true) !== ZIP64_EXTRA_ID) {
    offset += 4 + view.getUint16(offset + 2, true);
  }
  offset += 4;
  return values.map((value) => {
    if (value !== ZIP64_MARKER || offset + 8 > extraEnd) {
      return value;
    }
    offset += 8;
    return readUint64(view, offset - 8);
  });
}

function parseEntry(view, offset, textDecoder) {
  if (!hasRecordAt(view, offset, CENTRAL_HEADER)) {
    throw createTruncationError(`central directory has no header at offset ${offset}`);
  }
  const nameOffset = offset + CENTRAL_HEADER.length;
  const extraOffset = nameOffset + view.getUint16(offset + 28, true);
  const extraEnd = extraOffset + view.getUint16(offset + 30, true);
  const nextOffset = extraEnd + view.getUint16(offset + 32, true);
  if (nextOffset > view.byteLength) {
    throw createTruncationError(`central directory ends inside the header at offset ${offset}`);
  }
  const [size, compressedSize, headerOffset] = applyZip64Extra(
    view,
    extraOffset,
    extraEnd,
    [24, 20, 42].map((fieldOffset) => view.getUint32(offset + fieldOffset, true))
  );
  const name = new Uint8Array(view.buffer, view.byteOffset + nameOffset, extraOffset - nameOffset);
  const entry = {
    // Some Windows tools separate directories with backslashes.
    path: textDecoder.decode(name).replaceAll("\\", "/"),
    isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
    method: view.getUint16(offset + 10, true),
    crc: view.getInt32(offset + 16, true),
    size,
    compressedSize,
    headerOffset
  };
  return { entry, nextOffset };
}

function validateEntryPath(path) {
  if (/^(\/|[a-z]:)/i.test(path) || path.split("/").includes("..")) {
    throw new ArchiveError("unsafe_path", `entry path must stay inside the archive, got ${path}`, {
      path
    });
  }
}

/** Returns the entries of `file`, which is { size, readBytes(offset, length) }. */
export async function listZipEntries(file) {
  const directory = await locateDirectory(file);
  if (directory.length > MAX_CENTRAL_DIRECTORY_BYTES) {
    throw new ArchiveError(
      "too_many_entries",
      `central directory must be at most ${MAX_CENTRAL_DIRECTORY_BYTES} bytes, got ${directory.length}`
    );
  }
  const view = await readView(file, directory.offset, directory.length);
  const textDecoder = new TextDecoder();
  const entries = [];
  for (let offset = 0; offset < view.byteLength;) {
    const { entry, nextOffset } = parseEntry(view, offset, textDecoder);
    validateEntryPath(entry.path);
    entries.push(entry);
    offset = nextOffset;
  }
  return entries;
}
