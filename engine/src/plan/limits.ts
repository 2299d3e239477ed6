import * as v from "valibot";
import { exerciseById } from "../catalog";
import { itemsOf } from "./blocks";
import { isBigLift, isCompound } from "./muscles";
import { estimatedMinutes } from "./time";
import type { PlanBlock, PlanItem, PlanSession, Programme } from "./types";

/** What holds for one day. It changes how a session is trained, and never the plan. */
export const limitsSchema = v.object({
  minutes: v.nullable(v.number()),
  /** Straight sets, for a gym too busy to hold two stations. */
  oneAtATime: v.boolean(),
});
export type Limits = v.InferOutput<typeof limitsSchema>;

export const NO_LIMITS: Limits = { minutes: null, oneAtATime: false };

const FEWEST_SETS = 2;
/** A session this short gets the brief warm-up. */
const SHORT_MINUTES = 30;
const OFFERED_MINUTES = [15, 20, 25, 30, 40, 50, 60];

/** Each of the block's items, or those in `kept`, as a block of its own with the full rest after every set. */
export function straightSets<Item extends Pick<PlanItem, "restSec">>(
  { items }: PlanBlock<Item>,
  kept = items,
): PlanBlock<Item>[] {
  const restSec = Math.max(...items.map((item) => item.restSec));
  return kept.map((item) => ({ items: [{ ...item, restSec }] }));
}

/** How many sets each item keeps, by its id, and whether the cardio stays. */
interface Cut {
  sets: Record<string, number>;
  cardio: boolean;
}

function trainedAs(session: PlanSession, { sets, cardio }: Cut, oneAtATime: boolean): PlanSession {
  const blocks = session.blocks.flatMap((block) => {
    const items = block.items
      .map((item) => ({ ...item, sets: sets[item.id] ?? 0 }))
      .filter((item) => item.sets > 0);
    return items.length > 1 && !oneAtATime ? [{ items }] : straightSets(block, items);
  });
  return { ...session, blocks, cardio: cardio ? session.cardio : null };
}

type Addition = (cut: Cut) => Cut;

const upTo =
  (count: number) =>
  ({ id, sets }: PlanItem): Addition =>
  (cut) => ({ ...cut, sets: { ...cut.sets, [id]: Math.min(sets, count) } });

/** The third set of each, then the fourth, and so on. */
function laterSets(items: PlanItem[]): Addition[] {
  const additions: Addition[] = [];
  for (let count = FEWEST_SETS + 1; items.some(({ sets }) => sets >= count); count++)
    additions.push(...items.filter(({ sets }) => sets >= count).map(upTo(count)));
  return additions;
}

/** What a shortened session always has, and what it gets as time allows, most valuable first. */
function priorities(session: PlanSession, favoursCardio: boolean) {
  const led = session.blocks.filter(
    ({ items: [a] }, at) => at === 0 || (a && isCompound(exerciseById(a.exerciseId))),
  );
  const mains = led.flatMap(({ items }) => items.slice(0, 1));
  const partners = led.flatMap(({ items }) => items.slice(1));
  // The row beside a bench press keeps the day balanced, so it comes before a third set of anything.
  const bigPartners = partners.filter(({ exerciseId }) => isBigLift(exerciseById(exerciseId)));
  const lightPartners = partners.filter((item) => !bigPartners.includes(item));
  const accessories = itemsOf(session).filter((item) => !mains.includes(item) && !partners.includes(item));
  const cardio: Addition[] = [(cut) => ({ ...cut, cardio: true })];
  const accessoryWork = accessories.map(upTo(FEWEST_SETS));
  return {
    always: mains.map(upTo(FEWEST_SETS)),
    optional: [
      ...bigPartners.map(upTo(FEWEST_SETS)),
      ...laterSets(mains),
      ...lightPartners.map(upTo(FEWEST_SETS)),
      ...laterSets(bigPartners),
      ...(favoursCardio ? [...cardio, ...accessoryWork] : [...accessoryWork, ...cardio]),
      ...laterSets([...lightPartners, ...accessories]),
    ],
  };
}

export interface LimitedSession {
  session: PlanSession;
  /** The true estimate, which is over the limit when the main lifts alone are. */
  minutes: number;
}

/** A session's estimate on a day with these limits. */
export const minutesWithin = (
  session: PlanSession,
  { minutes }: Limits,
  { cycle, memory }: Programme,
): number =>
  estimatedMinutes(
    session,
    cycle.phase,
    minutes !== null && minutes <= SHORT_MINUTES ? { sessionMinutes: SHORT_MINUTES } : memory.builtFor,
  );

/** The session as it will be trained. Items keep their ids, and what they ask for is that day's prescription. */
export function withinLimits(session: PlanSession, limits: Limits, programme: Programme): LimitedSession {
  const { minutes: most, oneAtATime } = limits;
  const timed = (trained: PlanSession) => ({
    session: trained,
    minutes: minutesWithin(trained, limits, programme),
  });
  const whole = timed(
    oneAtATime ? { ...session, blocks: session.blocks.flatMap((block) => straightSets(block)) } : session,
  );
  if (most === null || whole.minutes <= most) return whole;

  const shortened = (cut: Cut) => timed(trainedAs(session, cut, oneAtATime));
  const { always, optional } = priorities(session, programme.memory.builtFor.goal === "fat_loss");
  let cut = always.reduce<Cut>((least, add) => add(least), { sets: {}, cardio: false });
  for (const add of optional) if (shortened(add(cut)).minutes <= most) cut = add(cut);
  return shortened(cut);
}

/** The lengths worth offering: shorter than the whole session, and no shorter than its main lifts. */
export function shorterLengths(session: PlanSession, oneAtATime: boolean, programme: Programme): number[] {
  const lengthFor = (minutes: number | null) =>
    withinLimits(session, { minutes, oneAtATime }, programme).minutes;
  const [least, whole] = [lengthFor(0), lengthFor(null)];
  const lengths = new Set(OFFERED_MINUTES.map((minutes) => Math.max(minutes, least)));
  return [...lengths].filter((minutes) => minutes < whole && lengthFor(minutes) <= minutes);
}
