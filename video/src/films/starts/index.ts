/** The kinds of start. */
export { adjusting } from "./adjusting";
export { downToFloor, inPlace, stepIn, upToBar } from "./bodyweight";
export { fromPulley } from "./cables";
export { barOverHips, offAStand, offTheFloor } from "./freeWeights";
export { benchFromRack, benchInSmith, offSmithHooks, outOfRack } from "./racks";
export { intoLegPress, sitDown, sitWithBar } from "./seats";
export { like, standing } from "./stances";
export type { Kind, Start } from "./start";
