import { type Films } from "../kit";
import { SEATED_CALF_RAISES } from "./seated";
import { STANDING_CALF_RAISES } from "./standing";
import { TIBIALIS_MOVES } from "./tibialis";

export const CALVES: Films = { ...STANDING_CALF_RAISES, ...SEATED_CALF_RAISES, ...TIBIALIS_MOVES };
