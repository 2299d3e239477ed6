export * from "./ownEquipment";
export * from "./parse";
export { barbellFor, describePlates, usesBar } from "./plates";
export * from "./rack";
export * from "./rackFor";
export * from "./weight";
