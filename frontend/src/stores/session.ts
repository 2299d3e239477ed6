import { NO_ENTITLEMENT, type PurchaseMove } from "@workout/engine/account";
import { create } from "zustand";
import { secrets } from "@/services/secrets";
import { recordEntitlement } from "./entitlements";

const SECRET = "session";

interface Session {
  email: string;
  token: string;
}

/** `session` is null while signed out. `move` is from the backend's last answer about that account. */
export const useSession = create<{ session: Session | null; move?: PurchaseMove }>(() => ({ session: null }));

let isLoaded = false;

export async function currentSession(): Promise<Session | null> {
  if (!isLoaded) {
    const stored = await secrets.get(SECRET);
    if (!isLoaded) useSession.setState({ session: stored ? (JSON.parse(stored) as Session) : null });
    isLoaded = true;
  }
  return useSession.getState().session;
}

export async function storeSession(session: Session): Promise<void> {
  await secrets.set(SECRET, JSON.stringify(session));
  isLoaded = true;
  useSession.setState({ session }, true);
}

/** Forgets the token, and any premium that came through the account. */
export async function forgetSession(): Promise<void> {
  await secrets.remove(SECRET);
  useSession.setState({ session: null }, true);
  await recordEntitlement("backend", NO_ENTITLEMENT);
}
