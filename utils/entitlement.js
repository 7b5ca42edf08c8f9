import { millisecondsInDay } from "date-fns/constants";

const OFFLINE_GRACE_MS = 3 * millisecondsInDay;

export const NO_ENTITLEMENT = { status: "none", productId: null, expiresAt: null, checkedAt: null };

/** A cached trial or membership stays valid until three days after `expiresAt`. */
export function isEntitlementValid({ status, expiresAt }, now) {
  const isMember = status === "trial" || status === "active";
  return isMember && now <= Date.parse(expiresAt) + OFFLINE_GRACE_MS;
}
