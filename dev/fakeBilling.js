import { millisecondsInDay } from "date-fns/constants";
import { ApiError } from "../api/client";

const TRIAL_DAYS = 7;
const REMAINING_DAYS_BY_STATUS = { trial: TRIAL_DAYS, active: 365, expired: -10 };

/**
 * A Billing that moves no money. `settings` is { status, isFailing, delayMs }; the returned
 * `configure(changes)` changes it, and `onChange(settings)` reports every change.
 */
export function createFakeBilling(clock, initialSettings = {}, onChange = () => {}) {
  let settings = { status: "none", isFailing: false, delayMs: 0, ...initialSettings };

  function configure(changes) {
    settings = { ...settings, ...changes };
    onChange(settings);
  }

  function buildEntitlement() {
    const { status, productId = "yearly" } = settings;
    const checkedAt = new Date(clock.now()).toISOString();
    if (status === "none") {
      return { status, productId: null, expiresAt: null, checkedAt };
    }
    const expiresAt = clock.now() + REMAINING_DAYS_BY_STATUS[status] * millisecondsInDay;
    return { status, productId, expiresAt: new Date(expiresAt).toISOString(), checkedAt };
  }

  async function simulateRequest() {
    if (settings.delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, settings.delayMs));
    }
    if (settings.isFailing) {
      throw new ApiError({ code: "network_error", message: "fake billing has isFailing set" });
    }
  }

  async function getEntitlement() {
    await simulateRequest();
    return buildEntitlement();
  }

  return {
    configure,
    getSettings: () => settings,
    getEntitlement,
    restore: getEntitlement,
    async getProducts() {
      await simulateRequest();
      const trialDays = settings.status === "none" ? TRIAL_DAYS : 0;
      return [
        { id: "yearly", period: "year", priceCents: 2999, currency: "USD", trialDays },
        { id: "weekly", period: "week", priceCents: 199, currency: "USD", trialDays: 0 }
      ];
    },
    async purchase(productId) {
      await simulateRequest();
      const isTrial = productId === "yearly" && settings.status === "none";
      configure({ status: isTrial ? "trial" : "active", productId });
      return buildEntitlement();
    }
  };
}
