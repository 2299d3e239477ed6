export { readHistory, type Answers } from "./read/history";
export { openExport, type ExportFile } from "./read/open";
export { LARGEST_EXPORT_BYTES, TOO_LARGE } from "./read/table";
export * from "./types";
export * from "./leftOut";
export { exportCsv } from "./export";
export { otherReadingOf, readingQuestions, type OtherReading, type ReadingQuestion } from "./readings";
export * from "./toLog";
export { mainLiftsOf } from "./mainLifts";
