import type { Entitlement } from "@workout/engine/account";
import type { Instant } from "@workout/engine/dates";
import { differenceInHours } from "date-fns/differenceInHours";
import { create } from "zustand";
import { write, type Db } from "@/db/database";
import { loadEntitlements, saveEntitlements, type CachedEntitlement } from "@/db/repositories/entitlement";
import { now } from "@/services/clock";

const TRUST_HOURS = 7 * 24;
/** Room for a clock that is corrected, or set by hand after a flight. */
const CLOCK_SLACK_HOURS = 24;

interface Premium {
  isPremium: boolean;
  /** The answer that grants premium: the store's before the backend's. */
  granted: CachedEntitlement | null;
}

export const usePremium = create<Premium>(() => ({ isPremium: false, granted: null }));

function premiumOf(cache: CachedEntitlement[]): Premium {
  const grants = cache.filter(({ premium }) => premium);
  const granted = grants.find(({ id }) => id === "store") ?? grants[0] ?? null;
  return { isPremium: granted !== null, granted };
}

/** Takes the cache as it was left. Ageing it before the launch's check would lock out a subscriber for a moment. */
export async function hydratePremium(db: Db): Promise<void> {
  usePremium.setState(premiumOf(await loadEntitlements(db)));
}

const changeCache = (change: (cache: CachedEntitlement[]) => CachedEntitlement[]): Promise<void> =>
  write(async ({ db, afterCommit }) => {
    await saveEntitlements(db, change(await loadEntitlements(db)));
    const premium = premiumOf(await loadEntitlements(db));
    afterCommit(() => usePremium.setState(premium));
  });

/** Stores what one source says now. It has no bearing on what the other said. */
export const recordEntitlement = (
  source: CachedEntitlement["id"],
  { premium, productId, expiresAt }: Entitlement,
): Promise<void> =>
  changeCache(() => [{ id: source, premium, productId, expiresAt, checkedAt: now(), seenAt: now() }]);

// The expiry date plays no part: a subscription that renews while its owner is offline must not lock them out.
function aged(cached: CachedEntitlement, time: Instant): CachedEntitlement {
  const wasSetBack = differenceInHours(cached.seenAt, time) >= CLOCK_SLACK_HOURS;
  const premium = !wasSetBack && differenceInHours(time, cached.checkedAt) <= TRUST_HOURS;
  return { ...cached, premium, seenAt: Math.max(cached.seenAt, time) };
}

/** Ends the trust in answers that are too old. Only a new answer brings it back. */
export const ageEntitlements = (): Promise<void> =>
  changeCache((cache) => cache.filter(({ premium }) => premium).map((cached) => aged(cached, now())));
