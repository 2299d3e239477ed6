// What a gym keeps a plan from holding, and the cheap equipment that would mend it.
import type { Equipment } from "../catalog";
import { FOCUS_AREAS, gearOf, PRESET_GEAR, type Profile } from "../profile";
import { withoutLineup, type DesignMemory } from "./design/memory";
import { isMainLift, movesOf } from "./design/model";
import { tagsOf } from "./design/tally";
import { designWeek, type WeekDesign } from "./design/week";
import type { Cycle } from "./types";

export type GapTopic = WeekDesign["unmet"][number] | "heavy_lifts";

export interface Gap {
  topic: GapTopic;
  /** What is missing, and what would mend it. */
  text: string;
}

/** Cheapest first. */
const CHEAP_GEAR: readonly (readonly [Equipment, string])[] = [
  ["band", "a band"],
  ["pull_up_bar", "a pull-up bar"],
  ["dumbbell", "a pair of dumbbells"],
  ["kettlebell", "a kettlebell"],
  ["bench", "a bench"],
];
const MOST_SUGGESTIONS = 2;

const PROBLEMS: Partial<Record<GapTopic, string>> = {
  push: "This plan has no press.",
  pull: "This plan has no row or pull.",
  squat: "This plan has no squat.",
  hinge: "This plan has no hip hinge.",
  vertical_pull: "This plan has no pull-up or pulldown.",
  single_leg: "This plan has no single-leg work.",
  balance: "Pulling and pressing are out of balance.",
  length:
    "Some sessions take barely half the time that you chose, since more of the same moves would not help.",
  variety: "Few exercises change from the last cycle.",
  heavy_lifts: "Some main lifts cannot be loaded for 4–6 reps.",
};

function problemOf(topic: GapTopic): string {
  const area = FOCUS_AREAS.find((focus) => topic === `${focus}_focus`);
  if (area) return `There are too few isolation moves for your ${area} focus to change every week.`;
  const isSingular = topic === "chest" || topic === "back" || topic === "core";
  return (
    PROBLEMS[topic] ??
    `Your ${topic.replace("_", " ")} ${isSingular ? "gets" : "get"} less work than ${isSingular ? "it" : "they"} should.`
  );
}

export function gapTopicsOf({ unmet, days, phase, pool }: WeekDesign): GapTopic[] {
  const moves = days.flatMap(movesOf);
  const topics = new Set<GapTopic>(unmet);
  if (!moves.some(({ exercise }) => tagsOf(exercise).includes("loaded back"))) topics.add("back");
  if (
    phase === "strength" &&
    moves.some((move) => isMainLift(move) && !move.exercise.heavy && !pool.isEarned(move.exercise))
  )
    topics.add("heavy_lifts");
  return [...topics];
}

const sentenceCase = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** Each remedy is one that was tried: the same cycle, made afresh with that change, has no such gap. */
export function gapsOf(
  design: WeekDesign,
  cycle: Pick<Cycle, "index" | "phase">,
  memory: DesignMemory,
): Gap[] {
  const { profile } = design;
  const tried = new Map<string, GapTopic[]>();
  const mends = (topic: GapTopic, change: Partial<Profile>, excluded = memory.excluded) => {
    const key = JSON.stringify([change, excluded.length]);
    if (!tried.has(key)) {
      const other = { ...withoutLineup(memory), builtFor: { ...profile, ...change }, excluded };
      tried.set(key, gapTopicsOf(designWeek(cycle, other, [])));
    }
    return tried.get(key)?.includes(topic) === false;
  };
  const gear = gearOf(profile);
  const remedyFor = (topic: GapTopic) => {
    if (mends(topic, {})) return "Regenerating the plan would mend that.";
    const items: string[] = [];
    for (const [piece, name] of CHEAP_GEAR)
      if (
        items.length < MOST_SUGGESTIONS &&
        !gear.includes(piece) &&
        mends(topic, { gear: [...gear, piece] })
      )
        items.push(name);
    if (items.length > 0) return sentenceCase(`${items.join(" or ")} would mend that.`);
    if (memory.excluded.length > 0 && mends(topic, {}, []))
      return "Allowing some excluded exercises again would mend that.";
    if (profile.spare?.length && mends(topic, { spare: [] })) return "That comes of going easy on a joint.";
    if (mends(topic, { gear: [...new Set([...gear, ...PRESET_GEAR.free_weights])] }))
      return "A barbell, dumbbells and a bench would mend that.";
    if (mends(topic, { gear: [...PRESET_GEAR.full_gym] })) return "It takes a gym's machines to mend that.";
    return profile.sessionMinutes < 75 && mends(topic, { sessionMinutes: 75 })
      ? "Longer sessions would mend that."
      : "";
  };
  return gapTopicsOf(design).map((topic) => ({
    topic,
    text: `${problemOf(topic)} ${remedyFor(topic)}`.trim(),
  }));
}
