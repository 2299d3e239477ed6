import { isSingleLeg, type Exercise, type Muscle } from "../../catalog";
import { isBigLift, isHouseholdRow, PRESSING, PULLING } from "../muscles";
import { MAJOR_GROUPS, MUSCLE_GROUPS, setCredit, SMALL_GROUPS, type MuscleGroup } from "../volume";
import type { Move } from "./model";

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
const knownTags = new Map<Exercise, Tag[]>();

function findTags(exercise: Exercise): Tag[] {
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
}

export function tagsOf(exercise: Exercise): readonly Tag[] {
  let tags = knownTags.get(exercise);
  if (!tags) knownTags.set(exercise, (tags = findTags(exercise)));
  return tags;
}

/** A rotating move counts towards the ceiling of any muscle that it may lead, and otherwise for what it always is. */
export function tagsOfMove({ exercise, rotation }: Move): readonly Tag[] {
  if (!rotation) return tagsOf(exercise);
  const always = tagsOf(exercise).filter((tag) => rotation.every((other) => tagsOf(other).includes(tag)));
  return [...new Set([...always, ...rotation.map(({ muscles }) => muscles[0])])];
}

/** Sets in all, and by kind of work. */
export class Tally {
  sets = 0;
  private readonly byTag: Partial<Record<Tag, number>> = {};

  add(tags: readonly Tag[], sets: number): void {
    this.sets += sets;
    for (const tag of tags) this.byTag[tag] = (this.byTag[tag] ?? 0) + sets;
  }

  of(tag: Tag): number {
    return this.byTag[tag] ?? 0;
  }
}
