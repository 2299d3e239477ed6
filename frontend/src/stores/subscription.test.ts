import { NO_ENTITLEMENT } from "@workout/engine/account";
import { afterAll, beforeEach, describe, expect, test, vi } from "vitest";
import { freshApp } from "@/testing/app";
import { DAY, MONDAY, monthly } from "@/testing/storeAndBackend";
import { storeBilling as store } from "../../modules/store-billing";
import { removeAccount, signIn, signOut } from "./account";
import { hydrateStores } from "./hydrate";
import { usePremium } from "./premium";
import { forgetLogin, useLogin } from "./login";
import { deliverSignOuts } from "./signOuts";
import { purchase, refreshEntitlement, restorePurchases } from "./subscription";
import { useToast } from "./toast";

const phone = vi.hoisted(() => ({ time: 0, isOnline: true, keychain: new Map(), backend: null }));
vi.mock("@/services/clock", () => ({ now: () => phone.time }));
vi.mock("@/services/connection", () => ({ isConnected: async () => phone.isOnline }));
vi.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (name) => phone.keychain.get(name) ?? null,
  setItemAsync: async (name, value) => phone.keychain.set(name, value),
  deleteItemAsync: async (name) => phone.keychain.delete(name),
}));
vi.mock("../../modules/store-billing", async (original) => ({
  ...(await original()),
  storeBilling: (await import("@/testing/storeAndBackend")).fakeStoreModule(),
}));
vi.mock("@/api/backendUrl", async () => {
  phone.backend = await (await import("@/testing/storeAndBackend")).scriptedBackend();
  return { backendUrl: phone.backend.url };
});

const CREDENTIALS = { email: "lifter@example.com", password: "correct horse" };
const HELD = { premium: true, productId: "premium_monthly", expiresAt: "2027-02-04T09:00:00.000Z" };
const UNAUTHORIZED = [401, { code: "unauthorized", message: "Sign in again." }];

const isPremium = () => usePremium.getState().isPremium;
const isSignedIn = () => useLogin.getState().login !== null;
const answer = (route, reply) => (phone.backend.routes[route] = () => reply);
const proofsSent = () =>
  phone.backend.requests.filter(({ route }) => route === "POST /entitlement").map(({ sent }) => sent);

async function launchAt(time) {
  phone.time = time;
  await hydrateStores();
  await refreshEntitlement();
  return isPremium();
}

beforeEach(async () => {
  Object.assign(phone, { time: MONDAY, isOnline: true });
  vi.resetAllMocks();
  store.owned = [];
  await freshApp();
  phone.keychain.clear();
  await forgetLogin();
  phone.backend.requests = [];
  phone.backend.routes = {
    "POST /auth/sign-in": () => [200, { token: "secret" }],
    "GET /entitlement": () => [200, NO_ENTITLEMENT],
    "POST /entitlement": () => answer("GET /entitlement", [200, HELD])(),
  };
});
afterAll(() => phone.backend.close());

