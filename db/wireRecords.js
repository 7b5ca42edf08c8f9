// Converts between records and their JSON form, which the server and the archive share: the same
// fields, with `updatedAt` and `deletedAt` as RFC 3339 strings.
import { z } from "zod";
import { RECORD_SCHEMAS } from "./recordSchemas";

const instant = z.iso.datetime({ precision: 3 });

function buildWireSchema([type, dataSchema]) {
  return z
    .object({
      type: z.literal(type),
      id: z.guid(),
      updatedAt: instant,
      deletedAt: instant.nullable(),
      data: dataSchema.nullable()
    })
    .refine(({ deletedAt, data }) => deletedAt !== null || data !== null, {
      message: "data must be set when deletedAt is null"
    })
    .refine(({ deletedAt, data }) => type === "stamp" || deletedAt === null || data === null, {
      message: "data must be null when deletedAt is set"
    });
}

const WIRE_RECORD_SCHEMA = z.discriminatedUnion(
  "type",
  Object.entries(RECORD_SCHEMAS).map(buildWireSchema)
);

export function convertRecordToWire({ type, id, updatedAt, deletedAt, data }) {
  return {
    type,
    id,
    updatedAt: new Date(updatedAt).toISOString(),
    deletedAt: deletedAt === null ? null : new Date(deletedAt).toISOString(),
    data
  };
}

/** Converts a record that the server has already validated. A stamp keeps `data.photoRemoteKey`. */
export function convertWireToRecord({ type, id, updatedAt, deletedAt, data }) {
  return {
    type,
    id,
    updatedAt: Date.parse(updatedAt),
    deletedAt: deletedAt === null ? null : Date.parse(deletedAt),
    data
  };
}

/** Validates and converts untrusted JSON, dropping unknown fields. Throws a ZodError. */
export function parseWireRecord(json) {
  return convertWireToRecord(WIRE_RECORD_SCHEMA.parse(json));
}
