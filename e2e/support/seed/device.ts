// What the stores get in place of a phone while they make a seed: its clock, its network and its key-value store.

let time = 0;

const now = () => time;
export { now as "Date.now" };

/** Takes the place of "vitest". */
export const vi = { setSystemTime: (to: string | number | Date) => void (time = new Date(to).getTime()) };

export const keyValues = new Map<string, string>();

/** Takes the place of both NetInfo and "expo-sqlite/kv-store". */
export default {
  fetch: async () => ({ isConnected: true }),
  getItemAsync: async (key: string) => keyValues.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void keyValues.set(key, value),
};
