import { expect, it } from "vitest";
import { catalog, exerciseById, failsWhenTired, isSmallLift, JOINTS, loadsJoint } from ".";

const those = (test, ids) => ids.filter((id) => test(exerciseById(id)));

it("knows the small lifts", () => {
  const small = [
    "face-pull",
    "pec-deck",
    "dumbbell-leg-curl",
    "cable-triceps-kickback",
    "superman",
    "crunch",
  ];
  const loadable = ["wide-grip-cable-row", "lying-leg-curl", "cable-crunch", "barbell-curl", "dip"];
  expect(those(isSmallLift, [...small, ...loadable])).toEqual(small);
  expect(catalog.filter((exercise) => exercise.heavy && isSmallLift(exercise))).toEqual([]);
});

it("knows the lifts whose form fails first", () => {
  const failing = ["barbell-front-squat", "zercher-squat", "trap-bar-deadlift", "barbell-good-morning"];
  const lasting = ["barbell-back-squat", "goblet-squat", "kettlebell-deadlift"];
  expect(those(failsWhenTired, [...failing, ...lasting])).toEqual(failing);
});

it.each([
  ["knees", ["walking-lunge", "pistol-squat", "sissy-squat"], ["leg-press", "barbell-hip-thrust"]],
  ["shoulders", ["barbell-overhead-press", "dip", "dumbbell-fly"], ["standing-landmine-press", "face-pull"]],
  ["lower_back", ["barbell-deadlift", "bent-over-dumbbell-row", "sit-up"], ["machine-row", "bird-dog"]],
  ["wrists", ["push-up", "barbell-curl", "barbell-front-squat"], ["hammer-curl", "plank"]],
  ["elbows", ["ez-bar-skull-crusher", "chin-up", "bench-dip"], ["rope-pushdown", "hammer-curl"]],
])("knows what loads the %s most", (joint, loading, sparing) => {
  expect(those((exercise) => loadsJoint(exercise, joint), [...loading, ...sparing])).toEqual(loading);
});

it.each(JOINTS)("leaves most of the catalog to someone who spares the %s", (joint) => {
  expect(catalog.filter((exercise) => loadsJoint(exercise, joint)).length).toBeLessThan(catalog.length / 4);
});
