import type { Exercise } from "@workout/engine/catalog";
import type { Unit } from "./reckoning";

/** A row of Today. */
export interface Item {
  exercise: Exercise;
  sets: number;
  /** "8–12 reps". */
  range: string;
  /** "60 kg", or null with nothing to suggest. */
  load: string | null;
  isFocus: boolean;
}

export interface Session {
  blocks: Item[][];
  /** Rounds, seconds of work and seconds of rest. */
  intervals: number[] | null;
}

export interface Summary {
  volume: string;
  sets: number;
  minutes: number;
  /** "Pull-Up, Most reps: 12 reps", with a line for each further record. */
  records: string[];
  /** The load for next time, by the exercise's name. */
  nextTime: Record<string, string>;
  /** The exercises whose harder step was earned. */
  earned: Exercise[];
}

/** Progress over all time. */
export interface Progress {
  unit: Unit;
  workouts: number;
  weeks: number;
  hours: number;
  thisWeek: { monday: string; volume: string; workouts: number };
  /** Each workout's estimated 1RM, for the exercises that have one. */
  lifts: { exercise: Exercise; maxes: { day: string; value: number }[] }[];
}

/** What a trainee does with the app and sees in it: in a browser, or straight in the stores. */
export interface Phone {
  /** Moves the clock to a morning, with the app running. */
  wakeOn(day: string): Promise<void>;
  now(): Promise<number>;
  wait(ms: number): Promise<void>;
  expectNextSession(day: string, inDays: number): Promise<void>;
  /** The session that is due, which must be in this phase and week. */
  readToday(phase: string, weekNo: number): Promise<Session>;
  start(): Promise<void>;
  expectTurn(exercise: Exercise, done: number, total: number): Promise<void>;
  expectWeightOffered(weight: number | null): Promise<void>;
  /** Without a weight, logs the one that is offered. */
  logSet(reps: number, weight?: number): Promise<void>;
  expectSetsLogged(count: number): Promise<void>;
  runIntervals(): Promise<void>;
  /** Reads Summary and returns to Today, which must then be done. */
  finish(): Promise<Summary>;
  expectProgress(progress: Progress): Promise<void>;
}
