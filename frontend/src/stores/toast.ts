import { create } from "zustand";

const SHORTEST_MS = 3500;
const READING_MS_PER_CHARACTER = 70;

export const useToast = create<{ message: string | null }>(() => ({ message: null }));

let hiding: ReturnType<typeof setTimeout> | undefined;

/** Shows a message over every screen for as long as it takes to read. */
export function showToast(message: string): void {
  clearTimeout(hiding);
  useToast.setState({ message });
  hiding = setTimeout(
    () => useToast.setState({ message: null }),
    Math.max(SHORTEST_MS, message.length * READING_MS_PER_CHARACTER),
  );
}
