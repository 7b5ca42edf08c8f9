import { RECENTLY_DELETED_DAYS } from "../constants/limits";
import { formatCount } from "./text";

const MAX_NAMED_PLACEMENTS = 6;

function joinPhrases(phrases) {
  return phrases.length === 1
    ? phrases[0]
    : `${phrases.slice(0, -1).join(", ")} and ${phrases[phrases.length - 1]}`;
}

/** Explains what deleting `stampCount` stamps does, given the result of `listStampPlacements`. */
export function buildDeletionMessage(stampCount, { walls, pages }) {
  const subject = stampCount === 1 ? "It" : "They";
  const retention = `will stay in Recently deleted for ${RECENTLY_DELETED_DAYS} days.`;
  const placements = [
    ...walls.map(({ name }) => `the wall “${name}”`),
    ...pages.map(({ pageNumber, scrapbookTitle }) => `page ${pageNumber} of “${scrapbookTitle}”`)
  ];
  if (placements.length === 0) {
    return `${subject} ${retention}`;
  }
  const phrases = placements.slice(0, MAX_NAMED_PLACEMENTS);
  if (placements.length > phrases.length) {
    phrases.push(formatCount(placements.length - phrases.length, "other"));
  }
  return `${subject} will leave ${joinPhrases(phrases)}. ${subject} ${retention}`;
}
