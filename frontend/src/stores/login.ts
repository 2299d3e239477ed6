import { NO_ENTITLEMENT, type PurchaseMove } from "@workout/engine/account";
import * as v from "valibot";
import { create } from "zustand";
import { secrets } from "@/services/secrets";
import { recordEntitlement } from "./entitlements";

const SECRET = "session";

const loginSchema = v.object({ email: v.string(), token: v.string() });
type Login = v.InferOutput<typeof loginSchema>;

/** `login` is null while signed out. `move` is from the backend's last answer about that account. */
export const useLogin = create<{ login: Login | null; move?: PurchaseMove }>(() => ({ login: null }));

let isLoaded = false;

export async function currentLogin(): Promise<Login | null> {
  if (!isLoaded) {
    const stored = await secrets.get(SECRET);
    if (!isLoaded) useLogin.setState({ login: stored ? v.parse(loginSchema, JSON.parse(stored)) : null });
    isLoaded = true;
  }
  return useLogin.getState().login;
}

export async function storeLogin(login: Login): Promise<void> {
  await secrets.set(SECRET, JSON.stringify(login));
  isLoaded = true;
  useLogin.setState({ login }, true);
}

/** Forgets the token, and any premium that came through the account. */
export async function forgetLogin(): Promise<void> {
  await secrets.remove(SECRET);
  useLogin.setState({ login: null }, true);
  await recordEntitlement("backend", NO_ENTITLEMENT);
}
