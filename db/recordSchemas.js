// The valid `data` of each record type. The server applies the same rules, so a record that passes
// here is never rejected by sync.
import { z } from "zod";
import {
  MAX_CAPTION_LENGTH,
  MAX_CITY_LENGTH,
  MAX_ELEMENT_SCALE,
  MAX_NAME_LENGTH,
  MAX_PAGE_ROTATION_DEG,
  MAX_PAGE_TEXT_LENGTH,
  MAX_SIGNATURE_POINTS,
  MAX_TITLE_LENGTH,
  MAX_WALL_ROTATION_DEG,
  MIN_DAY_DATE,
  MIN_ELEMENT_SCALE
} from "../constants/limits";
import { isTextWithinLimit, sanitizeText } from "../utils/text";

function buildTextSchema(minLength, maxLength) {
  return z
    .string()
    .overwrite(sanitizeText)
    .min(minLength)
    .refine((text) => isTextWithinLimit(text, maxLength), `length must be at most ${maxLength}`);
}

function buildRotationSchema(maxRotationDeg) {
  return z.number().min(-maxRotationDeg).max(maxRotationDeg);
}

const id = z.guid();
const instant = z.iso.datetime({ precision: 3 });
const fraction = z.number().min(0).max(1);
const namedRecord = z.object({ name: buildTextSchema(1, MAX_NAME_LENGTH), createdAt: instant });

export const RECORD_SCHEMAS = {
  stamp: z.object({
    dayDate: z.iso
      .date()
      .refine((date) => date >= MIN_DAY_DATE, `must be ${MIN_DAY_DATE} or later`),
    capturedAt: instant,
    caption: buildTextSchema(0, MAX_CAPTION_LENGTH),
    albumId: id.nullable(),
    postmarkCity: buildTextSchema(1, MAX_CITY_LENGTH).nullable(),
    cropRect: z.object({ x: fraction, y: fraction, w: fraction.positive(), h: fraction.positive() })
  }),
  album: namedRecord,
  wall: namedRecord,
  wallItem: z.object({
    wallId: id,
    stampId: id,
    x: fraction,
    y: fraction,
    rotationDeg: buildRotationSchema(MAX_WALL_ROTATION_DEG),
    z: z.int32()
  }),
  scrapbook: z.object({ title: buildTextSchema(1, MAX_TITLE_LENGTH), createdAt: instant }),
  page: z.object({ scrapbookId: id, order: z.int32() }),
  pageElement: z
    .object({
      pageId: id,
      kind: z.enum(["stamp", "text", "signature"]),
      stampId: id.nullable(),
      text: buildTextSchema(1, MAX_PAGE_TEXT_LENGTH).nullable(),
      x: fraction,
      y: fraction,
      rotationDeg: buildRotationSchema(MAX_PAGE_ROTATION_DEG),
      scale: z.number().min(MIN_ELEMENT_SCALE).max(MAX_ELEMENT_SCALE),
      z: z.int32()
    })
    .refine(
      ({ kind, stampId }) => (kind === "stamp") === (stampId !== null),
      'stampId must be set exactly when kind is "stamp"'
    )
    .refine(
      ({ kind, text }) => (kind === "text") === (text !== null),
      'text must be set exactly when kind is "text"'
    ),
  signature: z.object({
    strokes: z
      .array(z.array(z.object({ x: fraction, y: fraction, t: fraction })).min(1))
      .min(1)
      .refine(
        (strokes) => strokes.flat().length <= MAX_SIGNATURE_POINTS,
        `point count must be at most ${MAX_SIGNATURE_POINTS}`
      )
  })
};
