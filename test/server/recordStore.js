import { randomUUID } from "node:crypto";
import { isPurgedStamp, isRecordNewer } from "../../db/recordConflicts";
import { formatRecordKey } from "../../db/recordRows";
import { convertRecordToWire, parseWireRecord } from "../../db/wireRecords";
import { HttpError } from "./httpError";

const MAX_PUSH_RECORDS = 500;
const MAX_PULL_RECORDS = 1000;
const DEFAULT_PULL_RECORDS = 500;

function convertEntryToWire({ record, photoRemoteKey }) {
  const hasPhoto = record.type === "stamp" && !isPurgedStamp(record);
  const data = hasPhoto ? { ...record.data, photoRemoteKey } : record.data;
  return convertRecordToWire({ ...record, data });
}

/** The records and media of one account. `onChange` is called after each stored change. */
export function createRecordStore(userId, onChange) {
  let epoch = randomUUID();
  let revision = 0;
  // In ascending order of revision.
  let entries = new Map();
  let media = new Map();

  function storeEntry(record, photoRemoteKey) {
    const key = formatRecordKey(record);
    revision += 1;
    entries.delete(key);
    entries.set(key, { record, photoRemoteKey, revision });
  }

  function pushRecord(json, { accepted, conflicts, rejected }) {
    const { type, id } = json;
    let record;
    try {
      record = parseWireRecord(json);
      if (type === "signature" && id !== userId) {
        throw new Error(`a signature's id must be the user id, got ${id}`);
      }
    } catch ({ message }) {
      rejected.push({ type, id, code: "invalid_record", message });
      return;
    }
    const entry = entries.get(formatRecordKey(record));
    if (isRecordNewer(record, entry?.record)) {
      if (isPurgedStamp(record)) {
        media.delete(entry?.photoRemoteKey);
      }
      storeEntry(record, isPurgedStamp(record) ? null : (entry?.photoRemoteKey ?? null));
    } else if (JSON.stringify(record) !== JSON.stringify(entry.record)) {
      conflicts.push(convertEntryToWire(entry));
      return;
    }
    accepted.push({ type, id });
  }

  return {
    pushRecords(records) {
      if (!Array.isArray(records) || records.length > MAX_PUSH_RECORDS) {
        throw new HttpError(400, "invalid_request", `records must be at most ${MAX_PUSH_RECORDS}`);
      }
      const previousRevision = revision;
      const result = { accepted: [], conflicts: [], rejected: [] };
      records.forEach((json) => pushRecord(json, result));
      if (revision > previousRevision) {
        onChange();
      }
      return result;
    },

    pullRecords({ since = `${epoch}.0`, limit = DEFAULT_PULL_RECORDS }) {
      if (!(limit >= 1 && limit <= MAX_PULL_RECORDS)) {
        throw new HttpError(400, "invalid_request", `limit is out of range, got ${limit}`);
      }
      const [sinceEpoch, sinceRevision] = since.split(".");
      if (sinceEpoch !== epoch) {
        throw new HttpError(410, "cursor_expired", "the cursor belongs to an earlier epoch");
      }
      const newEntries = [...entries.values()].filter((entry) => entry.revision > sinceRevision);
      const page = newEntries.slice(0, limit);
      return {
        records: page.map(convertEntryToWire),
        cursor: `${epoch}.${page.at(-1)?.revision ?? sinceRevision}`,
        hasMore: newEntries.length > page.length
      };
    },

    storePhoto(stampId, bytes) {
      const entry = entries.get(`stamp/${stampId}`);
      if (!entry || isPurgedStamp(entry.record)) {
        throw new HttpError(404, "not_found", `stamp ${stampId} is missing or purged`);
      }
      const photoRemoteKey = randomUUID();
      media.delete(entry.photoRemoteKey);
      media.set(photoRemoteKey, bytes);
      storeEntry(entry.record, photoRemoteKey);
      onChange();
      return { photoRemoteKey };
    },

    getPhoto(photoRemoteKey) {
      if (!media.has(photoRemoteKey)) {
        throw new HttpError(404, "not_found", `photo ${photoRemoteKey} does not exist`);
      }
      return media.get(photoRemoteKey);
    },

    listRecords: () => [...entries.values()].map(convertEntryToWire),
    getEpoch: () => epoch,
    countPhotos: () => media.size,

    /** Returns the function that restores the present state and rotates the epoch. */
    createBackup() {
      const backup = { revision, entries: new Map(entries), media: new Map(media) };
      return () => {
        epoch = randomUUID();
        revision = backup.revision;
        entries = new Map(backup.entries);
        media = new Map(backup.media);
      };
    }
  };
}
