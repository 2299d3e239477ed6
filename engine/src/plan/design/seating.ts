import type { Exercise } from "../../catalog";
import { dayKindsFor, isBigLift, isCompound } from "../muscles";
import type { Position, SessionKind } from "../types";
import { fitsVacancy, type Vacancy } from "./choice";
import { FEWEST_BLOCKS, isThemed, MOST_BLOCKS, type Setting } from "./model";
import { ROLES, type Role } from "./roles";
import { templatesFor } from "./templates";

/** One slot of one block of the week, with its exercise once it has one. */
export interface Seat {
  day: DaySeats;
  pair: SeatPair;
  slot: Position["slot"];
  role: Role;
  exercise?: Exercise;
  /** See `LineupEntry`. */
  standsInFor?: string;
  /** Its exercise is an accessory that the week already had twice. */
  isRepeat?: boolean;
}

export class SeatPair {
  readonly A: Seat;
  readonly B: Seat;

  constructor(
    day: DaySeats,
    readonly blockNo: number,
    a: Role,
    b: Role,
  ) {
    this.A = { day, pair: this, slot: "A", role: a };
    this.B = { day, pair: this, slot: "B", role: b };
  }
}

export interface DaySeats {
  dayNo: number;
  kind: SessionKind;
  pairs: SeatPair[];
  session: Exercise[];
}

export const otherSeat = ({ pair, slot }: Seat): Seat => (slot === "A" ? pair.B : pair.A);

export const seatsOf = ({ pairs }: DaySeats): Seat[] => pairs.flatMap(({ A, B }) => [A, B]);

export const isLightSeat = ({ day, pair, slot }: Seat): boolean =>
  slot === "B" && isThemed(day.kind) && pair.blockNo <= FEWEST_BLOCKS;

/** The week's templates while exercises are being put into them. */
export class Seating {
  readonly days: DaySeats[];
  readonly uses = new Map<Exercise, number>();

  constructor(private readonly setting: Setting) {
    this.days = templatesFor(setting).map(({ kind, pairs }, at) => {
      const day: DaySeats = { dayNo: at + 1, kind, pairs: [], session: [] };
      pairs.forEach(
        (roles, blockAt) => roles && this.addPair(day, ROLES[roles[0]], ROLES[roles[1]], blockAt + 1),
      );
      return day;
    });
  }

  addPair(day: DaySeats, a: Role, b: Role, blockNo?: number): SeatPair {
    const pair = new SeatPair(
      day,
      blockNo ?? Math.max(MOST_BLOCKS, ...day.pairs.map((other) => other.blockNo)) + 1,
      a,
      b,
    );
    day.pairs.push(pair);
    return pair;
  }

  vacancyAt(seat: Seat): Vacancy {
    const { slot, role, day } = seat;
    const partner = otherSeat(seat).exercise;
    // A main lift on the wrong kind of day could follow another for the same muscle.
    const accepts = (exercise: Exercise) =>
      slot === "B" || !isCompound(exercise) || dayKindsFor(exercise.muscles[0]).includes(day.kind);
    return {
      slot,
      role,
      isLight: isLightSeat(seat),
      partner,
      session: day.session,
      uses: this.uses,
      accepts,
    };
  }

  has(exercise: Exercise): boolean {
    return (this.uses.get(exercise) ?? 0) > 0;
  }

  /** Seats the exercise if the seat is free and no rule forbids it. */
  offer(seat: Seat, exercise: Exercise | undefined): boolean {
    if (!exercise || seat.exercise || !fitsVacancy(exercise, this.vacancyAt(seat), this.setting))
      return false;
    this.place(seat, exercise);
    return true;
  }

  /** For an exercise that is known to fit the seat's vacancy. */
  place(seat: Seat, exercise: Exercise): void {
    const uses = this.uses.get(exercise) ?? 0;
    seat.exercise = exercise;
    seat.isRepeat = uses >= 2 && !isBigLift(exercise);
    seat.day.session.push(exercise);
    this.uses.set(exercise, uses + 1);
  }

  vacate(seat: Seat): void {
    const { exercise, day } = seat;
    if (!exercise) return;
    day.session.splice(day.session.indexOf(exercise), 1);
    this.uses.set(exercise, (this.uses.get(exercise) ?? 1) - 1);
    seat.exercise = undefined;
  }
}
