import type { Films } from "../kit";
import { FRONT_PLANKS } from "./front";
import { REACHES } from "./reaches";
import { ROLLOUTS } from "./rollouts";
import { SIDE_PLANKS } from "./side";

export const PLANKS: Films = { ...FRONT_PLANKS, ...SIDE_PLANKS, ...ROLLOUTS, ...REACHES };
