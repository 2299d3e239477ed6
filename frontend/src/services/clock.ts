import type { Instant } from "@workout/engine/dates";

export const now = (): Instant => Date.now();
