import {
  forecast,
  gapTopicsIn,
  recordEarnedProgression,
  regenerate,
  startProgramme,
  type PlanContext,
  type Programme,
} from "../plan";
import { CARDIO_TYPES, FOCUS_AREAS, GOALS, type FocusArea, type Profile } from "../profile";
import type { Case } from "./cases";
import { limitFor } from "./limits";
import { movesOf, weekOf } from "./measures";
import { auditCycle, type Violation } from "./rules";
import { countSlots, type SlotCounts } from "./shares";
import { auditGoals, auditRegeneration, auditRepeat } from "./variety";

const CYCLES = 3;
const LONGEST_CARDIO_LADDER = 8;

/** How much of a case is audited. */
export interface Depth {
  regenerations: number;
  singleAreas: number;
  areaPairs: number;
  /** Otherwise the runs take turns at having cardio. */
  everyRunWithCardioToo: boolean;
}

export interface Finding extends Violation {
  place: string;
  profile: Profile;
  /** Why the gym cannot meet the rule. Set only when the plan's explanation owns up to it too. */
  limit?: string;
}

export interface SweepResult {
  cycles: number;
  findings: Finding[];
  slots: SlotCounts;
}

const FOCUS_PAIRS = FOCUS_AREAS.flatMap((first) =>
  FOCUS_AREAS.filter((second) => second !== first).map((second) => [first, second]),
);

/** Strides by a prime, so that successive seeds reach every entry. */
const sampleOf = <Entry>(entries: readonly Entry[], count: number, seed: number): Entry[] =>
  Array.from({ length: count }, (_, at) => entries[((seed * count + at) * 31) % entries.length] as Entry);

const contextFor = (profile: Profile): PlanContext => ({ profile, today: "2027-01-04", newId: () => "" });

const firstPlanFor = (profile: Profile) => startProgramme(contextFor(profile));

/**
 * Successive cycles. `earns` names the exercises whose harder step is earned in each. With `cardioCycles`, the second
 * cycle has the cardio of someone who has done that many more.
 */
function successiveCycles(
  profile: Profile,
  cardioCycles: number,
  earns: (plan: Programme) => string[] = () => [],
): Programme[] {
  const { cycle, memory } = firstPlanFor(profile);
  const run = [{ cycle, memory }];
  const ahead = (plan: Programme) =>
    plan.cycle === cycle ? { cycle, memory: { ...plan.memory, cardioCycles } } : plan;
  for (let last = run[0]; last && run.length < CYCLES; last = run.at(-1))
    run.push(
      ...forecast(ahead(earns(last).reduce(recordEarnedProgression, last)), 2, contextFor(profile)).slice(1),
    );
  return run;
}

/** Every exercise of the plan without focus, or every second or third one. */
const earningEvery = (stride: number) => (plan: Programme) =>
  [...new Set(plan.memory.lineup.map(({ exerciseId }) => exerciseId))].filter((_, at) => at % stride === 0);

/** Audits a case over three cycles: plain, regenerated, with earned steps and with focus, with and without cardio. */
export function sweepCase({ place, profile: base }: Case, seed: number, depth: Depth): SweepResult {
  const findings: Finding[] = [];
  let cycles = 0;
  const report = (plan: Programme, violations: Violation[], prefix = "") => {
    const profile = plan.memory.builtFor;
    const owned = violations.some(({ gap }) => gap) ? gapTopicsIn(plan) : [];
    for (const violation of violations) {
      const isOwned = !violation.gap || owned.includes(violation.gap);
      const limit = isOwned
        ? limitFor(place, profile, { ...violation, detail: prefix + violation.detail })
        : undefined;
      findings.push({
        ...violation,
        detail: prefix + violation.detail + (isOwned ? "" : " (unexplained)"),
        place,
        profile,
        limit,
      });
    }
  };
  const audit = (
    plan: Programme,
    unfocused: Programme,
    before?: Programme,
    unfocusedBefore = before,
    prefix = "",
  ) => {
    const { cycle, memory } = plan;
    const previous =
      before && unfocusedBefore ? { cycle: before.cycle, unfocused: unfocusedBefore.cycle } : null;
    const earned = memory.progressions.map(({ to }) => to);
    const subject = { profile: memory.builtFor, plan, cycle, unfocused: unfocused.cycle, previous, earned };
    cycles += 1;
    report(plan, auditCycle(subject), prefix);
  };
  const auditRun = (run: Programme[], unfocused = run, prefix = "") =>
    run.forEach((plan, at) => audit(plan, unfocused[at] ?? plan, run[at - 1], unfocused[at - 1], prefix));
  const auditRegenerations = (run: Programme[]) =>
    run.forEach((original, at) => {
      let plan = original;
      for (let count = 1; count <= depth.regenerations; count++) {
        const before = plan.cycle;
        plan = regenerate(plan, { ...contextFor(plan.memory.builtFor), today: before.startDate });
        report(plan, auditRegeneration(before, plan.cycle));
        audit(plan, plan, run[at - 1], run[at - 1], `regeneration ${count}, `);
      }
    });

  const cardioType = CARDIO_TYPES[1 + (seed % (CARDIO_TYPES.length - 1))] ?? "run";
  const focusChoices: FocusArea[][] = [
    ...sampleOf(FOCUS_AREAS, depth.singleAreas, seed).map((area) => [area]),
    ...sampleOf(FOCUS_PAIRS, depth.areaPairs, seed),
  ];
  const runFor = (profile: Profile, earns?: (plan: Programme) => string[]) =>
    successiveCycles(profile, seed % 7 < 3 ? LONGEST_CARDIO_LADDER : 0, earns);
  const plainRuns = [base, { ...base, cardioType }].map((profile, side) => {
    // Seeds run through the four session lengths fastest, so a turn lasts for more than four.
    const hasTurn = (turn: number) =>
      depth.everyRunWithCardioToo || (turn + Math.floor(seed / 5)) % 2 === side;
    const plain = runFor(profile);
    auditRun(plain);
    if (hasTurn(0)) auditRegenerations(plain);
    for (const [turn, focusAreas] of focusChoices.entries())
      if (hasTurn(turn)) auditRun(runFor({ ...profile, focusAreas }), plain);
    if (hasTurn(1)) {
      const earns = earningEvery(1 + (seed % 3));
      const earning = runFor(profile, earns);
      auditRun(earning, earning, "earning, ");
      auditRun(runFor({ ...profile, focusAreas: focusChoices.at(-1) ?? [] }, earns), earning, "earning, ");
    }
    return plain;
  });

  const [plain = []] = plainRuns;
  const [first] = plain;
  if (first) {
    report(first, auditRepeat(first.cycle, firstPlanFor(base).cycle));
    if (base.sessionMinutes >= 45 && base.goal === GOALS[0])
      report(first, auditGoals(GOALS.map((goal) => firstPlanFor({ ...base, goal }).cycle)));
  }
  const slots = countSlots(
    base,
    plain.map(({ cycle }) => ({ phase: cycle.phase, moves: weekOf(cycle, 1).flatMap(movesOf) })),
  );
  return { cycles, findings, slots };
}
