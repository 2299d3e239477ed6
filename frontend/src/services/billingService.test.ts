import { NO_ENTITLEMENT } from "@workout/engine/account";
import { beforeEach, expect, test, vi } from "vitest";
import { DAY, fakeStoreModule, MONDAY, monthly } from "@/testing/storeAndBackend";
import { STORE_UNAVAILABLE } from "../../modules/store-billing";
import { billingService } from "./billingService";

const MONTHLY = { premium: true, productId: "premium_monthly", expiresAt: "2027-02-04T09:00:00.000Z" };

let store, billing;
beforeEach(() => {
  store = fakeStoreModule();
  billing = billingService(store);
});

test("it offers the monthly and yearly plans, and an empty shelf is an unavailable store", async () => {
  expect(await billing.getProducts()).toMatchObject([
    { productId: "premium_monthly" },
    { productId: "premium_yearly" },
  ]);
  store.getProducts.mockResolvedValue([]);
  expect(await billing.getProducts()).toEqual({ error: "unavailable" });
});

test("a purchase resolves to the entitlement and its proof", async () => {
  expect(await billing.purchase("premium_monthly")).toEqual({ ...MONTHLY, proof: monthly().proof });
});

test.each([
  ["cancelled", async () => "cancelled"],
  ["unavailable", () => Promise.reject(Object.assign(new Error(), { code: STORE_UNAVAILABLE }))],
  ["failed", () => Promise.reject(new Error("card declined"))],
])("a purchase can end as %s", async (error, outcome) => {
  store.purchase.mockImplementation(outcome);
  expect(await billing.purchase("premium_monthly")).toEqual({ error });
});

test("a pending purchase grants nothing until the store announces it", async () => {
  const listener = vi.fn();
  const stop = billing.onEntitlementChange(listener);
  store.purchase.mockResolvedValue("pending");
  expect(await billing.purchase("premium_monthly")).toEqual({ ...NO_ENTITLEMENT, pending: true });

  store.owned = [monthly()];
  store.announce();
  await vi.waitFor(() => expect(listener).toHaveBeenCalledWith(expect.objectContaining(MONTHLY)));
  stop();
  store.getPurchases.mockClear();
  store.announce();
  expect(store.getPurchases).not.toHaveBeenCalled();
});

test("a paid purchase that cannot be read back is pending, not failed", async () => {
  store.getPurchases.mockRejectedValue(new Error());
  expect(await billing.purchase("premium_monthly")).toMatchObject({ pending: true });
});

test("the longest purchase counts, and Play's has no date", async () => {
  store.owned = [monthly(MONDAY + DAY), monthly()];
  expect(await billing.restore()).toMatchObject(MONTHLY);
  store.owned = [{ productId: "premium_yearly", proof: { store: "play", purchaseToken: "token" } }];
  expect(await billing.getEntitlement()).toMatchObject({ premium: true, expiresAt: null });
  expect(store.restorePurchases).toHaveBeenCalledOnce();
});

test("a build without the module has an unavailable store", async () => {
  const absent = billingService(null);
  for (const call of ["getProducts", "purchase", "restore", "getEntitlement"]) {
    expect(await absent[call]("premium_monthly")).toEqual({ error: "unavailable" });
  }
});
