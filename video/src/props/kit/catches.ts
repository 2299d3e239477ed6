/** What catches a Smith bar, a sled or a yoke. */
import type { Triple } from "../../rig/math";
import type { Prop } from "../types";
import { at, BACKDROP, block, group, named, pair, post, skin, STEEL, tube } from "./pieces";

const RAIL_X = 0.66;
const PEG_X = 0.58;
const CATCH = { finish: "band" } as const;

/** On the rails at `z`, with their middles at `height`. */
export const smithStops = (height: number, z: number): Prop =>
  named("stops", pair(block([RAIL_X, height, z], [0.09, 0.06, 0.12], CATCH)));

/** A hook at each end of the bar, and behind it a post with a peg for each of the bar's `heights`. */
export const smithHooks = (heights: readonly number[], z: number): Prop =>
  pair(
    group(
      { at: at("hand", { tilt: 0, x: PEG_X }) },
      named(
        "hooks",
        tube(
          [
            [0, -0.02, 0.02],
            [0, 0.1, 0.02],
            [0, 0.1, -0.06],
            [0, 0.06, -0.06],
          ],
          0.011,
          CATCH,
        ),
      ),
    ),
    tube(
      [
        [RAIL_X, 0.02, z - 0.085],
        [RAIL_X, 2.25, z - 0.085],
      ],
      0.012,
    ),
    ...heights.map((height) =>
      tube(
        [
          [RAIL_X, height + 0.08, z - 0.085],
          [PEG_X - 0.02, height + 0.08, z - 0.085],
        ],
        0.009,
        STEEL,
      ),
    ),
  );

/** Beside a `sled`'s rails: `catches` that swing in under it, and stops on which it `rests`. Each is so far below its start. */
export const sledStops = (
  slope: number,
  { catches, rests }: { catches?: number; rests: number },
  soles = skin(["toeL", "footL"], -slope),
): Prop =>
  group(
    { at: at(soles, { when: 0, x: 0 }), ...CATCH },
    pair(
      ...(catches ? [named("stops", block([0.415, catches + 0.035, -0.42], [0.13, 0.05, 0.08]))] : []),
      named("safeties", block([0.33, rests + 0.035, -0.42], [0.09, 0.05, 0.09])),
    ),
  );

/** A post at each end of a machine's loaded horn, whose left `tip` it carries: on a catch that swings in, or on a stop. */
export const hornRest = ([x, y, z]: Triple, swings: boolean): Prop =>
  pair(
    group(BACKDROP, post([x + 0.06, y - 0.03, z], [0.1, 0.16])),
    named(
      swings ? "stops" : "safeties",
      block([x + (swings ? 0.08 : 0.01), y - 0.044, z], [0.14, 0.04, 0.1], CATCH),
    ),
  );
