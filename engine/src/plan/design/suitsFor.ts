import { EQUIPMENT, JOINTS, loadsJoint, type Equipment, type Exercise, type Joint } from "../../catalog";
import { gearOf, type Profile } from "../../profile";
import { perExercise } from "./perExercise";

const bitsOf = (pieces: readonly Equipment[]) =>
  pieces.reduce((bits, piece) => (piece === "bodyweight" ? bits : bits | (1 << EQUIPMENT.indexOf(piece))), 0);

const gearNeededBy = perExercise(({ equipment }) => bitsOf(equipment));
const jointsLoadedBy = perExercise((exercise) => JOINTS.filter((joint) => loadsJoint(exercise, joint)));

/** `suits`, for asking about hundreds of exercises. */
export function suitsFor(profile: Profile): (exercise: Exercise) => boolean {
  const lacking = bitsOf(EQUIPMENT) & ~bitsOf(gearOf(profile));
  const { spare = [] } = profile;
  const isSpared = (joint: Joint) => spare.includes(joint);
  return (exercise) =>
    (lacking === 0 || (gearNeededBy(exercise) & lacking) === 0) &&
    (spare.length === 0 || !jointsLoadedBy(exercise).some(isSpared));
}
