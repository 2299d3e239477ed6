import type { PurchaseMove } from "@workout/engine/account";
import * as v from "valibot";
import { definePreference } from "./preferences";
import { useLogin } from "./login";

const seenAt = definePreference("purchaseMoveSeenAt", v.string(), "");

/** The account's last move of a purchase, until the trainee dismisses it on this phone. */
export function useUnseenMove(): PurchaseMove | undefined {
  const move = useLogin((state) => state.move);
  return seenAt.useValue() === move?.at ? undefined : move;
}

export const dismissMove = ({ at }: PurchaseMove): Promise<void> => seenAt.set(at);
