import { PlanError } from "@workout/engine/plan";
import { isDiskFull } from "@/db/errors";
import { showToast } from "./toast";

/** Runs a change. If it fails, says so and offers it again. Resolves to whether it worked. */
export async function attempt(change: () => Promise<unknown>): Promise<boolean> {
  try {
    await change();
    return true;
  } catch (error) {
    if (error instanceof PlanError) {
      showToast(error.message);
    } else {
      console.warn(error);
      const message = isDiskFull(error)
        ? "That could not be saved, because the phone has no free space."
        : "That could not be saved. Nothing was changed.";
      showToast(message, { title: "Retry", onPress: () => attempt(change) });
    }
    return false;
  }
}
