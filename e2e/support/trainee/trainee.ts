import assert from "node:assert/strict";
import type { Exercise } from "@workout/engine/catalog";
import { daysAfter, daysBetween, weekdayOf } from "./days";
import type { Item, Phone, Session, Summary } from "./phone";
import * as reckon from "./reckoning";

const SET_MINUTES = 2;

interface Habits {
  unit: reckon.Unit;
  /** What the app takes it to be, by gender. */
  bodyMassKg: number;
  /** From 0 for Monday. */
  weekdays: number[];
  /** The first weight on a compound lift with a barbell or a machine. Other moves start at a share of it. */
  strength: number;
  /** How many blocks get logged, by the session's place in its cycle. All of them, unless given. */
  blocks?: (weekNo: number, dayNo: number) => number;
}

const setsIn = (items: Item[]) => reckon.sum(items.map(({ sets }) => sets));

type Form = "top" | "inside" | "short";

/** How each exercise goes, outing by outing. It passes through up, hold, one miss and two. */
const FORMS: Form[] = ["top", "top", "inside", "short", "short", "top", "inside"];

/** Someone who trains, keeps a notebook, and checks against it every number that the app shows. */
export class Trainee {
  today = "2027-01-04";
  /** Every harder step that a Summary announced, by the name of the exercise that earned it. */
  readonly earned = new Set<string>();
  /** What Today listed for each session trained. */
  readonly seen: Session[] = [];
  private sessionsBehind = 0;
  private readonly history = new Map<Exercise, (reckon.Outing & { day: string })[]>();
  private readonly workouts: { day: string; volume: number; minutes: number }[] = [];
  /** This cycle's sessions as last seen before the deload, by day number. */
  private lineup: Item[][] = [];

  constructor(
    private readonly phone: Phone,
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

  /** The longest gap between workouts since a day, of those that ended in the last three weeks. */
  private daysOffSince(lastDone: string): number {
    const days = [...this.workouts.map(({ day }) => day).filter((day) => day >= lastDone), this.today];
    const gaps = days
      .slice(1)
      .map((day, at) => (daysBetween(day, this.today) < 21 ? daysBetween(days[at], day) : 0));
    return Math.max(0, ...gaps);
  }

  private adviceFor(exercise: Exercise, phase = this.place.phase) {
    const { unit, bodyMassKg } = this.habits;
    const outings = this.outingsOf(exercise);
    const [carrier] = exercise.equipment;
    const sharedWeights = [...this.history]
      .filter(([other]) => ["dumbbell", "kettlebell"].includes(carrier) && other.equipment[0] === carrier)
      .flatMap(([, lifted]) => lifted.map(({ weight }) => weight));
    return reckon.advice({
      exercise,
      outings,
      sharedWeights,
      unit,
      bodyMass: unit === "kg" ? bodyMassKg : bodyMassKg / 0.45359237,
      phase,
      isDeload: this.place.weekNo === 4,
      daysOff: this.daysOffSince(outings.at(-1)?.day ?? this.today),
    });
  }

  private loadFor = (exercise: Exercise) => this.adviceFor(exercise)?.load ?? null;

  async wakeOn(day: string) {
    this.today = day;
    await this.phone.wakeOn(day);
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
      await this.phone.expectNextSession(day, wait);
      await this.wakeOn(day);
      await this.train();
    }
  }

  /** From Today, through the player and Summary, back to Today. */
  async train() {
    const { phone, habits } = this;
    const { weekNo, dayNo } = this.place;
    const { blocks, intervals } = await this.readToday();
    const liftedBlocks = blocks.slice(0, habits.blocks?.(weekNo, dayNo));
    const lifted = liftedBlocks.flat();
    await phone.start();
    const start = await phone.now();
    const outings = [];
    for (const block of liftedBlocks) outings.push(...(await this.liftBlock(block)));
    for (const { exercise, outing } of outings)
      this.history.set(exercise, [...this.outingsOf(exercise), outing]);
    await phone.expectSetsLogged(setsIn(lifted));
    if (intervals && liftedBlocks.length === blocks.length) await phone.runIntervals();
    const minutes = ((await phone.now()) - start) / 60_000;
    this.checkSummary(await phone.finish(), lifted, minutes);
    this.sessionsBehind += 1;
  }

