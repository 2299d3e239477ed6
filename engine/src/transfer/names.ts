import { wordsOf } from "../catalog";

/** Our export adds it to a custom exercise whose name would otherwise be read as a catalog one. */
export const CUSTOM_MARK = " [custom]";

/** The same for spellings that differ in case, spacing or punctuation. */
export const keyOfName = (name: string): string =>
  wordsOf(name.replace(/\+/g, " plus ").replace(CUSTOM_MARK, " own custom")).join(" ") || name;
