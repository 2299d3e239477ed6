import type { Exercise } from "../../catalog";

/** Works out a fact that depends on an exercise alone when it is first asked for, and keeps it. */
export function perExercise<Fact>(find: (exercise: Exercise) => Fact): (exercise: Exercise) => Fact {
  const known = new Map<Exercise, Fact>();
  return (exercise) => {
    let fact = known.get(exercise);
    if (fact === undefined) known.set(exercise, (fact = find(exercise)));
    return fact;
  };
}
