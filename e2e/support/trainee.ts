import type { Page } from "@playwright/test";
import type { Exercise } from "@workout/engine/catalog";
import { daysAfter, daysBetween, longDay, wakeOn, weekdayOf } from "./calendar";
import { exerciseNamed } from "./catalog";
import { tapButton } from "./onboarding";
import { nameIn, rowsShown } from "./plan";
import { checkProgress, type Notebook } from "./progress";
import { expectMetric, labelsOf, metric, shown, volumeWords } from "./reading";
import * as reckon from "./reckoning";
import { expect } from "./test";
import {
  expectSetsLogged,
  finishWorkout,
  logButton,
  nextTime,
  repsField,
  startWorkout,
  weightField,
} from "./workout";

const SET_MINUTES = 2;

interface Habits {
  unit: reckon.Unit;
  /** From 0 for Monday. */
  weekdays: number[];
  /** The first weight on a compound lift with a barbell or a machine. Other moves start at a share of it. */
  strength: number;
  /** How many blocks get logged, by the session's place in its cycle. All of them, unless given. */
  blocks?: (weekNo: number, dayNo: number) => number;
}

interface Item {
  exercise: Exercise;
  sets: number;
  row: string;
}

const setsIn = (items: Item[]) => reckon.sum(items.map(({ sets }) => sets));

type Form = "top" | "inside" | "short";

/** How each exercise goes, outing by outing. It passes through up, hold, one miss and two. */
const FORMS: Form[] = ["top", "top", "inside", "short", "short", "top", "inside"];

/** Someone who trains through the interface, keeps a notebook, and checks each screen against it. */
export class Trainee {
  today = "2027-01-04";
  /** Every harder step that a Summary announced, by the name of the exercise that earned it. */
  readonly earned = new Set<string>();
  /** What Today listed for each session trained. */
  readonly seen: { rows: string[]; intervals: string | undefined }[] = [];
  /** The app remembers the choice for each exercise. */
  private readonly easesBackIn = new Set<Exercise>();
  private sessionsBehind = 0;
  private readonly history: Notebook["history"] = new Map();
  private readonly workouts: Notebook["workouts"] = [];
  /** This cycle's sessions as last seen before the deload, by day number. */
  private lineup: Item[][] = [];

  constructor(
    private readonly page: Page,
    private readonly habits: Habits,
  ) {}

  private get place() {
    const days = this.habits.weekdays.length;
    const weeks = Math.floor(this.sessionsBehind / days);
    const cycle = Math.floor(weeks / 4);
    const [phase, nextPhase] = [reckon.PHASES[cycle % 3], reckon.PHASES[(cycle + 1) % 3]];
    return { phase, nextPhase, weekNo: (weeks % 4) + 1, dayNo: (this.sessionsBehind % days) + 1 };
  }

  private outingsOf = (exercise: Exercise) => this.history.get(exercise) ?? [];

  private suggestionFor(exercise: Exercise, phase = this.place.phase) {
    const { unit } = this.habits;
    const outings = this.outingsOf(exercise);
    const weight = reckon.suggestion(exercise, outings, phase, unit);
    if (weight === null || !this.easesBackIn.has(exercise)) return weight;
    const last = outings.at(-1)!;
    return reckon.eased(exercise, weight, last.weight, daysBetween(last.day, this.today), unit);
  }

  async wakeOn(day: string) {
    this.today = day;
    await wakeOn(this.page, day);
  }

  /** For a session that the test skipped itself. */
  noteSkipped() {
    this.sessionsBehind += 1;
  }

  /** Trains on each of the next training days, which Today must have announced. */
  async keepTraining(sessions: number) {
    for (let done = 0; done < sessions; done++) {
      let wait = 1;
      while (!this.habits.weekdays.includes(weekdayOf(daysAfter(this.today, wait)))) wait += 1;
      const day = daysAfter(this.today, wait);
      const when = wait === 1 ? "tomorrow" : `in ${wait} days`;
      await expect(this.page.getByText(`Next session ${when}, ${longDay(day)}.`)).toBeVisible();
      await this.wakeOn(day);
      await this.train();
    }
  }

