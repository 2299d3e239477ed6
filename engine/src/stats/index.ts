export * from "./measures";
export * from "./records";