describe("offline trust", () => {
  beforeEach(async () => {
    await purchase("premium_monthly");
    phone.isOnline = false;
  });

  test("it lasts 7 days from the last check, and a check brings it back", async () => {
    expect(await launchAt(MONDAY + 7 * DAY)).toBe(true);
    expect(await launchAt(MONDAY + 7 * DAY + DAY / 24)).toBe(false);
    phone.isOnline = true;
    expect(await launchAt(MONDAY + 9 * DAY)).toBe(true);
    phone.isOnline = false;
    expect(await launchAt(MONDAY + 16 * DAY)).toBe(true);
  });

  test("on day 8 it is unconfirmed, and has ended only once the store says so", async () => {
    await launchAt(MONDAY + 8 * DAY);
    await launchAt(MONDAY + 9 * DAY);
    expect(usePremium.getState()).toMatchObject({ isPremium: false, isUnconfirmed: true });
    phone.isOnline = true;
    store.owned = [];
    await launchAt(MONDAY + 40 * DAY);
    expect(usePremium.getState()).toMatchObject({ isPremium: false, isUnconfirmed: false });
  });

  test("setting the clock back neither extends nor revives it", async () => {
    expect(await launchAt(MONDAY + 6 * DAY)).toBe(true);
    expect(await launchAt(MONDAY + DAY)).toBe(false);
    expect(await launchAt(MONDAY + 6 * DAY)).toBe(false);
  });

  test("a clock corrected by a few hours costs nothing", async () => {
    expect(await launchAt(MONDAY - DAY / 4)).toBe(true);
  });

  test("a renewal date that passes offline does not end it", async () => {
    phone.isOnline = true;
    await launchAt(MONDAY + 30 * DAY);
    phone.isOnline = false;
    expect(await launchAt(MONDAY + 33 * DAY)).toBe(true);
  });

  test("a store that fails while online counts as no check", async () => {
    phone.isOnline = true;
    store.getPurchases.mockRejectedValue(new Error());
    expect(await launchAt(MONDAY + 6 * DAY)).toBe(true);
    expect(await launchAt(MONDAY + 8 * DAY)).toBe(false);
  });
});

test("a cancelled, failed, pending or second purchase leaves the tier alone", async () => {
  store.purchase.mockResolvedValueOnce("cancelled").mockRejectedValueOnce(new Error());
  store.purchase.mockResolvedValueOnce("pending");
  store.purchase.mockRejectedValueOnce({ code: "ERR_SUSPENDED" });
  for (const outcome of ["cancelled", "failed", "pending", "suspended"]) {
    expect([await purchase("premium_monthly"), isPremium()]).toEqual([outcome, false]);
  }
});

test("an approval and a refund apply as the store announces them", async () => {
  await refreshEntitlement();
  for (const owned of [[monthly()], []]) {
    store.owned = owned;
    store.announce();
    await vi.waitFor(() => expect(isPremium()).toBe(owned.length > 0));
  }
});

test("a slow check does not undo a purchase made meanwhile", async () => {
  let answerCheck;
  store.getPurchases.mockReturnValueOnce(new Promise((resolve) => (answerCheck = resolve)));
  const checking = refreshEntitlement();
  await vi.waitFor(() => expect(store.getPurchases).toHaveBeenCalled());
  await purchase("premium_monthly");
  answerCheck([]);
  await checking;
  expect(isPremium()).toBe(true);
});

test("the proof goes to the backend after a sign-in and a renewal, and not at every launch", async () => {
  await purchase("premium_monthly");
  await signIn(CREDENTIALS);
  await launchAt(MONDAY + DAY);
  expect(proofsSent()).toEqual([monthly().proof]);

  store.owned = [monthly(MONDAY + 59 * DAY)];
  await launchAt(MONDAY + 32 * DAY);
  expect(proofsSent()).toEqual([monthly().proof, store.owned[0].proof]);
});

test("a proof that the backend could not take after a purchase is sent again", async () => {
  await signIn(CREDENTIALS);
  answer("POST /entitlement", [503, { code: "store_unavailable", message: "Try later." }]);
  expect(await purchase("premium_monthly")).toBe("premium");
  await vi.waitFor(() => expect(proofsSent()).toHaveLength(1));
  expect(await launchAt(MONDAY + DAY)).toBe(true);
  expect(proofsSent()).toHaveLength(2);
});

describe.each([
  ["signing out", signOut],
  ["deleting the account", removeAccount],
  ["a 401", () => answer("GET /entitlement", UNAUTHORIZED) && refreshEntitlement()],
])("%s", (_name, leave) => {
  test.each([
    ["ends premium that came through the account", [], false],
    ["keeps a store purchase", [monthly()], true],
  ])("%s", async (_case, owned, staysPremium) => {
    store.owned = owned;
    answer("GET /entitlement", [200, HELD]);
    await signIn(CREDENTIALS);
    expect([isPremium(), phone.keychain.size]).toEqual([true, 1]);
    await leave();
    expect([isPremium(), isSignedIn()]).toEqual([staysPremium, false]);
    await vi.waitUntil(() => phone.keychain.size === 0, 60_000);
  });
});

