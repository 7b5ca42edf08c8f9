import { millisecondsInDay } from "date-fns/constants";
import { createAccountStorage } from "../db/accountStorage";
import { createFakeBilling } from "../dev/fakeBilling";
import { createTestClock } from "../test/services/deviceState";
import { createMemoryKeyValueStorage } from "../test/services/memoryStorage";
import { createEntitlementStore } from "./entitlementStore";

function createDependencies(status) {
  const clock = createTestClock("2027-03-14T10:00:00Z");
  const accountStorage = createAccountStorage(createMemoryKeyValueStorage(), "user-id");
  return { accountStorage, clock, billing: createFakeBilling(clock, { status }) };
}

async function launchStore(dependencies) {
  const store = createEntitlementStore(dependencies);
  store.subscribe(() => {});
  await store.refreshEntitlement();
  return store;
}

test.each([
  ["keeps", 0, true],
  ["ends", 1, false]
])("%s a cached trial offline at expiresAt + 3 days + %i ms", async (_, extraMs, isEntitled) => {
  const dependencies = createDependencies("trial");
  await launchStore(dependencies);
  dependencies.billing.configure({ isFailing: true });
  dependencies.clock.advanceTime((7 + 3) * millisecondsInDay + extraMs);

  const store = await launchStore(dependencies);

  expect(store.getState().isEntitled).toBe(isEntitled);
});

test("asks Billing when the cache cannot be read", async () => {
  const dependencies = createDependencies("active");
  dependencies.accountStorage.getValue = () => Promise.reject(new Error("read failed"));
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});

  const store = await launchStore(dependencies);

  expect(store.getState().isEntitled).toBe(true);
});

test("grants no grace period once Billing reports the expiry", async () => {
  const dependencies = createDependencies("active");
  const store = await launchStore(dependencies);
  dependencies.billing.configure({ status: "expired" });

  await store.refreshEntitlement();

  expect(store.getState().isEntitled).toBe(false);
});

test("leaves the status unchanged after a failed purchase", async () => {
  const dependencies = createDependencies("none");
  const store = await launchStore(dependencies);
  dependencies.billing.configure({ isFailing: true });

  await expect(store.purchaseProduct("yearly")).rejects.toThrow("isFailing");

  expect(store.getState().entitlement.status).toBe("none");
});

test("ignores an entitlement that was requested before a purchase", async () => {
  const dependencies = createDependencies("none");
  const store = await launchStore(dependencies);
  const staleEntitlement = store.getState().entitlement;
  let resolveRequest;
  dependencies.billing.getEntitlement = () => new Promise((resolve) => (resolveRequest = resolve));
  const refreshing = store.refreshEntitlement();

  await store.purchaseProduct("yearly");
  resolveRequest(staleEntitlement);
  await refreshing;

  expect(store.getState().entitlement.status).toBe("trial");
});

test("detects a purchase whose response was lost", async () => {
  const dependencies = createDependencies("none");
  const store = await launchStore(dependencies);
  dependencies.billing.purchase = async () => {
    dependencies.billing.configure({ status: "trial" });
    throw new Error("timeout");
  };
  const entitled = new Promise((resolve) =>
    store.subscribe(() => store.getState().isEntitled && resolve(store.getState()))
  );

  await expect(store.purchaseProduct("yearly")).rejects.toThrow("timeout");

  expect((await entitled).entitlement.status).toBe("trial");
});

test("completes a purchase whose entitlement cannot be cached", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const dependencies = createDependencies("none");
  const store = await launchStore(dependencies);
  jest.spyOn(dependencies.accountStorage, "setValue").mockRejectedValueOnce(new Error("ENOSPC"));

  await expect(store.purchaseProduct("yearly")).resolves.toMatchObject({ isEntitled: true });
});