  private async readToday(): Promise<Session> {
    const { phase, weekNo, dayNo } = this.place;
    const session = await this.phone.readToday(phase.name, weekNo);
    const items = session.blocks.flat();
    for (const { exercise, range, load } of items) {
      const [low, high] = [phase.low, phase.high].map((reps) => reps * reckon.countPerRep(exercise));
      const weight = this.loadFor(exercise);
      const [place, unit] = [`${exercise.name} on ${this.today}`, this.habits.unit];
      assert.deepEqual(
        [place, range, load],
        [
          place,
          exercise.timed && low < 30 ? "30 s" : `${low}–${high} ${exercise.timed ? "s" : "reps"}`,
          weight === null ? null : reckon.loadWords(exercise, weight, unit),
        ],
      );
    }
    this.seen.push(session);

    if (weekNo === 1 && dayNo === 1) this.lineup = [];
    if (weekNo < 4) this.lineup[dayNo] = items;
    // Later blocks may hold the week's focus move.
    else
      assert.deepEqual(
        items.slice(0, 4).map(({ exercise, sets }) => [exercise.name, sets]),
        this.lineup[dayNo]
          .slice(0, 4)
          .map(({ exercise, sets }) => [exercise.name, Math.max(1, Math.round(sets * 0.6))]),
      );
    return session;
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
    const { phone } = this;
    const { phase, weekNo } = this.place;
    const plans = pair.map((item) => {
      const suggested = this.loadFor(item.exercise);
      const weight = suggested ?? this.firstWeight(item.exercise);
      return { ...item, suggested, weight, counts: this.countsFor(item) };
    });
    for (let set = 0; plans.some(({ sets }) => set < sets); set++) {
      for (const { exercise, suggested, weight, counts } of plans.filter(({ sets }) => set < sets)) {
        await phone.expectTurn(exercise, set, counts.length);
        await phone.wait(SET_MINUTES * 60_000);
        const choosesWeight = set === 0 && exercise.loadType !== "bodyweight";
        if (choosesWeight) await phone.expectWeightOffered(suggested);
        await phone.logSet(counts[set], choosesWeight && suggested === null ? weight : undefined);
      }
    }
    return plans.map(({ exercise, weight, counts }) => ({
      exercise,
      outing: { day: this.today, phase, isDeload: weekNo === 4, weight, counts },
    }));
  }

  private checkSummary(summary: Summary, lifted: Item[], minutes: number) {
    const { unit } = this.habits;
    const { phase, nextPhase, weekNo, dayNo } = this.place;
    const exercises = lifted.map(({ exercise }) => exercise);
    const volume = reckon.sum(exercises.map((one) => reckon.volume(one, this.outingsOf(one).at(-1)!)));
    this.workouts.push({ day: this.today, volume, minutes });
    assert.deepEqual([summary.volume, summary.sets], [reckon.volumeWords(volume, unit), setsIn(lifted)]);
    assert.ok(Math.abs(summary.minutes - minutes) < 1, `${summary.minutes} minutes, not ${minutes}`);

    const records = exercises.flatMap((exercise) => {
      const lines = reckon.records(exercise, this.outingsOf(exercise), unit);
      return lines.length > 0 ? [`${exercise.name}, ${lines.join("\n")}`] : [];
    });
    assert.deepEqual([this.today, summary.records], [this.today, records]);

    const stillToCome = this.lineup.slice(dayNo + 1).flat();
    for (const exercise of exercises) {
      const isDoneWithPhase = weekNo === 4 && !stillToCome.some((item) => item.exercise === exercise);
      const weight = this.adviceFor(exercise, isDoneWithPhase ? nextPhase : phase)!.suggestion;
      const place = `${exercise.name} after ${this.today}`;
      assert.deepEqual(
        [place, summary.nextTime[exercise.name]],
        [place, reckon.loadWords(exercise, weight, unit)],
      );
    }

    for (const exercise of summary.earned) {
      assert.ok(reckon.hasOutgrown(exercise, this.outingsOf(exercise)), `${exercise.name} is not outgrown`);
      this.earned.add(exercise.name);
    }
  }

  checkProgress() {
    const { workouts } = this;
    const { unit } = this.habits;
    const mondayOf = (day: string) => daysAfter(day, -weekdayOf(day));
    const monday = mondayOf(this.today);
    const volumes = workouts.filter(({ day }) => day >= monday).map(({ volume }) => volume);
    const lifts = [...this.history].map(([exercise, outings]) => ({
      exercise,
      maxes: outings.map((outing) => ({
        day: outing.day,
        value: reckon.nearestHalf(reckon.estimatedMax(exercise, outing, unit)),
      })),
    }));
    return this.phone.expectProgress({
      unit,
      workouts: workouts.length,
      weeks: new Set(workouts.map(({ day }) => mondayOf(day))).size,
      hours: reckon.sum(workouts.map(({ minutes }) => minutes)) / 60,
      thisWeek: { monday, volume: reckon.volumeWords(reckon.sum(volumes), unit), workouts: volumes.length },
      lifts: lifts.filter(({ maxes }) => maxes[0].value > 0),
    });
  }
}
