import { PlanError } from "@workout/engine/plan";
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
      showToast("That could not be saved. Check that the phone has free space.", {
        title: "Retry",
        onPress: () => void attempt(change),
      });
    }
    return false;
  }
}
