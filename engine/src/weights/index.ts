export * from "./ownEquipment";
export * from "./parse";
export { barbellFor, emptyBar, platesPerSide, type Barbell } from "./plates";
export * from "./rack";
export * from "./weight";
