export * from "./fit";
export * from "./profile";
