const MEBIBYTE = 1024 * 1024;

/** The limits of a ZIP file without ZIP64 extensions, which every unzip tool opens. */
export const MAX_ARCHIVE_BYTES = 2 ** 32 - 1;
export const MAX_ENTRY_COUNT = 2 ** 16 - 1;

/** Each of these is read into memory whole. */
export const MAX_CENTRAL_DIRECTORY_BYTES = 32 * MEBIBYTE;
export const MAX_MANIFEST_BYTES = 64 * MEBIBYTE;
/** The server refuses a larger upload. */
export const MAX_PHOTO_BYTES = 8 * MEBIBYTE;
