import * as v from "valibot";
import { exerciseById, isExerciseId } from "../src/catalog";
import { localDateSchema } from "../src/dates";
import {
  estimatedMinutes,
  explainPlan,
  forecast,
  placedItemsOf,
  regenerate,
  startProgramme,
} from "../src/plan";
import { profileSchema } from "../src/profile";
import { formatRange } from "../src/progression";
import { objectMessage, whole } from "./fields";
import { table } from "./table";

const MOST_CYCLES = 130;
const MOST_REGENERATIONS = 20;

export const planRequestSchema = v.object(
  {
    profile: profileSchema,
    familiar: v.optional(
      v.array(
        v.pipe(v.string(), v.check(isExerciseId, "familiar must hold ids from the catalog.")),
        "familiar must be a list.",
      ),
    ),
    startDate: v.pipe(
      localDateSchema("startDate"),
      v.check((date) => date >= "1900" && date < "3000", "startDate must be in the years 1900 to 2999."),
    ),
    cycles: v.optional(whole("cycles", 1, MOST_CYCLES), 1),
    /** How many times Regenerate is pressed in the first cycle. */
    regenerate: v.optional(whole("regenerate", 0, MOST_REGENERATIONS), 0),
  },
  objectMessage("The request"),
);

export function answerPlan(request: v.InferOutput<typeof planRequestSchema>) {
  const { profile, familiar } = request;
  // The answer shows no ids.
  const context = { profile, familiar, today: request.startDate, newId: () => "" };
  let first = startProgramme(context);
  for (let press = 0; press < request.regenerate; press++) first = regenerate(first, context);
  return {
    cycles: forecast(first, request.cycles, context).map((programme) => {
      const { index, phase, startDate, sessions } = programme.cycle;
      return {
        index,
        phase,
        startDate,
        why: explainPlan(programme),
        sessions: sessions.map(({ weekNo, dayNo, date, kind, cardio, blocks }) => ({
          weekNo,
          dayNo,
          date,
          kind,
          estimatedMinutes: estimatedMinutes({ blocks, cardio }, phase, profile),
          cardio: cardio && {
            type: cardio.type,
            rounds: cardio.rounds,
            workSec: cardio.workSec,
            restSec: cardio.restSec,
          },
          items: placedItemsOf({ blocks }).map(
            ({ id, suggestedWeight, swappedFrom, swapScope, ...item }) => item,
          ),
        })),
      };
    }),
  };
}

type Answer = ReturnType<typeof answerPlan>;
type Session = Answer["cycles"][number]["sessions"][number];

const spoken = (word: string) => word.replaceAll("_", " ");

function formatSession({ weekNo, dayNo, date, kind, estimatedMinutes, cardio, items }: Session): string {
  const rows = items.map((item) => {
    const exercise = exerciseById(item.exerciseId);
    const dose = `${item.sets} × ${formatRange(exercise, item)}`;
    return [
      item.blockNo + item.slot,
      exercise.name,
      spoken(exercise.muscles[0]),
      dose,
      `rest ${item.restSec} s`,
    ];
  });
  if (cardio)
    rows.push([
      "",
      `Intervals: ${spoken(cardio.type)}`,
      "",
      `${cardio.rounds} × ${cardio.workSec} s`,
      `rest ${cardio.restSec} s`,
    ]);
  return `Week ${weekNo}, day ${dayNo} · ${date} · ${spoken(kind)} · ${estimatedMinutes} min\n${table(rows, "  ")}`;
}

export function formatPlan({ cycles }: Answer): string {
  return cycles
    .flatMap(({ index, phase, why, sessions }) => [
      [
        `Cycle ${index}: ${phase}`,
        why.phase,
        why.split,
        why.pairings,
        why.goal,
        ...why.gaps.map(({ text }) => text),
      ].join("\n"),
      table([
        ["Muscle", "Weekly sets", "At least"],
        ...why.volume.map(({ group, sets, target }) => [spoken(group), sets, target || ""]),
      ]),
      ...sessions.map(formatSession),
    ])
    .join("\n\n");
}
