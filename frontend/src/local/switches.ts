import type { ProductId } from "@workout/engine/account";
import type { Instant } from "@workout/engine/dates";
import Storage from "expo-sqlite/kv-store";
import { create } from "zustand";
import { createQueue } from "@/utils/queue";
import type { HealthWorkout } from "../../modules/health-store";

const KEY = "local-mode";

export interface Switches {
  daysAhead: number;
  nextPurchase: "success" | "cancelled" | "failed" | "suspended" | "pending";
  subscription: {
    purchaseId: string;
    productId: ProductId;
    boughtAt: Instant;
    /** When it stops renewing; null while it renews. */
    endsAt: Instant | null;
    isPaid: boolean;
  } | null;
  healthAllowed: boolean;
  healthWritesFail: boolean;
  healthWorkouts: HealthWorkout[];
}

/** Local mode's world outside the app. It has a database of its own, so Delete all data leaves it alone. */
export const useSwitches = create<Switches>(() => ({
  daysAhead: 0,
  nextPurchase: "success",
  subscription: null,
  healthAllowed: true,
  healthWritesFail: false,
  healthWorkouts: [],
}));

export async function loadSwitches(): Promise<void> {
  useSwitches.setState(JSON.parse((await Storage.getItemAsync(KEY)) ?? "{}") as Partial<Switches>);
}

const enqueue = createQueue();

/** Changes are stored in turn, so that none overwrites another. */
export function setSwitches(change: Partial<Switches>): Promise<void> {
  return enqueue(async () => {
    await Storage.setItemAsync(KEY, JSON.stringify({ ...useSwitches.getState(), ...change }));
    useSwitches.setState(change);
  });
}
