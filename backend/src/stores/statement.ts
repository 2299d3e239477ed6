import type { ProductId, StoreProof } from "@workout/engine/account";
import { ApiError } from "../apiError";

/** A store's verified word on one subscription at one moment. */
export interface Statement {
  store: StoreProof["store"];
  /** Stays the same through renewals. */
  storeKey: string;
  productId: ProductId;
  periodStartedAt: Date;
  /** When premium ends or ended, by expiry or by refund. */
  endsAt: Date;
  statedAt: Date;
}

/** The period of a store that only ever describes the present, so that its statements rank by date alone. */
export const ONLY_PERIOD = new Date(0);

export const proofRejected = (cause?: unknown) =>
  new ApiError("proof_rejected", "The store did not confirm this purchase.", { cause });

export const storeUnavailable = (cause: unknown) =>
  new ApiError(
    "store_unavailable",
    "The purchase can't be checked with the store right now. Try again later.",
    {
      cause,
    },
  );
