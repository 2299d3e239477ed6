import OTHER_NAMES from "./otherNames.json";
import STRONG_NAMES from "./strongNames.json";

const TABLES: Partial<Record<string, string>>[] = [STRONG_NAMES, OTHER_NAMES];

/** What other apps and their users call an exercise, where that is not plain from its own name. Strong's come first. */
export const otherNamesOf = (id: string): string[] => TABLES.flatMap((names) => names[id]?.split("|") ?? []);

export const strongNameOf = (id: string): string | undefined => TABLES[0]![id]?.split("|")[0];
