// Stays below the engine's limit on the argument count of one call.
const CHUNK_LENGTH = 8192;

export function encodeBase64(bytes) {
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    chunks.push(String.fromCharCode.apply(null, bytes.subarray(offset, offset + CHUNK_LENGTH)));
  }
  return btoa(chunks.join(""));
}

export function decodeBase64(text) {
  const binaryText = atob(text);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index += 1) {
    bytes[index] = binaryText.charCodeAt(index);
  }
  return bytes;
}
