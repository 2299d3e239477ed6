import type { Films } from "../kit";
import { BAND_FLIES } from "./band";
import { FLIES } from "./flies";
import { PULLOVERS } from "./pullovers";

export const FLIES_AND_PULLOVERS: Films = { ...FLIES, ...PULLOVERS, ...BAND_FLIES };
