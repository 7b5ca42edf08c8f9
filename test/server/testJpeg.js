import sharp from "sharp";

const COMMENT_MARKER = [0xff, 0xfe];

export async function createTestJpeg() {
  const create = { width: 16, height: 16, channels: 3, background: "teal" };
  return Uint8Array.from(await sharp({ create }).jpeg().toBuffer());
}

/** Returns `jpeg` with different bytes for each `text`, an ASCII string of under 250 characters. */
export function addJpegComment(jpeg, text) {
  const comment = [...COMMENT_MARKER, 0, text.length + 2, ...Buffer.from(text)];
  return Uint8Array.from([...jpeg.subarray(0, 2), ...comment, ...jpeg.subarray(2)]);
}
