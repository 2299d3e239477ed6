export * from "./gym";
export * from "./visit";
