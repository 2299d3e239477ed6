export * from "./ownEquipment";
export * from "./parse";
export { barbellFor, describePlates, emptyBar } from "./plates";
export * from "./rack";
export * from "./weight";
