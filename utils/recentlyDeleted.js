import { millisecondsInDay } from "date-fns/constants";
import { RECENTLY_DELETED_DAYS } from "../constants/limits";
import { formatCount } from "./text";

/**
 * Returns how long a deleted stamp remains restorable, such as "12 days left". The server starts
 * its count when it receives the deletion, so a stamp can outlast the period measured here.
 */
export function formatRemainingDays(deletedAt, now) {
  const elapsedDayCount = Math.max(0, Math.floor((now - deletedAt) / millisecondsInDay));
  const remainingDayCount = RECENTLY_DELETED_DAYS - elapsedDayCount;
  return remainingDayCount > 1 ? `${formatCount(remainingDayCount, "day")} left` : "Last day";
}
