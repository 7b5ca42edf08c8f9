export function isPurgedStamp(record) {
  return record.type === "stamp" && record.data === null;
}

/**
 * Returns whether `record` replaces `otherRecord`, another copy of it or undefined. The later
 * `updatedAt` wins. In a tie a purged stamp wins, and otherwise `otherRecord` stays, so sync passes
 * the device's copy first and the server's second.
 */
export function isRecordNewer(record, otherRecord) {
  if (otherRecord === undefined) {
    return true;
  }
  if (record.updatedAt !== otherRecord.updatedAt) {
    return record.updatedAt > otherRecord.updatedAt;
  }
  return isPurgedStamp(record) && !isPurgedStamp(otherRecord);
}
