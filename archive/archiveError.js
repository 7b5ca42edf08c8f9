/** A refusal to export or import. `code` identifies the cause and `details` holds its values. */
export class ArchiveError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = "ArchiveError";
    this.code = code;
    this.details = details;
  }
}

// React Native's AbortSignal has no throwIfAborted method.
export function throwIfCancelled(signal) {
  if (signal?.aborted) {
    throw new ArchiveError("cancelled", "signal was aborted");
  }
}

export function requireFreeSpace(requiredBytes, freeBytes) {
  if (requiredBytes > freeBytes) {
    throw new ArchiveError(
      "insufficient_space",
      `free space must be at least ${requiredBytes} bytes, got ${freeBytes}`,
      { requiredBytes }
    );
  }
}
