import { at, dumbbellAt } from "../kit";

/** A dumbbell clamped between the feet, along the shins, with one head bearing on the laces or on the soles. */
export const dumbbellBetweenFeet = (bearing: "laces" | "soles") =>
  dumbbellAt(
    at(at("foot", { local: [0, bearing === "laces" ? 0.01 : 0.065, bearing === "laces" ? 0.045 : 0] }), {
      spin: [0, 0, 90],
    }),
  );
