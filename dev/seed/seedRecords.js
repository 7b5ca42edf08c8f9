// Generates a diary as records. Pure and deterministic: it runs in the app and on Node.
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { RECENTLY_DELETED_DAYS } from "../../constants/limits";
import { addDaysToDayDate, parseDayDate, toDayDate } from "../../utils/dates";
import { buildFlourishStrokes, normalizeStrokes } from "../../utils/signatureStrokes";
import {
  ALBUM_NAMES,
  CROP_RECTS,
  HOME_CITY,
  PHOTO_SUBJECTS,
  SCRAPBOOK_LAYOUTS,
  TRAVEL_CITIES,
  WALL_LAYOUTS
} from "./seedContent";

/** Slightly more than a year, so that On this day has a stamp. */
export const DEFAULT_STAMP_COUNT = 400;
const TEN_YEAR_DAY_COUNT = 3650;
const ID_TYPES = ["stamp", "album", "wall", "wallItem", "scrapbook", "page", "pageElement"];

/** Returns the id of the seed record of `type` at `index`. Stamp 0 is the newest. */
export function buildSeedId(type, index) {
  return `5eed0000-000${ID_TYPES.indexOf(type)}-4000-8000-${String(index).padStart(12, "0")}`;
}

/** Returns a pseudorandom number from 0 to 1 that depends only on the two integers. */
function hashToFraction(index, salt) {
  const mixed = Math.imul(index + 1, 0x9e3779b1) ^ Math.imul(salt, 0x85ebca6b);
  const hash = Math.imul(mixed ^ (mixed >>> 15), 0x2c1b3c6d);
  return ((hash ^ (hash >>> 13)) >>> 0) / 2 ** 32;
}

function selectItem(items, index, salt) {
  return items[Math.floor(hashToFraction(index, salt) * items.length)];
}

function selectSubject(stampIndex) {
  // The shift keeps a subject from repeating in one column of a grid.
  const shift = 4 * Math.floor(stampIndex / PHOTO_SUBJECTS.length);
  return PHOTO_SUBJECTS[(stampIndex + shift) % PHOTO_SUBJECTS.length];
}

/** Returns the { photoName, cropIndex } that the stamp at `stampIndex` shows. */
export function selectSeedPhoto(stampIndex) {
  const cropIndex = Math.floor(stampIndex / PHOTO_SUBJECTS.length) % CROP_RECTS.length;
  return { photoName: selectSubject(stampIndex).photoName, cropIndex };
}

function countStampsOfDay(dayOffset, isAnniversary) {
  if (isAnniversary) {
    return 1;
  }
  const fraction = hashToFraction(dayOffset, 1);
  if (fraction < 0.12) {
    return 0;
  }
  return fraction < 0.88 ? 1 : 2;
}

/** Returns { dayDate, capturedTime } for each stamp, newest first. A large diary gets fuller days. */
function generateStampTimes({ now, today, stampCount, hasStampToday }) {
  const dailyMultiplier = Math.max(1, Math.round(stampCount / TEN_YEAR_DAY_COUNT));
  const times = [];
  for (let dayOffset = hasStampToday ? 0 : 1; times.length < stampCount; dayOffset += 1) {
    const dayDate = addDaysToDayDate(today, -dayOffset);
    const isAnniversary = dayDate.slice(5) === today.slice(5);
    const dayStampCount = dailyMultiplier * countStampsOfDay(dayOffset, isAnniversary);
    const dayStart = parseDayDate(dayDate).getTime();
    const latestTime = Math.min(now, dayStart + 20 * millisecondsInHour);
    for (let index = 0; index < dayStampCount; index += 1) {
      const fraction = (0.6 * (index + hashToFraction(times.length, 2))) / dayStampCount;
      const capturedTime = Math.floor(latestTime - fraction * (latestTime - dayStart));
      times.push({ dayDate, capturedTime });
    }
  }
  return times.slice(0, stampCount);
}

function buildStampData({ dayDate, capturedTime }, index) {
  const { albumName, captions } = selectSubject(index);
  const city = albumName === "Travel" ? selectItem(TRAVEL_CITIES, index, 3) : HOME_CITY;
  return {
    dayDate,
    capturedAt: new Date(capturedTime).toISOString(),
    caption: index % 8 === 7 ? "" : selectItem(captions, index, 4),
    albumId: albumName && buildSeedId("album", ALBUM_NAMES.indexOf(albumName)),
    postmarkCity: index % 7 === 5 ? null : city,
    cropRect: CROP_RECTS[selectSeedPhoto(index).cropIndex]
  };
}

function addCanvasRecords(addRecord, buildCreatedAt, stampCount) {
  let placementCount = 0;
  const getNextStampId = () => buildSeedId("stamp", placementCount++ % stampCount);

  WALL_LAYOUTS.forEach(({ name, items }, index) => {
    const wallId = addRecord("wall", { name, createdAt: buildCreatedAt(index) }).id;
    items.forEach(([x, y, rotationDeg], z) => {
      addRecord("wallItem", { wallId, stampId: getNextStampId(), x, y, rotationDeg, z });
    });
  });
  SCRAPBOOK_LAYOUTS.forEach(({ title, pages }, index) => {
    const scrapbookId = addRecord("scrapbook", { title, createdAt: buildCreatedAt(index) }).id;
    pages.forEach((elements, order) => {
      const pageId = addRecord("page", { scrapbookId, order }).id;
      elements.forEach((element, z) => {
        const stampId = element.kind === "stamp" ? getNextStampId() : null;
        const defaults = { text: null, rotationDeg: 0, scale: 1 };
        addRecord("pageElement", { ...defaults, ...element, pageId, stampId, z });
      });
    });
  });
}

/**
 * Returns the records of a diary that ends at `now` (epoch milliseconds), in the format of
 * db/recordRows.js. `stampFields[i]` overrides the data of stamp i, and `deletedStampCount` more
 * stamps are in Recently deleted.
 */
export function generateSeedRecords({
  userId,
  now,
  stampCount = DEFAULT_STAMP_COUNT,
  deletedStampCount = 0,
  hasStampToday = true,
  hasCanvases = stampCount > 0,
  stampFields = []
}) {
  const recordsByType = Object.fromEntries(ID_TYPES.map((type) => [type, []]));
  const buildCreatedAt = (index) => new Date(now - (60 - index) * millisecondsInDay).toISOString();

  function addRecord(type, data, deletedAt = null) {
    const id = buildSeedId(type, recordsByType[type].length);
    const record = { type, id, updatedAt: now, deletedAt, data };
    recordsByType[type].push(record);
    return record;
  }

  const today = toDayDate(now);
  const totalStampCount = stampCount + deletedStampCount;
  const times = generateStampTimes({ now, today, stampCount: totalStampCount, hasStampToday });
  times.forEach((time, index) => {
    const deletedDayCount = (3 * (index - stampCount)) % RECENTLY_DELETED_DAYS;
    const deletedAt = index < stampCount ? null : now - deletedDayCount * millisecondsInDay;
    addRecord("stamp", { ...buildStampData(time, index), ...stampFields[index] }, deletedAt);
  });
  if (totalStampCount > 0) {
    ALBUM_NAMES.forEach((name, index) => {
      addRecord("album", { name, createdAt: buildCreatedAt(index) });
    });
  }
  if (hasCanvases) {
    addCanvasRecords(addRecord, buildCreatedAt, stampCount);
  }
  const data = { strokes: normalizeStrokes(buildFlourishStrokes()) };
  const signature = { type: "signature", id: userId, updatedAt: now, deletedAt: null, data };
  return [...Object.values(recordsByType).flat(), signature];
}
