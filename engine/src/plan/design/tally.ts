import { isSingleLeg, type Exercise, type Muscle } from "../../catalog";
import { isBigLift, isHouseholdRow, PRESSING, PULLING } from "../muscles";
import { MAJOR_GROUPS, MUSCLE_GROUPS, setCredit, SMALL_GROUPS, type MuscleGroup } from "../volume";
import type { Move } from "./model";
import { perExercise } from "./perExercise";

/** A kind of work whose sets are counted. A muscle or "back" alone, or a small group's "own", stands for the sets that it leads. */
export type Tag =
  | Muscle
  | "back"
  | `${"direct" | "indirect" | "own"} ${MuscleGroup}`
  | `${Exercise["pattern"]} pattern`
  | "pressing"
  | "pulling"
  | "vertical_pull"
  | "single_leg"
  | "loaded back";

const BACK: readonly Muscle[] = MUSCLE_GROUPS.back;

export const tagsOf = perExercise((exercise): readonly Tag[] => {
  const { muscles, pattern, movement } = exercise;
  const [lead] = muscles;
  const tags: Tag[] = [lead, `${pattern} pattern`];
  if (BACK.includes(lead)) tags.push("back");
  for (const group of SMALL_GROUPS)
    if (MUSCLE_GROUPS[group].some((muscle) => muscle === lead)) tags.push(`own ${group}`);
  if (PRESSING.includes(lead)) tags.push("pressing");
  if (PULLING.includes(lead)) tags.push("pulling");
  if (movement === "vertical_pull") tags.push("vertical_pull");
  if (BACK.includes(lead) && isBigLift(exercise) && !isHouseholdRow(exercise)) tags.push("loaded back");
  if (isSingleLeg(exercise)) tags.push("single_leg");
  for (const group of MAJOR_GROUPS) {
    const credit = setCredit(exercise, group);
    if (credit > 0) tags.push(`${credit === 1 ? "direct" : "indirect"} ${group}`);
  }
  return tags;
});

/** A rotating move counts towards the ceiling of any muscle that it may lead, and otherwise for what it always is. */
export function tagsOfMove({ exercise, rotation }: Move): readonly Tag[] {
  if (!rotation) return tagsOf(exercise);
  const always = tagsOf(exercise).filter((tag) => rotation.every((other) => tagsOf(other).includes(tag)));
  return [...new Set([...always, ...rotation.map(({ muscles }) => muscles[0])])];
}

/** Each tag's place in a tally. */
const columns = new Map<Tag, number>();

function columnOf(tag: Tag): number {
  if (!columns.has(tag)) columns.set(tag, columns.size);
  return columns.get(tag) ?? 0;
}

const columnsOf = perExercise((exercise) => tagsOf(exercise).map(columnOf));

/** Sets in all, and by kind of work. */
export class Tally {
  sets = 0;
  private readonly counts = new Array<number>(columns.size).fill(0);

  /** Counts sets of a move, here and in the `whole` that this tally is part of. */
  add(move: Move, sets: number, whole: Tally): void {
    const { counts } = this;
    const wholeCounts = whole.counts;
    this.sets += sets;
    whole.sets += sets;
    (move.rotation ? tagsOfMove(move).map(columnOf) : columnsOf(move.exercise)).forEach((column) => {
      counts[column] = (counts[column] ?? 0) + sets;
      wholeCounts[column] = (wholeCounts[column] ?? 0) + sets;
    });
  }

  of(tag: Tag): number {
    const column = columns.get(tag);
    return column === undefined ? 0 : (this.counts[column] ?? 0);
  }
}
