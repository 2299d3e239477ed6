import type { DateRange } from "@workout/engine/dates";
import type { OtherReading, SourceApp } from "@workout/engine/transfer";
import { fullDate } from "@/utils/dateLabels";

export const APP_NAMES: Record<SourceApp, string> = {
  strong: "Strong",
  hevy: "Hevy",
  fitnotes: "FitNotes",
  own: "this app",
};

export const READING_WORDS: Record<
  OtherReading,
  { question: string; plain: string; other: string; effect: string }
> = {
  both_hands: {
    question: "One dumbbell, or both?",
    plain: "One dumbbell",
    other: "Both added together",
    effect: "Weights are halved, since this app logs one dumbbell.",
  },
  with_body_mass: {
    question: "Added weight, or your body too?",
    plain: "Only the added weight",
    other: "My body mass is included",
    effect: "Your body mass is taken off, since this app logs only the added weight.",
  },
};

export const spanOf = ({ from, until }: DateRange): string =>
  from === until ? fullDate(from) : `${fullDate(from)} – ${fullDate(until)}`;
