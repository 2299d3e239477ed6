import type { Film } from "../motion/types";
import { gripOf } from "../stage/grip";
import type { Miss } from "./findings";

/** Characters that can be read while each is on show. */
const LONGEST = { grip: 60, angle: 80 };

/** The grip has a caption exactly when it is shown, and neither caption outlasts its scene. */
export function checkCaptions(film: Film): Miss[] {
  if (!film.captions) return [{ check: "captions", detail: "it has none" }];
  const { captions } = film;
  const details = (["grip", "angle"] as const)
    .filter((scene) => (captions[scene]?.length ?? 0) > LONGEST[scene])
    .map((scene) => `"${scene}" is longer than ${LONGEST[scene]} characters`);
  if (gripOf(film) && !captions.grip) details.push('the grip is shown, so it needs a "grip"');
  if (!gripOf(film) && captions.grip) details.push('the grip is not shown, so leave "grip" out');
  return details.map((detail) => ({ check: "captions", detail }));
}
