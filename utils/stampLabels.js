import { formatDayDate } from "./dates";
import { formatCount } from "./text";

/** Returns the stamp's number on its month sheet, such as "No. 7 / Mar". */
export function formatStampNumber({ seq, dayDate }) {
  return `No. ${seq} / ${formatDayDate(dayDate, "MMM")}`;
}

/** Returns a label such as "Album: Walks", or null for a stamp in no album. */
export function formatAlbumLabel({ albumName }) {
  return albumName ? `Album: ${albumName}` : null;
}

/** Returns the accessibility label of a stamp, such as "Rainy walk, 14 March 2027, Lisbon". */
export function describeStamp({ caption, dayDate, postmarkCity }) {
  return [caption || "Stamp", formatDayDate(dayDate), postmarkCity].filter(Boolean).join(", ");
}

/** Returns the accessibility label of a calendar day, such as "Friday 12 March 2027, 2 stamps". */
export function describeDay({ dayDate, today, stampCount }) {
  const date = `${dayDate === today ? "Today, " : ""}${formatDayDate(dayDate, "EEEE d MMMM yyyy")}`;
  if (stampCount === undefined) {
    return date;
  }
  if (stampCount > 0) {
    return `${date}, ${formatCount(stampCount, "stamp")}`;
  }
  return dayDate > today ? `${date}, still to come` : `${date}, no stamp. Add a stamp for this day`;
}
