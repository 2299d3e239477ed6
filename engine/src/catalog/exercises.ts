import type { Exercise } from "./schema";
import chestPresses from "./families/chest-presses.json";
import pushUpsAndDips from "./families/push-ups-and-dips.json";
import overheadPresses from "./families/overhead-presses.json";
import verticalPulls from "./families/vertical-pulls.json";
import rows from "./families/rows.json";
import fliesAndPullovers from "./families/flies-and-pullovers.json";
import raisesAndShrugs from "./families/raises-and-shrugs.json";
import curls from "./families/curls.json";
import tricepsExtensions from "./families/triceps-extensions.json";
import squats from "./families/squats.json";
import lunges from "./families/lunges.json";
import hinges from "./families/hinges.json";
import bridgesAndHips from "./families/bridges-and-hips.json";
import legIsolation from "./families/leg-isolation.json";
import calves from "./families/calves.json";
import planks from "./families/planks.json";
import trunkMoves from "./families/trunk-moves.json";
import carries from "./families/carries.json";

// The tests hold every file to the schema, so that no launch pays for validating it.
export const catalog = [
  chestPresses,
  pushUpsAndDips,
  overheadPresses,
  verticalPulls,
  rows,
  fliesAndPullovers,
  raisesAndShrugs,
  curls,
  tricepsExtensions,
  squats,
  lunges,
  hinges,
  bridgesAndHips,
  legIsolation,
  calves,
  planks,
  trunkMoves,
  carries,
].flat() as unknown as readonly Exercise[];

const byId = new Map(catalog.map((exercise) => [exercise.id, exercise]));

export const isExerciseId = (id: string): boolean => byId.has(id);

export function exerciseById(id: string): Exercise {
  const exercise = byId.get(id);
  if (!exercise) throw new Error(`Unknown exercise: ${id}`);
  return exercise;
}
