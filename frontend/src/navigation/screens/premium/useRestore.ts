import { useState } from "react";
import { attempt } from "@/stores/attempt";
import { useLogin } from "@/stores/login";
import { restorePurchases } from "@/stores/subscription";

const NOTHING_FOUND = "No active subscription was found.";
const MESSAGES = {
  premium: "Premium is restored.",
  unreachable: "Your purchases could not be checked. Check your connection and try again.",
};

/** Restores purchases, and reports the result in words. */
export function useRestore(report: (message: string) => void) {
  const [isRestoring, setRestoring] = useState(false);

  async function restore() {
    setRestoring(true);
    await attempt(async () => {
      const outcome = await restorePurchases();
      if (outcome !== "none") report(MESSAGES[outcome]);
      else if (useLogin.getState().login) report(NOTHING_FOUND);
      else report(`${NOTHING_FOUND} If you bought it on another phone, sign in.`);
    });
    setRestoring(false);
  }

  return { isRestoring, restore };
}
