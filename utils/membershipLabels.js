import { formatDayDate, toDayDate } from "./dates";

const PLAN_NAMES = { yearly: "Yearly", weekly: "Weekly" };

export function formatPlanName(productId) {
  return PLAN_NAMES[productId];
}

/** Returns a line such as "Yearly member until 2 January 2028". */
export function describeMembership({ entitlement, isEntitled }) {
  const { status, productId, expiresAt } = entitlement;
  if (status === "none") {
    return "Not a member yet";
  }
  const date = formatDayDate(toDayDate(Date.parse(expiresAt)));
  if (!isEntitled) {
    return `Membership ended on ${date}`;
  }
  return status === "trial"
    ? `Free trial until ${date}`
    : `${formatPlanName(productId)} member until ${date}`;
}

/** Returns a line such as "7 days free, then $29.99 a year". */
export function describePrice({ priceCents, currency, period, trialDays }) {
  const price = (priceCents / 100).toLocaleString("en-US", { style: "currency", currency });
  const recurringPrice = `${price} a ${period}`;
  return trialDays > 0 ? `${trialDays} days free, then ${recurringPrice}` : recurringPrice;
}

export function formatPurchaseLabel({ id, trialDays }) {
  if (trialDays === 0) {
    return `Continue with ${formatPlanName(id)}`;
  }
  return trialDays === 7 ? "Start my free week" : "Start my free trial";
}

export function describePurchaseError(error) {
  return error.status === 402
    ? "Stamplet can’t take payments yet, so this plan isn’t available. Nothing was charged, and your stamps stay yours."
    : "That didn’t go through. Check your connection and try again.";
}
