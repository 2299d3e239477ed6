import type { HealthStoreModule } from "../../modules/health-store";

export type HealthRefusal = "denied" | "unavailable";

/** No call rejects. */
export interface HealthService {
  requestPermission(): Promise<"granted" | HealthRefusal>;
  /** Writing the same id again leaves one workout in the health store. */
  writeWorkout(
    workout: Parameters<HealthStoreModule["writeWorkout"]>[0],
  ): Promise<"written" | "failed" | HealthRefusal>;
}

/** The service over a health store, or over none. */
export const healthService = (store: HealthStoreModule | null): HealthService => ({
  requestPermission: async () =>
    store?.requestPermission().catch(() => "unavailable" as const) ?? "unavailable",
  // Health Connect refuses a session that does not end after its start.
  writeWorkout: async (workout) =>
    store
      ?.writeWorkout({ ...workout, end: Math.max(workout.end, workout.start + 1) })
      .catch(() => "failed" as const) ?? "unavailable",
});
