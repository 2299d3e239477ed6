import { create } from "zustand";

const SHORTEST_MS = 3500;
const READING_MS_PER_CHARACTER = 70;
const TIME_TO_ACT_MS = 4000;

interface ToastAction {
  title: string;
  onPress: () => unknown;
}

export const useToast = create<{ message: string | null; action?: ToastAction }>(() => ({ message: null }));

let hiding: ReturnType<typeof setTimeout> | undefined;

export const hideToast = (): void => useToast.setState({ message: null }, true);

/** Shows a message over every screen for as long as it takes to read. */
export function showToast(message: string, action?: ToastAction): void {
  clearTimeout(hiding);
  useToast.setState({ message, action });
  const readingMs = Math.max(SHORTEST_MS, message.length * READING_MS_PER_CHARACTER);
  hiding = setTimeout(hideToast, readingMs + (action ? TIME_TO_ACT_MS : 0));
}
