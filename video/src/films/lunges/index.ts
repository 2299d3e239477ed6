import { type Films } from "../kit";
import { SIDE_LUNGES } from "./sideways";
import { SINGLE_LEG_SQUATS } from "./singleLeg";
import { SPLIT_SQUATS } from "./splitSquats";
import { STEPPING_LUNGES } from "./stepping";

export const LUNGES: Films = { ...SPLIT_SQUATS, ...STEPPING_LUNGES, ...SIDE_LUNGES, ...SINGLE_LEG_SQUATS };
