import { create } from "zustand";
import type { Transaction } from "@/db/database";
import { loadEntitlements, type CachedEntitlement } from "@/db/repositories/entitlement";

interface Premium {
  isPremium: boolean;
  /** The answer that grants premium: the store's before the backend's. */
  granted: CachedEntitlement | null;
}

export const usePremium = create<Premium>(() => ({ isPremium: false, granted: null }));

/** Takes the cache as it stands. Ageing it before the launch's check would lock out a subscriber for a moment. */
export async function hydratePremium({ db, afterCommit }: Transaction): Promise<Premium> {
  const grants = (await loadEntitlements(db)).filter(({ premium }) => premium);
  const granted = grants.find(({ id }) => id === "store") ?? grants[0] ?? null;
  const premium = { isPremium: granted !== null, granted };
  afterCommit(() => usePremium.setState(premium));
  return premium;
}
