import type { Films } from "../kit";
import { CRUNCHES } from "./crunches";
import { LEG_RAISES } from "./legRaises";
import { LOADED_CRUNCHES } from "./loadedCrunches";
import { PLANK_DRAG } from "./plankDrag";
import { PRONE_LIFTS } from "./prone";
import { TWISTS } from "./twists";

export const TRUNK_MOVES: Films = {
  ...CRUNCHES,
  ...LOADED_CRUNCHES,
  ...LEG_RAISES,
  ...TWISTS,
  ...PLANK_DRAG,
  ...PRONE_LIFTS,
};
