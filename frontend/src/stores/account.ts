import type { Credentials } from "@workout/engine/account";
import { deleteAccount } from "@/api/account";
import { postSignIn, postSignUp } from "@/api/auth";
import { isUnauthorized, RequestFailed } from "@/api/client";
import { currentLogin, forgetLogin, storeLogin } from "./login";
import { deliverSignOuts, oweSignOut } from "./signOuts";
import { refreshEntitlement } from "./subscription";

/** Why a request did not work, in the trainee's words, and the input that it belongs beside. */
export interface Refusal {
  message: string;
  field?: string;
}

function refusalOf(error: unknown): Refusal {
  if (error instanceof RequestFailed) return { message: error.message, field: error.field };
  console.warn(error);
  return { message: "That could not be saved on this phone. Try again." };
}

const entering =
  (post: typeof postSignIn) =>
  async (credentials: Credentials): Promise<Refusal | null> => {
    try {
      await storeLogin({ email: credentials.email, ...(await post(credentials)) });
    } catch (error) {
      return refusalOf(error);
    }
    await refreshEntitlement().catch(console.warn);
    return null;
  };

export const signIn = entering(postSignIn);
export const signUp = entering(postSignUp);

/** Works offline: the backend is told when it can be reached. */
export async function signOut(): Promise<void> {
  // A token that cannot be read must not stand in the way of removing it, or of Delete all data.
  const login = await currentLogin().catch(() => null);
  if (login) await oweSignOut(login.token).catch(console.warn);
  await forgetLogin();
  deliverSignOuts().catch(console.warn);
}

export async function removeAccount(): Promise<Refusal | null> {
  const signedOut = {
    message: "You were signed out, so the account has not been deleted. Sign in again first.",
  };
  try {
    const login = await currentLogin();
    if (!login) return signedOut;
    await deleteAccount(login.token);
    await forgetLogin();
    return null;
  } catch (error) {
    if (!isUnauthorized(error)) return refusalOf(error);
    return forgetLogin().then(() => signedOut, refusalOf);
  }
}
