import { create } from "zustand";
import type { Transaction } from "@/db/database";
import { loadEntitlements, type CachedEntitlement } from "@/db/repositories/entitlement";

interface Premium {
  isPremium: boolean;
  /** The answer that grants premium: the store's before the backend's. */
  granted: CachedEntitlement | null;
  /** Premium is off only because its last answer is too old to trust. Nobody has said that it ended. */
  isUnconfirmed: boolean;
}

export const usePremium = create<Premium>(() => ({ isPremium: false, granted: null, isUnconfirmed: false }));

/** Takes the cache as it stands. Ageing it before the launch's check would lock out a subscriber for a moment. */
export async function hydratePremium({ db, afterCommit }: Transaction): Promise<Premium> {
  const answers = await loadEntitlements(db);
  const grants = answers.filter(({ premium }) => premium);
  const granted = grants.find(({ id }) => id === "store") ?? grants[0] ?? null;
  // A "no" names no product, and an answer that has aged keeps its own.
  const isUnconfirmed = !granted && answers.some(({ productId }) => productId !== null);
  const premium = { isPremium: granted !== null, granted, isUnconfirmed };
  afterCommit(() => usePremium.setState(premium));
  return premium;
}
