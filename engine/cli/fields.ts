import * as v from "valibot";

export function whole(field: string, least: number, most: number) {
  const message = `${field} must be a whole number from ${least} to ${most}.`;
  return v.pipe(v.number(message), v.integer(message), v.minValue(least, message), v.maxValue(most, message));
}

export const objectMessage = (name: string) => (issue: v.ObjectIssue) =>
  issue.path ? `${String(issue.path[0].key)} is missing.` : `${name} must be an object.`;
