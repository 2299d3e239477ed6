import type { Films } from "../kit";
import { FLIES } from "./flies";
import { PULLOVERS } from "./pullovers";

export const FLIES_AND_PULLOVERS: Films = { ...FLIES, ...PULLOVERS };
