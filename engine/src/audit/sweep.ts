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

type Memory = Programme["memory"];

/** Successive cycles. `change` alters what each remembers before the next is made. */
function successiveCycles(profile: Profile, change: (plan: Programme) => Partial<Memory>): Programme[] {
  const run = [firstPlanFor(profile)];
  for (let last = run[0]; last && run.length < CYCLES; last = run.at(-1))
    run.push(
      ...forecast({ ...last, memory: { ...last.memory, ...change(last) } }, 2, contextFor(profile)).slice(1),
    );
  return run;
}

/** The steps after earning one on every exercise of the plan, or on every second or third. */
const earningEvery = (stride: number, plan: Programme): Memory["progressions"] =>
  [...new Set(plan.memory.lineup.map(({ exerciseId }) => exerciseId))]
    .filter((_, at) => at % stride === 0)
    .reduce(recordEarnedProgression, plan).memory.progressions;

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
  // Some runs jump to the longest cardio, which would otherwise take more than three cycles.
  const jump = seed % 7 < 3 ? LONGEST_CARDIO_LADDER : 0;
  const runFor = (profile: Profile, steps?: (plan: Programme) => Memory["progressions"] | undefined) =>
    successiveCycles(profile, (plan) => ({
      cardioCycles: plan.memory.cardioCycles + jump,
      progressions: steps?.(plan) ?? [],
    }));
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
      const earning = runFor(profile, (plan) => earningEvery(1 + (seed % 3), plan));
      const sameSteps = ({ cycle }: Programme) => earning[cycle.index]?.memory.progressions;
      auditRun(earning, earning, "earning, ");
      auditRun(
        runFor({ ...profile, focusAreas: focusChoices.at(-1) ?? [] }, sameSteps),
        earning,
        "earning, ",
      );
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
