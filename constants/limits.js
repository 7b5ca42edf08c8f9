/** Text limits, in grapheme clusters. The server enforces the same values. */
export const MAX_CAPTION_LENGTH = 80;
export const MAX_NAME_LENGTH = 40;
export const MAX_TITLE_LENGTH = 60;
export const MAX_PAGE_TEXT_LENGTH = 200;
export const MAX_CITY_LENGTH = 100;
export const MAX_TEXT_BYTES = 8 * 1024;

export const MAX_SIGNATURE_POINTS = 10_000;
export const MAX_WALL_ROTATION_DEG = 45;
export const MAX_PAGE_ROTATION_DEG = 180;
export const MIN_ELEMENT_SCALE = 0.3;
export const MAX_ELEMENT_SCALE = 3;

export const MIN_DAY_DATE = "1900-01-01";
export const MAX_PHOTO_SIDE_PX = 1600;
export const THUMBNAIL_SIDE_PX = 400;
export const RECENTLY_DELETED_DAYS = 30;
