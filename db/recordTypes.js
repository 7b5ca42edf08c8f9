import { getMonthOfDayDate } from "../utils/dates";
import { normalizeSearchText } from "../utils/text";

/**
 * How each record type is stored. `columns` maps a `data` field to its column, `jsonFields` lists
 * the fields stored as JSON, and `derivedColumns` computes the columns that only queries read.
 */
export const RECORD_TYPES = {
  stamp: {
    table: "stamps",
    columns: {
      dayDate: "day_date",
      capturedAt: "captured_at",
      caption: "caption",
      albumId: "album_id",
      postmarkCity: "postmark_city",
      cropRect: "crop_rect"
    },
    jsonFields: ["cropRect"],
    derivedColumns: {
      month: ({ dayDate }) => getMonthOfDayDate(dayDate),
      search_text: ({ caption, postmarkCity }) =>
        normalizeSearchText(`${caption} ${postmarkCity ?? ""}`)
    }
  },
  album: {
    table: "albums",
    columns: { name: "name", createdAt: "created_at" },
    derivedColumns: { search_text: ({ name }) => normalizeSearchText(name) }
  },
  wall: { table: "walls", columns: { name: "name", createdAt: "created_at" } },
  wallItem: {
    table: "wall_items",
    columns: {
      wallId: "wall_id",
      stampId: "stamp_id",
      x: "x",
      y: "y",
      rotationDeg: "rotation_deg",
      z: "z"
    }
  },
  scrapbook: { table: "scrapbooks", columns: { title: "title", createdAt: "created_at" } },
  page: { table: "pages", columns: { scrapbookId: "scrapbook_id", order: "page_order" } },
  pageElement: {
    table: "page_elements",
    columns: {
      pageId: "page_id",
      kind: "kind",
      stampId: "stamp_id",
      text: "text",
      x: "x",
      y: "y",
      rotationDeg: "rotation_deg",
      scale: "scale",
      z: "z"
    }
  },
  signature: { table: "signatures", columns: { strokes: "strokes" }, jsonFields: ["strokes"] }
};
