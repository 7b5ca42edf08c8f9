// Writes and reads diary.json; docs/archive-format.md describes it.
import { z } from "zod";
import { isRecordNewer } from "../db/recordConflicts";
import { formatRecordKey } from "../db/recordRows";
import { convertRecordToWire, parseWireRecord } from "../db/wireRecords";
import { ArchiveError, throwIfCancelled } from "./archiveError";

export const MANIFEST_PATH = "diary.json";
const FORMAT_NAME = "stamplet-diary";
const FORMAT_VERSION = 1;
const RECORDS_PER_BATCH = 500;

const ANY_INSTANT_SCHEMA = z.iso.datetime({ offset: true });
const MANIFEST_SCHEMA = z.object({
  version: z.literal(FORMAT_VERSION),
  photos: z.record(z.string(), z.string()),
  records: z.array(z.unknown())
});

// Lets the interface draw a frame and receive Cancel between batches of synchronous work.
async function forEachBatch(items, signal, processBatch) {
  for (let start = 0; start < items.length; start += RECORDS_PER_BATCH) {
    if (start > 0) {
      await new Promise((resolve) => setTimeout(resolve));
    }
    throwIfCancelled(signal);
    processBatch(items.slice(start, start + RECORDS_PER_BATCH), start);
  }
}

function writeLines(items, serializeItem, signal, writeText) {
  return forEachBatch(items, signal, (batch, start) => {
    const lines = batch.map((item) => `\n    ${serializeItem(item)}`);
    writeText((start > 0 ? "," : "") + lines.join(","));
  });
}

/** `photoPaths` maps a stamp id to the path of its photo in the archive. */
export async function writeManifest({ records, photoPaths, exportedAt, signal }, writeText) {
  const serializePhoto = ([stampId, path]) => `"${stampId}": "${path}"`;
  const serializeRecord = (record) => JSON.stringify(convertRecordToWire(record));
  writeText(`{\n  "format": "${FORMAT_NAME}",\n  "version": ${FORMAT_VERSION},\n`);
  writeText(`  "exportedAt": "${new Date(exportedAt).toISOString()}",\n  "photos": {`);
  await writeLines([...photoPaths], serializePhoto, signal, writeText);
  writeText(`\n  },\n  "records": [`);
  await writeLines(records, serializeRecord, signal, writeText);
  writeText("\n  ]\n}\n");
}

function decodeJson(bytes) {
  try {
    // A fatal decoder refuses another encoding instead of corrupting captions. It skips a BOM.
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch (error) {
    throw new ArchiveError("invalid_json", `${MANIFEST_PATH} must be UTF-8 JSON: ${error.message}`);
  }
}

function describeIssue({ issues: [{ path, message }] }) {
  return { field: path.join("."), message };
}

/** Rewrites ids and instants, which another program may spell differently, as the app stores them. */
function normalizeFields(json) {
  if (json === null || typeof json !== "object") {
    return json;
  }
  const entries = Object.entries(json).map(([field, value]) => {
    if (/^id$|Id$/.test(field) && typeof value === "string") {
      return [field, value.toLowerCase()];
    }
    if (field.endsWith("At") && ANY_INSTANT_SCHEMA.safeParse(value).success) {
      return [field, new Date(value).toISOString()];
    }
    return [field, field === "data" ? normalizeFields(value) : value];
  });
  return Object.fromEntries(entries);
}

function parseRecord(json, index) {
  try {
    return parseWireRecord(normalizeFields(json));
  } catch (error) {
    const { field, message } = describeIssue(error);
    throw new ArchiveError("invalid_record", `records[${index}].${field}: ${message}`, {
      recordNumber: index + 1,
      field
    });
  }
}

/** Resolves to { records, photoPaths }, with only the newest copy of a repeated record. */
export async function parseManifest(bytes, signal) {
  const json = decodeJson(bytes);
  if (json?.format !== FORMAT_NAME) {
    throw new ArchiveError("not_diary", `format must be "${FORMAT_NAME}", got ${json?.format}`);
  }
  if (json.version > FORMAT_VERSION) {
    throw new ArchiveError(
      "unsupported_version",
      `version must be ${FORMAT_VERSION}, got ${json.version}`
    );
  }
  const { data: manifest, error } = MANIFEST_SCHEMA.safeParse(json);
  if (error) {
    const { field, message } = describeIssue(error);
    throw new ArchiveError("invalid_manifest", `${field}: ${message}`, { field });
  }

  const recordsByKey = new Map();
  await forEachBatch(manifest.records, signal, (batch, start) => {
    batch.forEach((recordJson, offset) => {
      const record = parseRecord(recordJson, start + offset);
      const key = record.type === "signature" ? record.type : formatRecordKey(record);
      if (isRecordNewer(record, recordsByKey.get(key))) {
        recordsByKey.set(key, record);
      }
    });
  });
  const photoPaths = Object.entries(manifest.photos).map(([id, path]) => [id.toLowerCase(), path]);
  return { records: [...recordsByKey.values()], photoPaths: new Map(photoPaths) };
}
