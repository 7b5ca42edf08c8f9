import { ArchiveError } from "../../archive/archiveError";
import { MAX_PHOTO_SIDE_PX } from "../../constants/limits";
import { formatDayDate } from "../../utils/dates";
import { formatCount } from "../../utils/text";

const USE_ORIGINAL = "Try the archive just as Stamplet exported it.";

/** Uses decimal units, as the phone's own file browser does. */
export function formatFileSize(byteCount) {
  return byteCount < 999.5e6
    ? `${Math.max(1, Math.round(byteCount / 1e6))} MB`
    : `${(byteCount / 1e9).toFixed(1)} GB`;
}

const MESSAGE_BUILDERS = {
  not_zip: () => "That file isn’t a ZIP archive. Choose the .zip file that Stamplet exported.",
  truncated: () => "Part of that archive is missing. Copy or download it again, then retry.",
  not_diary: () => "There’s no Stamplet diary in that archive. Choose one that Stamplet exported.",
  multiple_diaries: () => "That archive holds more than one diary. Zip and import them one by one.",
  encrypted: () => "That archive has a password. Unzip it, then zip it again without one.",
  unsupported_compression: () =>
    "That archive uses a kind of compression that we can’t open. Zip it again with the standard settings.",
  too_many_entries: () => `That archive holds more files than a diary can. ${USE_ORIGINAL}`,
  unsafe_path: ({ path }) => `“${path}” points outside the archive. ${USE_ORIGINAL}`,
  entry_too_large: ({ path, maxBytes }) =>
    `“${path}” is over the limit of ${maxBytes / 2 ** 20} MB. ${USE_ORIGINAL}`,
  damaged_entry: ({ path }) => `“${path}” is damaged. Try another copy of the archive.`,
  invalid_json: () =>
    `“diary.json” isn’t valid JSON saved as UTF-8. If you edited it, check your changes.`,
  unsupported_version: () => "A newer Stamplet made that archive. Update the app, then try again.",
  invalid_manifest: ({ field }) => `“diary.json” has no valid “${field}”. ${USE_ORIGINAL}`,
  invalid_record: ({ recordNumber, field }) =>
    `Record ${recordNumber} in “diary.json” has no valid “${field || "content"}”. ${USE_ORIGINAL}`,
  invalid_photo: ({ path }) => `“${path}” isn’t a JPEG photo that we can open. ${USE_ORIGINAL}`,
  photo_too_large: ({ path }) =>
    `“${path}” is more than ${MAX_PHOTO_SIDE_PX} pixels a side. ${USE_ORIGINAL}`,
  diary_too_large: () =>
    "Your diary is more than one archive can hold, which is 4 GB or about 65,000 photos.",
  insufficient_space: ({ requiredBytes }) =>
    `This needs about ${formatFileSize(requiredBytes)} of free space. Make some room on your phone, then try again.`
};

export function describeArchiveError(error) {
  return error instanceof ArchiveError
    ? MESSAGE_BUILDERS[error.code](error.details)
    : "We couldn’t read or save a file. Check your phone’s free space, then try again.";
}

/** `dayDates` is in ascending order. */
export function describeMissingPhotos(dayDates) {
  const [first, last] = [dayDates[0], dayDates.at(-1)].map((dayDate) => formatDayDate(dayDate));
  const period = first === last ? `from ${first}` : `between ${first} and ${last}`;
  return dayDates.length === 1
    ? `1 photo ${period} isn’t on this phone, so its stamp was packed without it.`
    : `${formatCount(dayDates.length, "photo")} ${period} aren’t on this phone, so their stamps were packed without them.`;
}

export function describeImport({ addedStampCount, changedRecordCount, addedPhotoCount }) {
  if (addedStampCount > 0) {
    return `${formatCount(addedStampCount, "stamp")} joined your diary.`;
  }
  return changedRecordCount + addedPhotoCount > 0
    ? "Your diary now has the newer changes from this archive."
    : "Your diary already has everything from this archive.";
}
