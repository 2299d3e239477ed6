import type { Exercise, Muscle } from "../../catalog";
import type { Profile } from "../../profile";
import { intervalsFor } from "../cardio";
import { isBigLift } from "../muscles";
import { cardioSeconds } from "../time";
import { isAmpleWeek, MAJOR_GROUPS, MUSCLE_GROUPS, setCredit, SMALL_GROUPS, weeklyTarget } from "../volume";
import { MOST_BLOCKS, movesOf, type Block, type Day, type Move, type Setting } from "./model";
import { Workload, type Room, type Session } from "./workload";

/** Shares of the chosen session length. Only what the plan promises may run over. */
const LENGTH = { least: 0.55, wanted: 1.02, most: 1.1 };

/** Beyond these, time is left unused rather than padded. */
const ENOUGH_SETS: Record<Profile["experience"], { session: number; week: number }> = {
  beginner: { session: 22, week: 108 },
  intermediate: { session: 28, week: 138 },
  advanced: { session: 32, week: 174 },
};

function wantedSets(block: Block, move: Move, { kind, blocks }: Day, { profile }: Setting): number {
  const { experience, goal } = profile;
  const leads = move === block.a;
  const themed = kind === "push" || kind === "pull";
  if ((themed && !leads) || move.exercise.movement === "toe_raise") return 2;
  const big = isBigLift(move.exercise);
  const position = blocks.indexOf(block);
  if (!big && position < 2 && (themed || experience !== "beginner")) return 3;
  if (experience === "beginner") return big ? 3 : 2;
  if (!big) return goal === "build_muscle" || experience === "advanced" ? 3 : 2;
  const heavyBlocks = (goal === "strength" ? 2 : 0) + (experience === "advanced" ? 2 : 0);
  // Pull days have few big lifts, and no other lift helps the chest as most help the back.
  const lagging = kind === "pull" || (goal === "build_muscle" && move.exercise.muscles[0] === "chest");
  return leads && (position < heavyBlocks || lagging) ? 4 : 3;
}

const holds = ({ a, b }: Block, wanted: (exercise: Exercise) => boolean) =>
  wanted(a.exercise) || wanted(b.exercise);

/** Adds the first spare block, in the shortest session, that has a wanted exercise and fits. */
function addBlockWith(week: Workload, wanted: (exercise: Exercise) => boolean, room: Room): boolean {
  return [...week.sessions]
    .sort((a, b) => a.tally.sets - b.tally.sets)
    .some((session) =>
      session.spare.some((block) => holds(block, wanted) && week.addBlock(session, block, room)),
    );
}

function keepStaying(week: Workload, staying: ReadonlySet<string>, room: Room) {
  for (const session of week.sessions)
    for (const block of session.spare)
      if (holds(block, ({ id }) => staying.has(id))) week.addBlock(session, block, room);
}

function reachSmallMuscles(week: Workload, room: Room) {
  for (const group of SMALL_GROUPS) {
    const muscles: readonly Muscle[] = MUSCLE_GROUPS[group];
    const leads = (exercise: Exercise) => muscles.includes(exercise.muscles[0]);
    if (!week.sessions.some(({ blocks }) => blocks.some((block) => holds(block, leads))))
      addBlockWith(week, leads, room);
  }
}

/** Brings each major muscle to its weekly floor: third sets, then more blocks, then fourth sets. */
function reachFloors(week: Workload, { profile }: Setting, room: Room) {
  for (const group of MAJOR_GROUPS) {
    const helps = (exercise: Exercise) => setCredit(exercise, group) > 0;
    for (;;) {
      const helpers = week.sessions
        .flatMap((session) =>
          movesOf(session).map((move) => ({ session, move, credit: setCredit(move.exercise, group) })),
        )
        .filter(({ credit }) => credit > 0);
      let missing = helpers.reduce(
        (left, { move, credit }) => left - move.sets * credit,
        weeklyTarget(group, profile),
      );
      const raise = (sets: number, worth: number) => {
        for (const { session, move, credit } of helpers)
          if (missing > 0 && credit === worth && move.sets < sets && week.addSet(session, move, room))
            missing -= credit;
      };
      raise(3, 1);
      if (missing > 0 && addBlockWith(week, (exercise) => setCredit(exercise, group) === 1, room)) continue;
      raise(4, 1);
      raise(3, 0.5);
      if (missing <= 0 || !addBlockWith(week, helps, room)) break;
    }
  }
}

/** Spends the time that is left, on what matters most first, and evenly across the week. */
function growAsWanted(week: Workload, setting: Setting, room: Room) {
  const raise = (upTo: number, matters: (block: Block, move: Move, position: number) => boolean) => {
    for (const session of week.sessions)
      session.blocks.forEach((block, position) => {
        for (const move of [block.a, block.b])
          if (
            move.sets < upTo &&
            matters(block, move, position) &&
            move.sets < wantedSets(block, move, session, setting)
          )
            week.addSet(session, move, room);
      });
  };
  const addBlocks = (upTo: number) => {
    for (const session of week.sessions)
      if (session.blocks.length < upTo) session.spare.some((block) => week.addBlock(session, block, room));
  };
  const compound = (_: Block, move: Move) => isBigLift(move.exercise);

  raise(3, (block, move, position) => position < 2 && move === block.a);
  raise(3, (block, move, position) => position < 2 && compound(block, move));
  if (setting.profile.goal === "strength") raise(4, (_, __, position) => position < 2);
  addBlocks(4);
  raise(3, compound);
  raise(4, compound);
  addBlocks(MOST_BLOCKS);
  raise(3, () => true);
  // A press that was held back for balance may have room by now.
  raise(4, compound);
}

/** A long slot that is barely used would feel like a mistake. */
function fillShortSession(week: Workload, session: Session, least: number, room: Room) {
  for (const block of session.spare) if (week.seconds(session) < least) week.addBlock(session, block, room);
  for (const upTo of [3, 4])
    for (const move of movesOf(session))
      if (move.sets < upTo && week.seconds(session) < least) week.addSet(session, move, room);
}

/** Decides how many of each day's blocks are trained, and with how many sets. The `staying` ids come first. */
export function sizeWeek(days: readonly Day[], setting: Setting, staying: ReadonlySet<string>): Day[] {
  const { profile } = setting;
  const seconds = profile.sessionMinutes * 60;
  const enough = ENOUGH_SETS[profile.experience];
  const promised = { seconds: seconds * LENGTH.most, sets: Infinity };
  const wanted = {
    seconds: seconds * LENGTH.wanted,
    sets: Math.min(enough.session, enough.week / profile.daysPerWeek),
  };
  const week = new Workload(days, setting);

  keepStaying(week, staying, promised);
  if (isAmpleWeek(profile)) reachSmallMuscles(week, promised);
  reachFloors(week, setting, promised);
  growAsWanted(week, setting, wanted);
  if (profile.experience !== "beginner") {
    const least = seconds * LENGTH.least + cardioGrowthSeconds(profile);
    for (const session of week.sessions) fillShortSession(week, session, least, promised);
  }
  for (const session of week.sessions)
    for (const block of session.blocks)
      if (isBigLift(block.a.exercise)) week.restFully(session, block, wanted);
  return week.sessions.map(({ kind, blocks }) => ({ kind, blocks }));
}

/** Sessions are sized for week 3, and week 1 is this much shorter. */
function cardioGrowthSeconds(profile: Profile): number {
  const [first, third] = [intervalsFor(profile, 1), intervalsFor(profile, 3)];
  return first && third ? cardioSeconds(third) - cardioSeconds(first) : 0;
}
