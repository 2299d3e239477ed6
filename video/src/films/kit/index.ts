/** All that a family's films need. */
import type { Film } from "../starts/start";

export type { ArmRig, Pose, PoseChange, Rule, Setup } from "../../motion/pose";
export type { Look, Prop, Spot } from "../../props/types";
export type { Mistake } from "../../motion/types";
export type { Film };
export * from "../../props/kit/bands";
export * from "../../props/kit/benches";
export * from "../../props/kit/cables";
export * from "../../props/kit/freeWeights";
export * from "../../props/kit/machines";
export * from "../../props/kit/pieces";
export * from "../../props/kit/stations";
export * from "./faceDown";
export * from "../starts";
export * from "./holdingOn";
export * from "./keys";
export * from "./legBands";
export * from "./legMachines";
export * from "./lying";
export * from "./mistakes";
export * from "./oneArm";
export * from "./pulling";
export * from "./rules";
export * from "./setups";
export * from "./squatting";

/** By the catalog's `videoId`. */
export type Films = Readonly<Record<string, Film>>;
