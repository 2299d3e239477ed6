/** The kinds of start. */
export { adjusting } from "./adjusting";
export { downToFloor, stepIn, upToBar } from "./bodyweight";
export { fromPulley } from "./cables";
export { barOverHips, offAStand, offTheFloor } from "./freeWeights";
export { benchFromRack, offSmithHooks, outOfRack } from "./racks";
export { intoLegPress, sitDown, sitWithBar } from "./seats";
