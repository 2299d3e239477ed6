export * from "./credentials";
export * from "./entitlement";
export * from "./errors";
