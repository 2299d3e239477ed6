import { forecast, regenerate, startProgramme, type Cycle, type PlanContext } from "../plan";
import {
  CARDIO_TYPES,
  DAYS_PER_WEEK,
  EXPERIENCES,
  FOCUS_AREAS,
  GOALS,
  GYMS,
  SESSION_MINUTES,
  type FocusArea,
  type Profile,
} from "../profile";
import { auditCycle, type Violation } from "./rules";
import { auditGoals, auditRegeneration, auditRepeat } from "./variety";

const CYCLES = 3;
const REGENERATIONS = 3;
const SAMPLED_PAIRS = 3;

export interface Finding extends Violation {
  profile: Profile;
}

/** Every goal, experience, week, length and gym, without focus or cardio. */
export const BASE_PROFILES: readonly Profile[] = GOALS.flatMap((goal) =>
  EXPERIENCES.flatMap((experience) =>
    DAYS_PER_WEEK.flatMap((daysPerWeek) =>
      SESSION_MINUTES.flatMap((sessionMinutes) =>
        GYMS.map((equipment): Profile => {
          const plain = { gender: "other", cardioType: "none", unit: "kg" } as const;
          return { goal, experience, daysPerWeek, sessionMinutes, equipment, focusAreas: [], ...plain };
        }),
      ),
    ),
  ),
);

const FOCUS_PAIRS = FOCUS_AREAS.flatMap((first) =>
  FOCUS_AREAS.filter((second) => second !== first).map((second) => [first, second]),
);

/** Strides through the pairs by a prime, so that successive seeds reach every one. */
const focusChoices = (seed: number): FocusArea[][] => [
  ...FOCUS_AREAS.map((area) => [area]),
  ...Array.from(
    { length: SAMPLED_PAIRS },
    (_, at) => FOCUS_PAIRS[((seed * SAMPLED_PAIRS + at) * 31) % FOCUS_PAIRS.length] ?? [],
  ),
];

const contextFor = (profile: Profile): PlanContext => ({ profile, today: "2027-01-04", newId: () => "" });

const programmesFor = (profile: Profile) =>
  forecast(startProgramme(contextFor(profile)), CYCLES, contextFor(profile));

const cyclesFor = (profile: Profile): Cycle[] => programmesFor(profile).map(({ cycle }) => cycle);

function auditRun(profile: Profile, cycles: Cycle[], unfocused: Cycle[]): Violation[] {
  const pairs = cycles.map((cycle, at) => ({ cycle, unfocused: unfocused[at] ?? cycle }));
  return pairs.flatMap((pair, at) => auditCycle({ profile, ...pair, previous: pairs[at - 1] ?? null }));
}

/** Regenerates each cycle several times over, and audits each result against the cycle before. */
function auditRegenerations(profile: Profile): Violation[] {
  const programmes = programmesFor(profile);
  return programmes.flatMap((original, at) => {
    const earlier = programmes[at - 1]?.cycle;
    const previous = earlier ? { cycle: earlier, unfocused: earlier } : null;
    let programme = original;
    return Array.from({ length: REGENERATIONS }, (_, count) => {
      const before = programme.cycle;
      programme = regenerate(programme, contextFor(profile));
      const { cycle } = programme;
      return [
        ...auditRegeneration(before, cycle),
        ...auditCycle({ profile, cycle, unfocused: cycle, previous }),
      ].map((found) => ({ ...found, detail: `regeneration ${count + 1}, ${found.detail}` }));
    }).flat();
  });
}

/** Audits one base profile with and without cardio, with each focus area and a seeded few pairs. */
export function sweepProfile(base: Profile, seed: number): { cycles: number; findings: Finding[] } {
  const findings: Finding[] = [];
  const report = (profile: Profile, violations: Violation[]) =>
    findings.push(...violations.map((violation) => ({ ...violation, profile })));
  const first = (profile: Profile) => startProgramme(contextFor(profile)).cycle;
  const cardioType = CARDIO_TYPES[1 + (seed % (CARDIO_TYPES.length - 1))] ?? "run";
  let cycles = 0;

  for (const profile of [base, { ...base, cardioType }]) {
    const unfocused = cyclesFor(profile);
    report(profile, auditRun(profile, unfocused, unfocused));
    report(profile, auditRepeat(first(profile), first(profile)));
    report(profile, auditRegenerations(profile));
    cycles += CYCLES * (1 + REGENERATIONS);
    for (const focusAreas of focusChoices(seed)) {
      const focused = { ...profile, focusAreas };
      report(focused, auditRun(focused, cyclesFor(focused), unfocused));
      cycles += CYCLES;
    }
  }
  if (base.sessionMinutes >= 45) report(base, auditGoals(GOALS.map((goal) => first({ ...base, goal }))));
  return { cycles, findings };
}
