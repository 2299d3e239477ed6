import { exerciseById } from "@workout/engine/catalog";
import { isDeloadWeek, isFocusItem, todayView } from "@workout/engine/plan";
import { formatLoad, formatRange, nextSet } from "@workout/engine/progression";
import { describeRecord } from "@workout/engine/stats";
import { formatVolume, shownValue, weightOf } from "@workout/engine/weights";
import { createElement } from "react";
import { act, create } from "react-test-renderer";
import { expect, vi } from "vitest";
import { PHASE_LABELS } from "@/constants/labels";
import { useAdvice, useNextAdvice } from "@/hooks/useAdvice";
import { finishWorkout } from "@/stores/finishWorkout";
import { currentProgramme, refreshPlan } from "@/stores/plan";
import { currentProfile } from "@/stores/profile";
import { loadCharts } from "@/stores/progress";
import { refreshToday, useToday } from "@/stores/today";
import { startWorkout } from "@/stores/workout";
import { wholeMinutes } from "@/utils/timeLabels";
import type { Phone } from "../../../e2e/support/trainee/phone";
import { nearestHalf, sum } from "../../../e2e/support/trainee/reckoning";
import { itemInHand, lastSummary, loggedSetCount, logSetInHand, startIntervals } from "./training";

const KG_PER_UNIT = { kg: 1, lb: 0.45359237 };

// The second keeps the renderer from warning that it is meant for React Native only.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: true, IS_REACT_NATIVE_TEST_ENVIRONMENT: true });

/** What a screen would get from a hook just now. */
function resultOf(useHook) {
  let result, screen;
  act(() => void (screen = create(createElement(() => void (result = useHook())))));
  act(() => screen.unmount());
  return result;
}

const today = () => useToday.getState().today;
const unit = () => currentProfile().unit;
const wait = async (ms) => void vi.setSystemTime(Date.now() + ms);

export const viewOfToday = () => todayView(currentProgramme(), today());

const advised = (item) => resultOf(useAdvice.bind(null, item, isDeloadWeek(viewOfToday().session.weekNo)));

function weightInField() {
  const { item, logged } = itemInHand();
  const { request, advice } = advised(item);
  return nextSet(request, advice, logged, item.sets).weight;
}

const wordsFor = (number, { advice, request }) =>
  advice[number] && formatLoad(request.exercise, advice[number], unit());

/** The app without its screens. */
export const storePhone: Phone = {
  async wakeOn(day) {
    vi.setSystemTime(`${day}T09:00:00`);
    refreshToday();
    await refreshPlan();
  },
  now: async () => Date.now(),
  wait,
  async expectNextSession(date) {
    expect(viewOfToday()).toMatchObject({ state: expect.stringMatching(/done|rest/), session: { date } });
  },
  async readToday(phase, weekNo) {
    const programme = currentProgramme();
    const { session } = viewOfToday();
    const { cardio } = session;
    expect([PHASE_LABELS[programme.cycle.phase], session.weekNo]).toEqual([phase, weekNo]);
    const rowOf = (item) => ({
      exercise: exerciseById(item.exerciseId),
      sets: item.sets,
      range: formatRange(exerciseById(item.exerciseId), item),
      load: wordsFor("load", advised(item)),
      isFocus: isFocusItem(item, session, programme),
    });
    return {
      blocks: session.blocks.map(({ items }) => items.map(rowOf)),
      intervals: cardio && [cardio.rounds, cardio.workSec, cardio.restSec],
    };
  },
  start: startWorkout,
  async expectTurn({ id }, done, total) {
    const { item, logged } = itemInHand();
    expect([item.exerciseId, logged.length, item.sets]).toEqual([id, done, total]);
  },
  async expectWeightOffered(expected) {
    const weight = weightInField();
    expect(weight && shownValue(weight, unit())).toBe(expected);
  },
  logSet(reps, typed) {
    const offered = weightInField();
    return logSetInHand(reps, typed === undefined && offered ? offered : weightOf(typed ?? 0, unit()));
  },
  expectSetsLogged: async (count) => expect(loggedSetCount()).toBe(count),
  runIntervals: () => startIntervals().then(() => wait(20 * 60_000)),
  async finish() {
    await finishWorkout();
    expect(viewOfToday().state).toBe("done");
    const { volumeKg, activeSec, sets, results, outgrown } = lastSummary();
    return {
      volume: formatVolume(volumeKg, unit()),
      sets: sets.length,
      minutes: wholeMinutes(activeSec),
      records: results.flatMap(({ exerciseId, records }) => {
        const exercise = exerciseById(exerciseId);
        const lines = records.map((record) => describeRecord(exercise, record, unit()));
        const text = lines.map(({ title, value }) => `${title}: ${value}`).join("\n");
        return text ? [`${exercise.name}, ${text}`] : [];
      }),
      nextTime: Object.fromEntries(
        results.map(({ exerciseId }) => [
          exerciseById(exerciseId).name,
          wordsFor("weight", resultOf(useNextAdvice.bind(null, exerciseId))),
        ]),
      ),
      earned: outgrown.map(exerciseById),
    };
  },
  async expectProgress({ workouts, weeks, hours, thisWeek, lifts }) {
    const shown = (kg) => nearestHalf(kg / KG_PER_UNIT[unit()]);
    const charts = await loadCharts("all", today(), null);
    const trained = charts.weeks.filter((week) => week.workouts > 0);
    expect([sum(trained.map((week) => week.workouts)), trained.length]).toEqual([workouts, weeks]);
    expect(sum(trained.map(({ activeSec }) => activeSec)) / 3600).toBeCloseTo(hours, 1);
    const last = charts.weeks.at(-1);
    expect({ ...last, volume: formatVolume(last.volumeKg, unit()) }).toMatchObject(thisWeek);

    expect(new Map(charts.lifts.map(({ exerciseId, bestKg }) => [exerciseId, shown(bestKg)]))).toEqual(
      new Map(
        lifts.map(({ exercise, maxes }) => [exercise.id, Math.max(...maxes.map(({ value }) => value))]),
      ),
    );
    for (const { exercise, maxes } of lifts) {
      const charted = (await loadCharts("all", today(), exercise.id)).maxes;
      expect(
        charted.map(({ date, kg }) => ({ day: date, value: shown(kg) })),
        exercise.name,
      ).toEqual(maxes);
    }
  },
};
