import type { Exercise } from "@workout/engine/catalog";
import { BRIDGES_AND_HIPS } from "./bridges-and-hips";
import { CALVES } from "./calves";
import { CARRIES } from "./carries";
import { CHEST_PRESSES } from "./chest-presses";
import { CURLS } from "./curls";
import { FLIES_AND_PULLOVERS } from "./flies-and-pullovers";
import { HINGES } from "./hinges";
import { LEG_ISOLATION } from "./leg-isolation";
import { LUNGES } from "./lunges";
import { OVERHEAD_PRESSES } from "./overhead-presses";
import { PLANKS } from "./planks";
import { PUSH_UPS_AND_DIPS } from "./push-ups-and-dips";
import { RAISES_AND_SHRUGS } from "./raises-and-shrugs";
import { ROWS } from "./rows";
import { SQUATS } from "./squats";
import { TRICEPS_EXTENSIONS } from "./triceps-extensions";
import { TRUNK_MOVES } from "./trunk-moves";
import { VERTICAL_PULLS } from "./vertical-pulls";
import { remembered } from "../motion/frame";
import type { Film } from "../motion/types";
import type { Films } from "./kit";
import { withActs } from "./starts/start";

const WRITTEN: Films = {
  ...BRIDGES_AND_HIPS,
  ...CALVES,
  ...CARRIES,
  ...CHEST_PRESSES,
  ...CURLS,
  ...FLIES_AND_PULLOVERS,
  ...HINGES,
  ...LEG_ISOLATION,
  ...LUNGES,
  ...OVERHEAD_PRESSES,
  ...PLANKS,
  ...PUSH_UPS_AND_DIPS,
  ...RAISES_AND_SHRUGS,
  ...ROWS,
  ...SQUATS,
  ...TRICEPS_EXTENSIONS,
  ...TRUNK_MOVES,
  ...VERTICAL_PULLS,
};

const acted = new Map<string, Film>();

/** Every film, by the catalog's `videoId`. Its acts are worked out when it is first asked for. */
export const FILMS: Readonly<Record<string, Film>> = {};
for (const [id, film] of Object.entries(WRITTEN))
  Object.defineProperty(FILMS, id, {
    enumerable: true,
    get: () => remembered(acted, id, () => withActs(film)),
  });

export function filmOf({ videoId }: Exercise): Film {
  const film = FILMS[videoId];
  if (!film) throw new Error(`The film "${videoId}" is missing: see docs/adding-an-exercise.md.`);
  return film;
}
