import type { Exercise } from "../../catalog";
import { dayKindsFor, isCompound } from "../muscles";
import { canJoinSession, hasTwin, isTooSlow } from "./clashes";
import type { Criteria } from "./choice";
import { isThemed } from "./model";
import { roleLike, roleOpposite } from "./roles";
import { otherSeat, seatsOf, type DaySeats, type Seat, type Seating } from "./seating";

/** A harder step that comes in with this cycle, and the seats of the move that earned it. */
export interface Arrival {
  step: Exercise;
  own: Seat[];
}

const suitsRole = ({ role }: Seat, { muscles, movement }: Exercise) =>
  role.leads.includes(muscles[0]) && role.movements.includes(movement);

/**
 * Gives every earned step a place, within the pairing and spine rules: that of the move that earned it, or else a
 * like seat, or else a block of its own. Only when no day has room do other exercises make way.
 */
export function seatArrivals(
  arrivals: readonly Arrival[],
  seating: Seating,
  { profile, pool }: Criteria,
): void {
  const blendsIn = (step: Exercise, { session }: DaySeats) =>
    !hasTwin(step, session) && !isTooSlow(step, session, profile);
  const likeSeats = (step: Exercise) =>
    seating.days
      .flatMap(seatsOf)
      .filter((seat) => suitsRole(seat, step))
      .sort((a, b) => a.pair.blockNo - b.pair.blockNo);
  const inNewBlock = (step: Exercise, days: DaySeats[]) => {
    const day = days.find(
      ({ kind, session }) => dayKindsFor(step.muscles[0]).includes(kind) && canJoinSession(step, session),
    );
    return day && seating.offer(seating.addPair(day, roleLike(step), roleOpposite(step)).A, step);
  };
  const byForce = (step: Exercise, seat: Seat) => {
    const rivals = seatsOf(seat.day).filter(
      ({ exercise }) => exercise?.loadsSpine || exercise?.movement === step.movement,
    );
    const movable = [seat, otherSeat(seat), ...rivals.reverse()].filter(
      ({ exercise }) => !exercise || !pool.isArriving(exercise),
    );
    return movable.some((other) => {
      seating.vacate(other);
      return seating.offer(seat, step);
    });
  };

  // Another phase may have another kind of block in that place.
  const steps = arrivals.map(({ step, own }) => ({
    step,
    own: own.filter(
      ({ role, slot }) => (slot === "A" && isCompound(step)) || role.leads.includes(step.muscles[0]),
    ),
  }));
  // Main lifts first, so that no accessory's step takes a place that they need.
  for (const slot of ["A", "B"])
    for (const { step, own } of steps)
      for (const seat of own) if (seat.slot === slot && blendsIn(step, seat.day)) seating.offer(seat, step);

  for (const { step, own } of steps) {
    // A heavy lift is no light antagonist.
    const seats = [...own, ...likeSeats(step)].filter(
      (seat) => own.includes(seat) || seat.slot === "A" || !isCompound(step) || !isThemed(seat.day.kind),
    );
    const attempts = [
      () => seating.has(step),
      () => seats.some((seat) => blendsIn(step, seat.day) && seating.offer(seat, step)),
      () =>
        inNewBlock(
          step,
          seating.days.filter((day) => blendsIn(step, day)),
        ),
      () => seats.some((seat) => seating.offer(seat, step)),
      () => inNewBlock(step, seating.days),
      () => seats.some((seat) => byForce(step, seat)),
    ];
    attempts.some((attempt) => attempt());
    // A seat that the step left for another in the same session gets light work, so that the session grows no harder.
    for (const seat of own) {
      const partner = otherSeat(seat).exercise;
      if (!seat.exercise && seat.slot === "B" && partner && seat.day.session.includes(step))
        seat.role = { ...roleOpposite(partner), isMinor: true };
    }
  }
}
