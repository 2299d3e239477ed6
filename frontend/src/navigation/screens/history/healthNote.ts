import { PLATFORM } from "@/constants/platform";
import type { WorkoutRecord } from "@/stores/log";

/** What a change to the log means for the health store, which the app only ever adds finished workouts to. */
export const healthNote = ({ healthSyncState }: Pick<WorkoutRecord, "healthSyncState">): string | null =>
  healthSyncState === "synced"
    ? `Its entry in ${PLATFORM.health} stays as it was; you can delete it there.`
    : null;
