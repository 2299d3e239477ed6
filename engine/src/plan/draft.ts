import { catalog } from "../catalog";
import { DIFFICULTY_CAP, fitsEquipment } from "../profile";
import { intervalsFor } from "./cardio";
import { areAntagonists } from "./muscles";
import { phaseOfCycle, REP_RANGES, setsInWeek } from "./phases";
import type { CardioBlock, Lineup, PlanItem, PlanMemory, PlanSession } from "./types";

/** A session before it has ids and a date. */
export interface SessionDraft extends Pick<PlanSession, "weekNo" | "dayNo" | "kind" | "focusWeekRefresh"> {
  items: Omit<PlanItem, "id">[];
  cardio: Omit<CardioBlock, "id"> | null;
}

export function draftCycle(index: number, memory: PlanMemory): { drafts: SessionDraft[]; lineup: Lineup } {
  const profile = memory.builtFor;
  const pool = catalog.filter(
    (e) =>
      e.tier === "staple" &&
      fitsEquipment(e, profile.equipment) &&
      e.difficulty <= DIFFICULTY_CAP[profile.experience] &&
      !memory.excluded.includes(e.id),
  );
  const pairs = (["chest", "quads", "biceps"] as const).flatMap((lead) => {
    const options = pool.filter((e) => e.muscles[0] === lead);
    const a = options[memory.variant % options.length];
    const b = a && pool.find((e) => areAntagonists(a, e));
    return a && b ? [a, b] : [];
  });
  const drafts = [1, 2, 3, 4].flatMap((weekNo) =>
    Array.from({ length: profile.daysPerWeek }, (_, day): SessionDraft => {
      const intervals = intervalsFor(profile, weekNo);
      return {
        weekNo,
        dayNo: day + 1,
        kind: "full_body",
        focusWeekRefresh: weekNo,
        items: pairs.map((e, at) => ({
          blockNo: Math.floor(at / 2) + 1,
          slot: at % 2 ? "B" : "A",
          exerciseId: e.id,
          sets: setsInWeek(3, weekNo),
          ...REP_RANGES[phaseOfCycle(index)],
          restSec: at % 2 ? 90 : 30,
          suggestedWeight: null,
          swappedFrom: null,
          swapScope: null,
        })),
        cardio:
          intervals && profile.cardioType !== "none"
            ? { type: profile.cardioType, ...intervals, completed: false }
            : null,
      };
    }),
  );
  return { drafts, lineup: {} };
}
