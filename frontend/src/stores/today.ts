import { localDateOf, type LocalDate } from "@workout/engine/dates";
import { create } from "zustand";
import { now } from "@/services/clock";

/** The trainee's date, for screens. */
export const useToday = create<{ today: LocalDate }>(() => ({ today: localDateOf(now()) }));

export function refreshToday(): void {
  const today = localDateOf(now());
  if (today !== useToday.getState().today) useToday.setState({ today });
}
