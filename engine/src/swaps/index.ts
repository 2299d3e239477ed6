export * from "./alternatives";
export { swapExercise, type Swap } from "./swap";
