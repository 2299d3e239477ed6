// The rules that cannot be met, and why. The audit prints each one that it runs into, and fails on any other
// violation. A violation with a gap is listed only when the plan's own explanation names that gap.
import type { GapTopic } from "../plan";
import type { Profile } from "../profile";
import type { Violation } from "./rules";

interface Limit {
  /** Matches the name of the gym and its spared joint. */
  where: RegExp;
  gaps?: readonly GapTopic[];
  /** For violations that have no gap. */
  detail?: RegExp;
  when?: (profile: Profile, detail: string) => boolean;
  why: string;
}

const EVERYWHERE = /./;
const isEarning = (_: Profile, detail: string) => detail.startsWith("earning");
const MAJOR_PROMISES: GapTopic[] = [
  "chest",
  "back",
  "quads",
  "hamstrings",
  "glutes",
  "hinge",
  "vertical_pull",
  "core",
  "single_leg",
];

const TOO_FEW_FOR_FOCUS = "The gym has too few isolation moves for a focus area's move to change every week.";

const LIMITS: readonly Limit[] = [
  {
    where: /^(nothing|bands|a kettlebell)$/,
    gaps: ["heavy_lifts"],
    why: "Nothing there can be loaded for 4–6 reps.",
  },
  {
    where: /^(barbell and bench|dumbbells)/,
    gaps: ["heavy_lifts"],
    why: "The gym's few heavy lifts cannot lead every block.",
  },
  {
    where: /^nothing$/,
    gaps: ["side_delts"],
    why: "Lateral raises need dumbbells, a band or a cable.",
  },
  {
    where: /^(a kettlebell|barbell and bench)$/,
    gaps: ["side_delts"],
    why: "Lateral raises need dumbbells, a band or a cable.",
  },
  {
    where: /^bands$/,
    gaps: ["side_delts"],
    when: ({ focusAreas }) => focusAreas.includes("shoulders"),
    why: "The one lateral raise takes turns in the focus block.",
  },
  {
    where: /^(nothing|bands|a kettlebell|barbell and bench|dumbbells)$/,
    gaps: [
      "chest_focus",
      "back_focus",
      "shoulders_focus",
      "arms_focus",
      "quads_focus",
      "hamstrings_focus",
      "calves_focus",
    ],
    why: TOO_FEW_FOR_FOCUS,
  },
  {
    where: /^(machines and cables|dumbbells, a bar and bands)$/,
    gaps: ["quads_focus"],
    why: TOO_FEW_FOR_FOCUS,
  },
  {
    where: /^free weights, sparing (knees|shoulders)$/,
    gaps: ["quads_focus", "chest_focus"],
    why: "Most free-weight isolation moves for the focus area load the spared joint.",
  },
  {
    where: /^(nothing|bands|a kettlebell|barbell and bench)$/,
    gaps: ["variety"],
    why: "The plan already uses most of the sound moves that the gym has.",
  },
  {
    where: /^(nothing|a kettlebell|barbell and bench|dumbbells)$/,
    gaps: ["length"],
    when: ({ daysPerWeek }) => daysPerWeek >= 5,
    why: "The gym's few moves bring their muscles to the weekly ceiling before a long session is filled.",
  },
  {
    where: /sparing shoulders/,
    gaps: ["heavy_lifts"],
    why: "The one overhead press left, on the landmine, is no lift for 4–6 reps.",
  },
  {
    where: /sparing knees/,
    gaps: ["single_leg"],
    why: "Sparing the knees leaves out lunges, and the single-leg moves that remain do not suit every phase.",
  },
  {
    where: /^(?!(full gym|free weights)$)/,
    detail: /near-twins/,
    why: "A muscle's sets need two exercises, and it has only one movement left.",
  },
  {
    where: EVERYWHERE,
    gaps: MAJOR_PROMISES,
    when: ({ focusAreas, sessionMinutes, cardioType }) =>
      focusAreas.length > 0 && sessionMinutes === 45 && cardioType !== "none",
    why: "With cardio, 45 minutes can be too few for both focus and every other promise. Focus and the time limit come first.",
  },
  {
    where: EVERYWHERE,
    gaps: MAJOR_PROMISES,
    detail: /of the chosen length|is dropped|has no place/,
    when: (profile, detail) =>
      isEarning(profile, detail) &&
      (profile.focusAreas.length > 0 || !detail.includes("has no place")) &&
      (profile.sessionMinutes <= 45 || profile.daysPerWeek === 2),
    why: "Earned steps come in whatever else must give, and several at once can crowd a short session or a two-day week.",
  },
  {
    where: /^(nothing|barbell and bench)$/,
    detail: /rare variant/,
    why: "A pair's second move has to be bodyweight, and there are few to choose from.",
  },
  {
    where: /^(nothing|bands|a kettlebell|barbell and bench)$/,
    detail: /takes 1[12]\d% of/,
    when: ({ focusAreas, sessionMinutes, cardioType }) =>
      focusAreas.length > 0 && sessionMinutes === 45 && cardioType !== "none",
    why: "Its leg moves go a side at a time, and with focus's sets and cardio they can pass 45 minutes by over a tenth.",
  },
  {
    where: EVERYWHERE,
    detail: /near-twins/,
    when: isEarning,
    why: "An earned step with a block of its own can need a third partner for one muscle.",
  },
];

/** Why the violation cannot be helped, if it cannot. */
export const limitFor = (place: string, profile: Profile, { gap, detail }: Violation): string | undefined =>
  LIMITS.find(
    (limit) =>
      limit.where.test(place) &&
      (gap ? limit.gaps?.includes(gap) : limit.detail?.test(detail)) &&
      (limit.when?.(profile, detail) ?? true),
  )?.why;
