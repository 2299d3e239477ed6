import * as v from "valibot";
import { definePreference } from "./preferences";

/** The main lifts of the imported workouts, which the generator prefers. Worked out anew at each import and undo. */
export const familiarLifts = definePreference("familiarLifts", v.array(v.string()), []);
