/** Keeps a line from breaking between a number and its unit. */
export const withUnitsAttached = (text: string): string => text.replace(/(\d) (kg|lb|s)\b/g, "$1\u00a0$2");
