import type { Entitlement, ProductId } from "@workout/engine/account";
import { isUnauthorized, RequestFailed } from "@/api/client";
import { getEntitlement, postProof } from "@/api/entitlement";
import { billing } from "@/services/billing";
import type { BillingFailure, BillingResult, StoreEntitlement } from "@/services/billingService";
import { isConnected } from "@/services/connection";
import { ageEntitlements, recordEntitlement } from "./entitlements";
import { currentLogin, forgetLogin, useLogin } from "./login";
import { showToast } from "./toast";

type PurchaseOutcome = "premium" | "pending" | "suspended" | BillingFailure["error"];
type RestoreOutcome = "premium" | "none" | "unreachable";

let storeAnswers = 0;

/** Resolves to the entitlement, or to null when the store gave none. */
async function recordStoreAnswer(result: BillingResult): Promise<StoreEntitlement | null> {
  if ("error" in result) return null;
  storeAnswers += 1;
  await recordEntitlement("store", result);
  return result;
}

async function askStore(): Promise<StoreEntitlement | null> {
  const answersBefore = storeAnswers;
  const result = await billing.getEntitlement();
  // A slow "no" must not undo a purchase that was made meanwhile.
  const isOvertaken = storeAnswers !== answersBefore && "premium" in result && !result.premium;
  return isOvertaken ? null : recordStoreAnswer(result);
}

const covers = (account: Entitlement, purchase: Entitlement) =>
  account.premium && Date.parse(account.expiresAt ?? "") >= Date.parse(purchase.expiresAt ?? "1970");

/**
 * Reads the account's entitlement, and hands over the proof of a purchase or renewal that it lacks.
 * A purchase that has moved out comes back only when `isAskedFor`, or two phones would pass it to and fro.
 * Resolves to null when the backend gave no answer, and to undefined when nobody is signed in.
 */
async function askBackend(
  purchase: StoreEntitlement | null,
  { isAskedFor = false } = {},
): Promise<Entitlement | null | undefined> {
  const login = await currentLogin();
  if (!login) return undefined;
  const isStillSignedIn = () => useLogin.getState().login === login;
  try {
    const held = await getEntitlement(login.token);
    const mayClaim = isAskedFor || held.move?.direction !== "out";
    const answer =
      purchase?.proof && mayClaim && !covers(held, purchase)
        ? await postProof(login.token, purchase.proof).catch(() => held)
        : held;
    if (!isStillSignedIn()) return undefined;
    useLogin.setState({ move: answer.move });
    await recordEntitlement("backend", answer);
    return answer;
  } catch (error) {
    if (!(error instanceof RequestFailed)) throw error;
    if (!isUnauthorized(error)) return null;
    if (isStillSignedIn()) {
      await forgetLogin();
      showToast("You have been signed out. You can sign in again in Settings.");
    }
    return undefined;
  }
}

const tellBackend = (purchase: StoreEntitlement) =>
  void askBackend(purchase, { isAskedFor: true }).catch(console.warn);

let stopListening: (() => void) | undefined;

/** Asks the store and the backend. What neither confirms is trusted for a while. */
export async function refreshEntitlement(): Promise<void> {
  stopListening ??= billing.onEntitlementChange((entitlement) => {
    recordStoreAnswer(entitlement)
      .then(() => askBackend(entitlement))
      .catch(console.warn);
  });
  try {
    // Offline, both stores answer from a cache of their own, which is no check.
    if (await isConnected()) await askBackend(await askStore());
    else await currentLogin();
  } finally {
    await ageEntitlements();
  }
}

export const loadProducts = () => billing.getProducts();

export async function purchase(productId: ProductId): Promise<PurchaseOutcome> {
  const result = await billing.purchase(productId);
  if ("error" in result) return result.isSuspended ? "suspended" : result.error;
  if (result.pending) return "pending";
  await recordStoreAnswer(result);
  tellBackend(result);
  return "premium";
}

/** Asks the store, and the backend when signed in. */
export async function restorePurchases(): Promise<RestoreOutcome> {
  if (!(await isConnected())) return "unreachable";
  const fromStore = await recordStoreAnswer(await billing.restore());
  if (fromStore?.premium) {
    tellBackend(fromStore);
    return "premium";
  }
  const fromBackend = await askBackend(null);
  if (fromBackend?.premium) return "premium";
  return fromStore === null || fromBackend === null ? "unreachable" : "none";
}
