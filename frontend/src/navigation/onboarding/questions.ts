import { JOINTS } from "@workout/engine/catalog";
import { focusOverrunMinutes } from "@workout/engine/plan";
import {
  CARDIO_TYPES,
  DAYS_PER_WEEK,
  EXPERIENCES,
  FOCUS_AREAS,
  GENDERS,
  GOALS,
  GYMS,
  MOST_FOCUS_AREAS,
  profileSchema,
  SESSION_MINUTES,
  UNITS,
  type Profile,
} from "@workout/engine/profile";
import * as v from "valibot";
import { equipmentLabel } from "@/components/gyms/wording";
import type { IconName } from "@/components/ui";
import {
  CARDIO_LABELS,
  counted,
  EXPERIENCE_LABELS,
  FOCUS_LABELS,
  GENDER_LABELS,
  GOAL_LABELS,
  GYM_LABELS,
  JOINT_LABELS,
  UNIT_LABELS,
} from "@/constants/labels";
import { PLATFORM } from "@/constants/platform";
import type { Answers } from "@/stores/onboarding";

export type Field = Exclude<keyof Answers, "gear">;
export type ProfileField = Field & keyof Profile;

export interface Choice<Value = string | number | boolean> {
  value: Value;
  title: string;
  hint?: string;
  icon?: IconName;
}

interface Question<Value> {
  /** Its row's title in Settings. */
  name: string;
  title: string;
  hint: string;
  /** Cards take one tap; the others are confirmed with a button. */
  control: "cards" | "wheel" | "chips";
  choices: Choice<Value>[];
  /** What the answers so far mean for this one. */
  note?: (answers: Partial<Answers>) => string | undefined;
}

type OneOf<Answer> = Answer extends (infer One)[] ? One : Answer;

const choicesOf = <Value extends string>(
  values: readonly Value[],
  titles: Record<Value, string>,
  hints?: Record<Value, string>,
  icons?: Record<Value, IconName>,
): Choice<Value>[] =>
  values.map((value) => ({ value, title: titles[value], hint: hints?.[value], icon: icons?.[value] }));

const SPLITS: Record<Profile["daysPerWeek"], string> = {
  2: "Two full-body sessions.",
  3: "Three full-body sessions.",
  4: "Two upper days, two lower.",
  5: "Push, pull and legs, then upper and lower.",
  6: "Push, pull and legs, twice each.",
};

function overrunNote(answers: Partial<Answers>): string | undefined {
  const profile = v.safeParse(profileSchema, { cardioType: "none", ...answers });
  if (!profile.success) return undefined;
  const minutes = focusOverrunMinutes(profile.output);
  if (minutes === 0) return undefined;
  return `With your focus areas, the longest session runs about ${counted(minutes, "minute")} over your ${answers.sessionMinutes}.`;
}

export const QUESTIONS: { [F in Field]: Question<OneOf<NonNullable<Answers[F]>>> } = {
  goal: {
    name: "Goal",
    title: "What are you training for?",
    hint: "It decides your exercises and where the sets go.",
    control: "cards",
    choices: choicesOf(
      GOALS,
      GOAL_LABELS,
      {
        build_muscle: "Big lifts, then isolation work",
        strength: "The barbell lifts come first",
        general_fitness: "Single-leg work, core and carries too",
        fat_loss: "Large movements, denser sessions",
      },
      { build_muscle: "layers", strength: "trending-up", general_fitness: "heart", fat_loss: "zap" },
    ),
  },
  experience: {
    name: "Experience",
    title: "How long have you been lifting?",
    hint: "It sets how hard the moves are, and how many sets you do.",
    control: "cards",
    choices: choicesOf(EXPERIENCES, EXPERIENCE_LABELS, {
      beginner: "New to it, or back after a long break",
      intermediate: "Six months or more of steady training",
      advanced: "Years of training, sure of the hard lifts",
    }),
  },
  gender: {
    name: "Gender",
    title: "What is your gender?",
    hint: "It picks who demonstrates the exercises. It never lowers your weights or sets.",
    control: "cards",
    choices: choicesOf(GENDERS, GENDER_LABELS),
  },
  daysPerWeek: {
    name: "Days a week",
    title: "How many days a week?",
    hint: "Choose what you can keep up in a busy week.",
    control: "wheel",
    choices: DAYS_PER_WEEK.map((value) => ({ value, title: counted(value, "day") })),
    note: ({ daysPerWeek }) => daysPerWeek && SPLITS[daysPerWeek],
  },
  sessionMinutes: {
    name: "Session length",
    title: "How long is a session?",
    hint: "Warm-up and rests included.",
    control: "wheel",
    choices: SESSION_MINUTES.map((value) => ({ value, title: counted(value, "minute") })),
    note: overrunNote,
  },
  equipment: {
    name: "Equipment",
    title: "What can you train with?",
    hint: "Your plan uses nothing else.",
    control: "cards",
    choices: choicesOf(
      GYMS,
      GYM_LABELS,
      {
        full_gym: "Machines, cables, bars and free weights",
        free_weights: "Dumbbells, kettlebells, a bench and a barbell. A barbell comes with its rack.",
      },
      { full_gym: "grid", free_weights: "home" },
    ),
  },
  focusAreas: {
    name: "Focus areas",
    title: "Anything to focus on?",
    hint: `Up to ${MOST_FOCUS_AREAS} areas get extra sets and a new isolation move each week, with Premium.`,
    control: "chips",
    choices: choicesOf(FOCUS_AREAS, FOCUS_LABELS),
    note: overrunNote,
  },
  spare: {
    name: "Go easy on",
    title: "Go easy on a joint?",
    hint: "Leaves out the moves that load it most. It is a preference, not treatment: have any pain looked at.",
    control: "chips",
    choices: choicesOf(JOINTS, JOINT_LABELS),
  },
  cardioType: {
    name: "Cardio",
    title: "Finish with cardio?",
    hint: "Short intervals end each session and grow each week, with Premium.",
    control: "cards",
    choices: choicesOf(CARDIO_TYPES, CARDIO_LABELS),
    note: ({ goal, cardioType = "none" }) =>
      goal === "fat_loss" && cardioType === "none"
        ? "For fat loss we suggest cardio. The bike is the gentlest start."
        : undefined,
  },
  healthSync: {
    name: "Health sync",
    title: `Save workouts to ${PLATFORM.health}?`,
    hint: "Only each workout's times and estimated calories are written. Nothing is read.",
    control: "cards",
    choices: [
      { value: true, title: "Save my workouts" },
      { value: false, title: "Not now" },
    ],
  },
  unit: {
    name: "Units",
    title: "Kilograms or pounds?",
    hint: "It changes how weights are shown, never what you logged.",
    control: "cards",
    choices: choicesOf(UNITS, UNIT_LABELS),
  },
};

/** An answer in words: "3 days", "Glutes, Arms". */
export function answerLabel(field: Field, answers: Partial<Answers>): string {
  const { equipment, gear } = answers;
  if (field === "equipment" && equipment) return equipmentLabel({ equipment, gear });
  const choices: Choice[] = QUESTIONS[field].choices;
  const titles = [answers[field]]
    .flat()
    .map((answer) => choices.find(({ value }) => value === answer)?.title);
  return titles.join(", ") || "None";
}