test("sign-outs that do not arrive are sent again until they do, and spare a new session", async () => {
  const signOuts = () => phone.backend.requests.filter(({ route }) => route === "POST /auth/sign-out");
  answer("POST /auth/sign-out", [200, "<html>Welcome to our Wi-Fi</html>"]);
  for (const token of ["first", "second", "third"]) {
    await signOut();
    answer("POST /auth/sign-in", [200, { token }]);
    await signIn(CREDENTIALS);
  }
  await vi.waitUntil(() => signOuts().length === 3, 60_000);
  answer("POST /auth/sign-out", [204]);
  await deliverSignOuts();
  await deliverSignOuts();
  expect(signOuts().slice(3)).toMatchObject([
    { authorization: "Bearer first" },
    { authorization: "Bearer second" },
  ]);
  expect([...phone.keychain.keys()]).toEqual(["session"]);
});

test("a purchase that moved out is reported, and comes back by Restore but not by itself", async () => {
  const moved = (direction) => ({ direction, at: "2027-01-04T08:00:00.000Z" });
  store.owned = [monthly()];
  answer("GET /entitlement", [200, { ...NO_ENTITLEMENT, move: moved("out") }]);
  answer("POST /entitlement", [200, { ...HELD, move: moved("in") }]);
  await signIn(CREDENTIALS);
  expect([useLogin.getState().move, proofsSent(), isPremium()]).toEqual([moved("out"), [], true]);
  await restorePurchases();
  await vi.waitFor(() => expect(useLogin.getState().move).toEqual(moved("in")), 60_000);
  await signOut();
  expect(useLogin.getState().move).toBeUndefined();
});

test("an answer that arrives after signing out is dropped", async () => {
  await signIn(CREDENTIALS);
  phone.backend.routes["GET /entitlement"] = () => signOut().then(() => [200, HELD]);
  await refreshEntitlement();
  expect(isPremium()).toBe(false);
});

test.each([
  ["a server error", [500, { code: "server_error", message: "Sorry." }]],
  ["a Wi-Fi sign-in page", [200, "<html>Welcome</html>"]],
  ["a proxy's 401", [401, "<html>Log in</html>"]],
])("%s signs nobody out, and the last answer holds for 7 days", async (_name, reply) => {
  answer("GET /entitlement", [200, HELD]);
  await signIn(CREDENTIALS);
  useToast.setState({ message: null });
  answer("GET /entitlement", reply);
  expect(await launchAt(MONDAY + 6 * DAY)).toBe(true);
  expect(await launchAt(MONDAY + 8 * DAY)).toBe(false);
  expect([isSignedIn(), useToast.getState().message]).toEqual([true, null]);
  expect(await restorePurchases()).toBe("unreachable");
});

test("a refused sign-in is explained, and leaves the app signed out", async () => {
  answer("POST /auth/sign-in", [401, { code: "wrong_credentials", message: "Wrong password." }]);
  expect(await signIn(CREDENTIALS)).toEqual({ message: "Wrong password." });
  expect([isSignedIn(), phone.keychain.size]).toEqual([false, 0]);
});

test("an expired token is not mistaken for a deleted account", async () => {
  await signIn(CREDENTIALS);
  answer("DELETE /account", UNAUTHORIZED);
  for (let tap = 0; tap < 2; tap++) expect((await removeAccount()).message).toMatch(/not been deleted/);
  expect(isSignedIn()).toBe(false);
});

test("Restore asks the store, and the backend when signed in", async () => {
  expect(await restorePurchases()).toBe("none");
  await signIn(CREDENTIALS);
  answer("GET /entitlement", [200, HELD]);
  store.restorePurchases.mockRejectedValue(new Error());
  expect([await restorePurchases(), isPremium()]).toEqual(["premium", true]);
  expect(phone.backend.requests.at(-1).authorization).toBe("Bearer secret");
});
