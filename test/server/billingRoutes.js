import { millisecondsInDay } from "date-fns/constants";
import { HttpError } from "./httpError";

const TRIAL_DAYS = 7;

export function buildBillingRoutes(clock) {
  function getEntitlement({ account: { trialExpiresAt } }) {
    const checkedAt = new Date(clock.now()).toISOString();
    if (trialExpiresAt === null) {
      return { status: "none", productId: null, expiresAt: null, checkedAt };
    }
    const status = trialExpiresAt > clock.now() ? "trial" : "expired";
    const expiresAt = new Date(trialExpiresAt).toISOString();
    return { status, productId: "yearly", expiresAt, checkedAt };
  }

  return {
    "GET /billing/entitlement": getEntitlement,

    "GET /billing/products"({ account }) {
      const trialDays = account.trialExpiresAt === null ? TRIAL_DAYS : 0;
      return {
        products: [
          { id: "yearly", period: "year", priceCents: 2999, currency: "USD", trialDays },
          { id: "weekly", period: "week", priceCents: 199, currency: "USD", trialDays: 0 }
        ]
      };
    },

    "POST /billing/purchases"({ account, body: { productId } }) {
      if (productId !== "yearly" || account.trialExpiresAt !== null) {
        throw new HttpError(402, "payment_required", `product ${productId} requires a payment`);
      }
      account.trialExpiresAt = clock.now() + TRIAL_DAYS * millisecondsInDay;
      return getEntitlement({ account });
    }
  };
}
