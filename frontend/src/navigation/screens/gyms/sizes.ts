import type { Unit } from "@workout/engine/profile";

/** The sizes that shops commonly sell. */
export const COMMON_SIZES: Record<Unit, Record<"bars" | "plates" | "dumbbells" | "kettlebells", number[]>> = {
  kg: {
    bars: [7, 10, 15, 20],
    plates: [25, 20, 15, 10, 5, 2.5, 2, 1.25, 1, 0.5, 0.25],
    dumbbells: [1, 2, 3, 4, 5, 6, 7.5, 8, 10, 12, 12.5, 14, 15, 16, 17.5, 18, 20, 22.5, 24, 25, 30, 35, 40],
    kettlebells: [4, 6, 8, 10, 12, 16, 20, 24, 28, 32],
  },
  lb: {
    bars: [15, 25, 35, 45],
    plates: [55, 45, 35, 25, 15, 10, 5, 2.5, 1.25, 0.5],
    dumbbells: [3, 5, 8, 10, 12, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 65, 70, 75, 80, 90],
    kettlebells: [10, 15, 18, 20, 25, 30, 35, 44, 53, 62, 70],
  },
};
