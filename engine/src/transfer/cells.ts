/** A spreadsheet runs a cell that starts so as a formula, unless an apostrophe comes first. */
export const FORMULA = /^'*[=+\-@\t\r]/;

/** A cell's text, without the apostrophe that kept it from being a formula. */
export function fromCell(cell: string): string {
  const text = cell.trim();
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}

export const LONGEST_NOTE = 2000;

/** Strong and Hevy write a line break as \n. */
export const noteOf = (cell = ""): string =>
  cell && fromCell(cell).replace(/\\n/g, "\n").trim().slice(0, LONGEST_NOTE);
