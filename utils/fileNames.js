// Reserved on some file system, or special in a file URI.
const UNSAFE_CHARACTERS = /[\0-\x1f"#%*/:<>?[\\\]^`{|}]/g;
// A file name holds at most 255 bytes, and a code point takes up to 4.
const MAX_STEM_CODE_POINTS = 50;

/** Returns a file name that is valid on every platform, from a `title` that the user typed. */
export function buildFileName(title, extension) {
  const safeTitle = title.replace(UNSAFE_CHARACTERS, " ").replace(/\s+/g, " ");
  const stem = [...safeTitle].slice(0, MAX_STEM_CODE_POINTS).join("");
  return `${stem.replace(/^[. ]+|[. ]+$/g, "") || "Stamplet"}.${extension}`;
}