  /** From Today, through the player and Summary, back to Today. After a break, the first lift can be eased. */
  async train({ easeBackIn = false } = {}) {
    const { page, habits } = this;
    const { weekNo, dayNo } = this.place;
    const items = await this.readToday();
    const lifted = items.slice(0, 2 * (habits.blocks?.(weekNo, dayNo) ?? 5));
    await startWorkout(page);
    const start = await page.evaluate(() => Date.now());
    if (easeBackIn) {
      this.easesBackIn.add(items[0].exercise);
      const name = `Ease back in: ${this.suggestionFor(items[0].exercise)} ${habits.unit}`;
      await page.getByRole("checkbox", { name }).click();
    }
    for (let at = 0; at < lifted.length; at += 2) await this.liftBlock(lifted.slice(at, at + 2));
    await expectSetsLogged(page, setsIn(lifted));
    if (lifted.length === items.length && (await page.getByText("Start intervals").isVisible())) {
      await tapButton(page, "Start intervals");
      await expect(page.getByRole("button", { name: "Pause" })).toBeVisible();
      await page.clock.fastForward("20:00");
      await expect(page.getByText("Intervals done")).toBeVisible();
    }
    await finishWorkout(page);
    await this.checkSummary(lifted, ((await page.evaluate(() => Date.now())) - start) / 60_000);
    this.sessionsBehind += 1;
    await tapButton(page, "Done");
    await expect(page.getByText("Done for today.")).toBeVisible();
  }

  private async readToday(): Promise<Item[]> {
    const { page } = this;
    const { phase, weekNo, dayNo } = this.place;
    await expect(shown(page, `${phase.name} · Week ${weekNo} of 4`)).toBeVisible();
    const items = (await rowsShown(page)).map((row) => ({
      exercise: exerciseNamed(nameIn(row)),
      sets: Number(row.match(/, (\d+) × /)![1]),
      row,
    }));
    for (const { exercise, sets, row } of items) {
      const [low, high] = [phase.low, phase.high].map((reps) => reps * reckon.countPerRep(exercise));
      const target = `${sets} × ${low}–${high} ${exercise.timed ? "s" : "reps"}${exercise.unilateral ? " a side" : ""}`;
      const weight = this.suggestionFor(exercise);
      const perHand = exercise.perHand && weight ? " per hand" : "";
      const load = weight === null ? [] : [reckon.loadWords(exercise, weight, this.habits.unit) + perHand];
      const facts = row.replace(/, a step \w+|, This week’s focus/g, "");
      expect(facts, this.today).toBe([exercise.name, target, ...load].join(", "));
    }
    const [intervals] = await labelsOf(page.getByRole("group", { name: / intervals, / }));
    this.seen.push({ rows: items.map(({ row }) => row), intervals });
    await expectMetric(page, "Sets", setsIn(items));
    await expect(shown(page, "Deload week")).toHaveCount(weekNo === 4 ? 1 : 0);

    if (weekNo === 1 && dayNo === 1) this.lineup = [];
    if (weekNo < 4) this.lineup[dayNo] = items;
    // Later blocks may hold the week's focus move.
    else
      expect(items.slice(0, 4).map(({ exercise, sets }) => [exercise.name, sets])).toEqual(
        this.lineup[dayNo]
          .slice(0, 4)
          .map(({ exercise, sets }) => [exercise.name, Math.max(1, Math.round(sets * 0.6))]),
      );
    return items;
  }

  private firstWeight(exercise: Exercise): number {
    if (exercise.loadType === "bodyweight") return 0;
    const isHandHeld = ["dumbbell", "kettlebell"].includes(exercise.equipment[0]);
    const share = (isHandHeld ? 0.3 : 1) * (exercise.pattern === "isolation" ? 0.3 : 1);
    return reckon.roundedDown(exercise, this.habits.strength * share, this.habits.unit);
  }

