import { loadsJoint, type Equipment, type Exercise, type Joint } from "../catalog";
import { PlanError } from "../plan/errors";
import type { Programme } from "../plan/types";
import { gearOf } from "../profile";

/** Why the trainee's own settings keep an exercise out of their plan. */
export type Obstacle =
  { kind: "excluded" } | { kind: "equipment"; piece: Equipment } | { kind: "joint"; joint: Joint };

/** `gear` is the usual gym's unless given. */
export function obstacleTo(
  exercise: Exercise,
  { memory: { builtFor, excluded } }: Pick<Programme, "memory">,
  gear = gearOf(builtFor),
): Obstacle | null {
  const piece = exercise.equipment.find((needed) => needed !== "bodyweight" && !gear.includes(needed));
  if (piece) return { kind: "equipment", piece };
  const joint = builtFor.spare?.find((spared) => loadsJoint(exercise, spared));
  if (joint) return { kind: "joint", joint };
  return excluded.includes(exercise.id) ? { kind: "excluded" } : null;
}

/** Refuses an exercise that the plan could not keep, and says why. */
export function checkAllowed(exercise: Exercise, programme: Programme, gear?: readonly Equipment[]): void {
  const obstacle = obstacleTo(exercise, programme, gear);
  const { name } = exercise;
  if (obstacle?.kind === "equipment")
    throw new PlanError(`${name} needs equipment that this gym does not have.`);
  if (obstacle?.kind === "excluded") throw new PlanError(`You asked never to get ${name}.`);
  if (obstacle)
    throw new PlanError(
      `${name} loads your ${obstacle.joint.replace("_", " ")}, and you chose to go easy there.`,
    );
}
