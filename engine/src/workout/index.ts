export * from "./entry";
export * from "./finish";
export * from "./intervals";
export * from "./order";
export * from "./warmUp";
export * from "./upcoming";
