import { NO_ENTITLEMENT } from "@workout/engine/account";
import { create } from "zustand";
import { secrets } from "@/services/secrets";
import { recordEntitlement } from "./entitlements";

const SECRET = "session";

interface Session {
  email: string;
  token: string;
}

/** Null while signed out. */
export const useSession = create<{ session: Session | null }>(() => ({ session: null }));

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
  useSession.setState({ session });
}

/** Forgets the token, and any premium that came through the account. */
export async function forgetSession(): Promise<void> {
  await secrets.remove(SECRET);
  useSession.setState({ session: null });
  await recordEntitlement("backend", NO_ENTITLEMENT);
}
