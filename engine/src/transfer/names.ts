import { catalog, isCustomId, matchName, strongNameOf, wordsOf, type Exercise } from "../catalog";

/** Our export adds it to a custom exercise whose name would otherwise be read as a catalog one. */
export const CUSTOM_MARK = " [custom]";

/** The same for spellings that differ in case, spacing or punctuation. */
export const keyOfName = (name: string): string =>
  wordsOf(name.replace(/\+/g, " plus ").replace(CUSTOM_MARK, " own custom")).join(" ") || name;

/** The name that it gets as a custom exercise, which no catalog exercise may share. */
export const customNameOf = (name: string): string =>
  catalog.some((exercise) => exercise.name.toLowerCase() === name.toLowerCase()) ? `${name} (own)` : name;

let idsByName: Map<string, string> | undefined;

export function idOfExportName(name: string): string | undefined {
  idsByName ??= new Map(catalog.map((exercise) => [exportNameOf(exercise), exercise.id]));
  return idsByName.get(name);
}

/** Strong's name where it has one, since that is what other apps know. */
export function exportNameOf({ id, name }: Exercise): string {
  if (!isCustomId(id)) return strongNameOf(id) ?? name;
  const isTaken = idOfExportName(name) ?? matchName(name, true) ?? matchName(name, false);
  return isTaken ? name + CUSTOM_MARK : name;
}
