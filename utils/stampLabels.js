import { formatDayDate } from "./dates";

/** Returns the stamp's number on its month sheet, such as "No. 7 / Mar". */
export function formatStampNumber({ seq, dayDate }) {
  return `No. ${seq} / ${formatDayDate(dayDate, "MMM")}`;
}

/** Returns the accessibility label of a stamp, such as "Rainy walk, 14 March 2027, Lisbon". */
export function describeStamp({ caption, dayDate, postmarkCity }) {
  return [caption || "Stamp", formatDayDate(dayDate), postmarkCity].filter(Boolean).join(", ");
}