  private countsFor({ exercise, sets }: Item): number[] {
    const { low, high } = this.place.phase;
    const form = FORMS[(this.outingsOf(exercise).length + 2 * (exercise.name.length % 3)) % FORMS.length];
    const top = exercise.loadType === "bodyweight" ? high + 6 : high;
    const [reps, lastSet] = { top: [top, high], inside: [high - 1, low], short: [low, low - 1] }[form];
    return Array.from({ length: sets }, (_, at) => (at === sets - 1 ? lastSet : reps)).map(
      (count) => count * reckon.countPerRep(exercise),
    );
  }

  private async liftBlock(pair: Item[]) {
    const { page } = this;
    const { phase, weekNo } = this.place;
    const plans = pair.map((item) => {
      const suggested = this.suggestionFor(item.exercise);
      const weight = suggested ?? this.firstWeight(item.exercise);
      return { ...item, suggested, weight, counts: this.countsFor(item) };
    });
    for (let set = 0; plans.some(({ sets }) => set < sets); set++) {
      for (const { exercise, suggested, weight, counts } of plans.filter(({ sets }) => set < sets)) {
        const turn = `${exercise.name}, ${set} of ${counts.length} set`;
        await expect(page.getByRole("tab", { selected: true, name: turn })).toBeVisible();
        await page.clock.fastForward(SET_MINUTES * 60_000);
        if (set === 0 && exercise.loadType !== "bodyweight") {
          await expect(weightField(page)).toHaveValue(String(suggested ?? ""));
          if (suggested === null) await weightField(page).fill(String(weight));
        }
        await repsField(page).fill(String(counts[set]));
        await logButton(page).click();
      }
    }
    for (const { exercise, weight, counts } of plans) {
      const outing = { day: this.today, phase, isDeload: weekNo === 4, weight, counts };
      this.history.set(exercise, [...this.outingsOf(exercise), outing]);
    }
  }

  private async checkSummary(lifted: Item[], minutes: number) {
    const { page } = this;
    const { unit } = this.habits;
    const { phase, nextPhase, weekNo, dayNo } = this.place;
    const exercises = lifted.map(({ exercise }) => exercise);
    const volume = reckon.sum(exercises.map((one) => reckon.volume(one, this.outingsOf(one).at(-1)!)));
    this.workouts.push({ day: this.today, volume, minutes });
    await expectMetric(page, "Volume", volumeWords(volume, unit));
    await expectMetric(page, "Sets", setsIn(lifted));
    expect(Math.abs(Number(await metric(page, "Minutes").innerText()) - minutes)).toBeLessThan(1);

    const records = exercises.flatMap((exercise) => {
      const lines = reckon.records(exercise, this.outingsOf(exercise), unit);
      return lines.length > 0 ? [`${exercise.name}, ${lines.join("\n")}`] : [];
    });
    expect(
      await labelsOf(page.getByRole("group", { name: /, (Heaviest|Least|Most|Longest|Estimated)/ })),
      this.today,
    ).toEqual(records);

    const stillToCome = this.lineup.slice(dayNo + 1).flat();
    for (const exercise of exercises) {
      const isDoneWithPhase = weekNo === 4 && !stillToCome.some((item) => item.exercise === exercise);
      const weight = this.suggestionFor(exercise, isDoneWithPhase ? nextPhase : phase)!;
      const load = await nextTime(page, exercise.name)
        .getByText(/^(Bodyweight|\+?[\d.]+ (kg|lb)( per hand| of help)?)$/)
        .innerText();
      expect(load.replace(" per hand", "").toLowerCase(), `${exercise.name} after ${this.today}`).toBe(
        reckon.loadWords(exercise, weight, unit),
      );
    }

    for (const label of await labelsOf(page.getByRole("button", { name: /^Keep current, / }))) {
      const exercise = exerciseNamed(label.replace("Keep current, ", ""));
      expect(reckon.hasOutgrown(exercise, this.outingsOf(exercise)), label).toBe(true);
      this.earned.add(exercise.name);
    }
  }

  checkProgress = () =>
    checkProgress(this.page, {
      unit: this.habits.unit,
      today: this.today,
      history: this.history,
      workouts: this.workouts,
    });
}
