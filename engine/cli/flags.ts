import { parseArgs } from "node:util";
import * as v from "valibot";
import { UNITS } from "../src/profile";
import { parseWeight, shownValue } from "../src/weights";

export const USAGE = `Usage: npm run -s coach -- <command> [flags]

catalog  --search "dumbell curl"
import   FILE  --unit kg  --dates dmy   (each only where the file does not say)
plan     --goal build_muscle  --experience intermediate  --days 3  --minutes 60
         --equipment full_gym  --focus glutes,arms  --cardio none  --gender other
         --start 2027-01-04  --cycles 1  --regenerate 0
         --gear dumbbell,pull_up_bar,band   (in place of --equipment; "bodyweight" for none)
         --spare knees,lower_back   --familiar sumo-deadlift,dip
advise   --exercise barbell-bench-press  --reps 8-12  --unit kg  --date 2027-01-08
         --session "2027-01-04 60x12 60x12 60x11"   (once for each session, oldest first)
         A bodyweight set is its reps alone. On a timed move, a rep is 5 seconds.

With --json, plan and advise read one JSON request a line and write one answer a line,
catalog writes one array, and import one object.`;

/** A mistake in the command line. */
export class UsageError extends Error {}

const text = { type: "string" } as const;

const PLAN_FLAGS = {
  goal: text,
  experience: text,
  days: text,
  minutes: text,
  equipment: text,
  gear: text,
  spare: text,
  familiar: text,
  focus: text,
  cardio: text,
  gender: text,
  unit: text,
  start: text,
  cycles: text,
  regenerate: text,
};

const ADVISE_FLAGS = {
  exercise: text,
  reps: text,
  unit: text,
  date: text,
  session: { type: "string", multiple: true },
} as const;

const CATALOG_FLAGS = { search: text };
const IMPORT_FLAGS = { unit: text, dates: text };

const OPTIONS = {
  json: { type: "boolean" },
  help: { type: "boolean", short: "h" },
  ...PLAN_FLAGS,
  ...ADVISE_FLAGS,
  ...CATALOG_FLAGS,
  ...IMPORT_FLAGS,
} as const;

const FLAGS_OF = { catalog: CATALOG_FLAGS, import: IMPORT_FLAGS, plan: PLAN_FLAGS, advise: ADVISE_FLAGS };

export function readArguments(args: string[]) {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new UsageError(error instanceof Error ? error.message : String(error));
  }
}

export type Flags = ReturnType<typeof readArguments>["values"];

/** Another command's flag would do nothing, and the answer would seem to have heeded it. */
export function refuseStrayFlags(command: keyof typeof FLAGS_OF, flags: Flags) {
  const stray = Object.keys(flags).find((flag) => flag !== "json" && !(flag in FLAGS_OF[command]));
  if (stray) throw new UsageError(`--${stray} is not a flag of ${command}.`);
}

/** "Build muscle" and "build-muscle" both give build_muscle. */
const word = (typed: string, joiner = "_") =>
  typed
    .trim()
    .toLowerCase()
    .replace(/[\s_-]+/g, joiner);

/** A list parted by commas. */
const words = (typed: string | undefined, joiner?: string) =>
  typed
    ?.split(",")
    .map((entry) => word(entry, joiner))
    .filter(Boolean);

export const planRequestOf = (flags: Flags, today: string): unknown => ({
  profile: {
    gender: word(flags.gender ?? "other"),
    goal: word(flags.goal ?? "build_muscle"),
    experience: word(flags.experience ?? "intermediate"),
    daysPerWeek: Number(flags.days ?? 3),
    sessionMinutes: Number(flags.minutes ?? 60),
    equipment: word(flags.equipment ?? "full_gym"),
    gear: words(flags.gear),
    spare: words(flags.spare),
    focusAreas:
      flags.focus
        ?.split(/[\s,]+/)
        .filter(Boolean)
        .map((area) => word(area)) ?? [],
    cardioType: word(flags.cardio ?? "none"),
    unit: word(flags.unit ?? "kg"),
  },
  familiar: words(flags.familiar, "-"),
  startDate: flags.start?.trim() ?? today,
  cycles: Number(flags.cycles ?? 1),
  regenerate: Number(flags.regenerate ?? 0),
});

export function unitOf(typed: string) {
  const unit = word(typed).replace(/s$/, "");
  if (!v.is(v.picklist(UNITS), unit)) throw new UsageError("--unit must be kg or lb.");
  return unit;
}

function setOf(typed: string, unit: (typeof UNITS)[number]) {
  const [, load, reps] = /^(?:(.+)x)?(\d+)$/.exec(typed) ?? [];
  if (reps === undefined) throw new UsageError(`--session: write a set as 60x12, not "${typed}".`);
  if (load === undefined) return { reps: Number(reps) };
  const weight = parseWeight(load, unit);
  if (!weight.ok) throw new UsageError(`--session: ${weight.error}`);
  return { reps: Number(reps), weight: shownValue(weight.value, unit) };
}

export function adviseRequestOf(flags: Flags, today: string): unknown {
  if (flags.exercise === undefined) throw new UsageError("--exercise is missing.");
  const unit = unitOf(flags.unit ?? "kg");
  const [, low, high = low] = /^(\d+)(?:\s*[-–]\s*(\d+))?$/.exec(flags.reps?.trim() ?? "8-12") ?? [];
  if (low === undefined) throw new UsageError("--reps must be a range like 8-12.");
  const [repLow, repHigh] = [Number(low), Number(high)];
  const history = (flags.session ?? []).map((typed) => {
    const [date, ...sets] = typed
      .trim()
      .toLowerCase()
      .replace(/\s*(kgs?|lbs?)?\s*[x×]\s*/g, "$1x")
      // A comma with a space after it parts two sets; one between digits is a decimal comma.
      .split(/[,:;]?\s+/);
    return { date, repLow, repHigh, plannedSets: sets.length, sets: sets.map((set) => setOf(set, unit)) };
  });
  const date = flags.date?.trim() ?? today;
  return { exerciseId: word(flags.exercise, "-"), unit, date, repLow, repHigh, history };
}
