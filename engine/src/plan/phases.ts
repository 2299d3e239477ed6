import { PHASES, type Phase } from "./types";

export const WEEKS_PER_CYCLE = 4;
const DELOAD_SHARE = 0.6;

export const REP_RANGES: Record<Phase, { repLow: number; repHigh: number }> = {
  hypertrophy: { repLow: 8, repHigh: 12 },
  strength: { repLow: 4, repHigh: 6 },
  endurance: { repLow: 12, repHigh: 20 },
};

export const phaseAfter = (phase: Phase): Phase =>
  PHASES[(PHASES.indexOf(phase) + 1) % PHASES.length] as Phase;

export const isDeloadWeek = (weekNo: number): boolean => weekNo === WEEKS_PER_CYCLE;

export const setsInWeek = (sets: number, weekNo: number): number =>
  isDeloadWeek(weekNo) ? Math.max(1, Math.round(sets * DELOAD_SHARE)) : sets;
