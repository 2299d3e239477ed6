import { type Films } from "../kit";
import { BARBELL_SQUATS } from "./barbell";
import { BOX_SQUATS } from "./box";
import { HANDHELD_SQUATS } from "./handheld";
import { MACHINE_SQUATS } from "./machines";
import { LEVER_SQUATS } from "./levers";

export const SQUATS: Films = {
  ...HANDHELD_SQUATS,
  ...BARBELL_SQUATS,
  ...BOX_SQUATS,
  ...MACHINE_SQUATS,
  ...LEVER_SQUATS,
};
