import {
  NO_ENTITLEMENT,
  PRODUCT_IDS,
  type Entitlement,
  type ProductId,
  type StoreProof,
} from "@workout/engine/account";
import {
  STORE_UNAVAILABLE,
  SUSPENDED,
  type StoreBillingModule,
  type StoreProduct,
  type StorePurchase,
} from "../../modules/store-billing";

export type { StoreProduct };

export interface BillingFailure {
  error: "cancelled" | "unavailable" | "failed";
  /** A purchase failed because a subscription is paused or on hold. */
  isSuspended?: true;
}

function failureOf({ code }: { code?: string }): BillingFailure {
  if (code === SUSPENDED) return { error: "failed", isSuspended: true };
  return { error: code === STORE_UNAVAILABLE ? "unavailable" : "failed" };
}

export interface StoreEntitlement extends Entitlement {
  /** What the backend needs in order to believe it. */
  proof?: StoreProof;
  /** The purchase awaits approval or payment. `onEntitlementChange` reports it once it is paid. */
  pending?: true;
}

export type BillingResult = StoreEntitlement | BillingFailure;

/** No call rejects. */
export interface BillingService {
  getProducts(): Promise<StoreProduct[] | BillingFailure>;
  purchase(productId: ProductId): Promise<BillingResult>;
  /** May prompt for the store's password. */
  restore(): Promise<BillingResult>;
  /** What the store says now. Never prompts. */
  getEntitlement(): Promise<BillingResult>;
  /** Renewals, refunds and purchases approved later. Returns a function that stops listening. */
  onEntitlementChange(listener: (entitlement: StoreEntitlement) => void): () => void;
}

function entitlementOf(purchases: StorePurchase[]): StoreEntitlement {
  const [longest] = [...purchases].sort((a, b) => (b.expiresAt ?? 0) - (a.expiresAt ?? 0));
  if (!longest) return NO_ENTITLEMENT;
  const { productId, expiresAt, proof } = longest;
  return { premium: true, productId, expiresAt: expiresAt ? new Date(expiresAt).toISOString() : null, proof };
}

/** The service over an app store, or over none. */
export function billingService(store: StoreBillingModule | null): BillingService {
  async function ask<Answer>(
    question: (store: StoreBillingModule) => Promise<Answer | BillingFailure>,
  ): Promise<Answer | BillingFailure> {
    if (!store) return { error: "unavailable" };
    try {
      return await question(store);
    } catch (error) {
      return failureOf(error as { code?: string });
    }
  }

  const getEntitlement = () => ask(async (store) => entitlementOf(await store.getPurchases()));

  return {
    getEntitlement,
    getProducts: () =>
      ask<StoreProduct[]>(async (store) => {
        const products = await store.getProducts(PRODUCT_IDS);
        return products.length > 0 ? products : { error: "unavailable" };
      }),
    purchase: (productId) =>
      ask<StoreEntitlement>(async (store) => {
        const outcome = await store.purchase(productId);
        if (outcome === "cancelled") return { error: "cancelled" };
        const result = await getEntitlement();
        if ("premium" in result && result.premium) return result;
        // Money may have been taken, so a purchase that the store does not list yet is not a failure.
        return { ...NO_ENTITLEMENT, pending: true };
      }),
    restore: () => ask(async (store) => entitlementOf(await store.restorePurchases())),
    onEntitlementChange(listener) {
      const subscription = store?.addListener("onPurchasesChanged", () => {
        void getEntitlement().then((result) => "error" in result || listener(result));
      });
      return () => subscription?.remove();
    },
  };
}
