import Storage from "expo-sqlite/kv-store";
import { create } from "zustand";

const KEY = "local-mode";

interface Switches {
  daysAhead: number;
}

/** Local mode's world outside the app. It has a database of its own, so Delete all data leaves it alone. */
export const useSwitches = create<Switches>(() => ({ daysAhead: 0 }));

export async function loadSwitches(): Promise<void> {
  useSwitches.setState(JSON.parse((await Storage.getItemAsync(KEY)) ?? "{}") as Partial<Switches>);
}

export async function setSwitches(change: Partial<Switches>): Promise<void> {
  await Storage.setItemAsync(KEY, JSON.stringify({ ...useSwitches.getState(), ...change }));
  useSwitches.setState(change);
}
