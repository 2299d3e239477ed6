import type { Exercise } from "../../catalog";
import { remembering } from "../../remembering";

/** Keeps a fact that depends on an exercise alone. */
export const perExercise = <Fact>(find: (exercise: Exercise) => Fact) => remembering(find);
