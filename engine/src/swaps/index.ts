export * from "./alternatives";
export * from "./obstacles";
export { swapExercise, withStandIn, type Swap } from "./swap";
