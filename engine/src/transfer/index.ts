export { readHistory, type Answers } from "./read/history";
export { openExport, type ExportFile } from "./read/open";
export { LARGEST_EXPORT_BYTES, TOO_LARGE } from "./read/table";
export * from "./types";
export * from "./leftOut";
