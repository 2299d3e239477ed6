/** What catches a Smith bar or a sled. */
import type { Prop } from "../types";
import { at, block, group, named, pair, skin, STEEL, tube } from "./pieces";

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

/** Beside a `sled`'s rails: catches that swing in under it, and stops lower down. Each is so far below its start. */
export const sledStops = (slope: number, [catches = 0, stops = 0]: readonly number[]): Prop =>
  group(
    { at: at(skin(["toe", "foot"], -slope), { when: 0, x: 0 }), ...CATCH },
    pair(
      named("stops", block([0.415, catches + 0.035, -0.42], [0.13, 0.05, 0.08])),
      named("safeties", block([0.33, stops + 0.035, -0.42], [0.09, 0.05, 0.09])),
    ),
  );
