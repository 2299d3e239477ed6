export * from "./chain";
export * from "./exercises";
export type { Exercise } from "./schema";
export * from "./joints";
export * from "./traits";
export * from "./vocabulary";
export { searchExercises } from "./search";
export { folded, wordsNear, wordsOf } from "./spelling";
