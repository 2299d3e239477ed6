import type { Prop } from "../types";
import { sleeves } from "./freeWeights";
import {
  at,
  BACKDROP,
  BAR_RADIUS,
  block,
  crossbar,
  fixed,
  GRIPPED,
  group,
  named,
  pair,
  post,
  STEEL,
  tagged,
  tube,
} from "./pieces";

export const UPRIGHT_X = 0.6;

interface RackOptions {
  z: number;
  /** The height of the hooks. */
  hooks: number;
  /** The height of the safety arms, which reach towards the origin. */
  safeties?: number;
  /** How long the safety arms are. */
  reach?: number;
}

export function rack({ z, hooks, safeties, reach = 0.75 }: RackOptions): Prop {
  const inwards = -Math.sign(z);
  const arm = (height: number, length: number) =>
    block([UPRIGHT_X, height - 0.035, z + (inwards * length) / 2], [0.045, 0.04, length]);
  return group(
    { ...BACKDROP, name: "rack" },
    pair(
      block([UPRIGHT_X, (hooks + 0.2) / 2, z], [0.06, hooks + 0.2, 0.06]),
      block([UPRIGHT_X, 0.02, z + inwards * 0.2], [0.07, 0.04, 0.8]),
      named("hooks", arm(hooks, 0.12)),
      ...(safeties ? [named("safeties", { ...arm(safeties, reach), finish: "band" })] : []),
    ),
  );
}

/** An empty barbell in a rack, through the hands of the first key. */
export const rackedBar = () =>
  group(
    { equipment: "barbell", at: fixed("hand") },
    crossbar([0, 0, 0], 0.7, BAR_RADIUS, GRIPPED),
    group(
      BACKDROP,
      pair(
        crossbar([0.86, 0, 0], 0.18, 0.025, STEEL),
        block([UPRIGHT_X, -0.03, -0.02], [0.045, 0.035, 0.12]),
        post([UPRIGHT_X, 0.5, -0.07], [0.08, 0.8]),
      ),
    ),
  );

/** Through the hands of the first key, on two uprights. With `rails`, it has handles from front to back. */
export function pullUpBar(grip: "bar" | "rails" = "bar"): Prop {
  const centre = fixed("hand", { offset: [0, 0, grip === "rails" ? 0.26 : 0] });
  const handles = pair(
    tube(
      [fixed("hand", { offset: [0, 0, -0.1] }), fixed("hand", { offset: [0, 0, 0.26] })],
      BAR_RADIUS,
      GRIPPED,
    ),
  );
  return tagged(
    "pull_up_bar",
    crossbar(centre, 0.72, BAR_RADIUS, GRIPPED),
    ...(grip === "rails" ? [handles] : []),
    group({ at: centre, ...BACKDROP }, pair(post([0.72, 0.05, 0], [0.08, 0.9]))),
  );
}

/** Two rails through the hands of the first key. */
const parallelBars = () =>
  group(
    { side: "both", at: fixed("hand") },
    tube(
      [
        [0, 0, -0.3],
        [0, 0, 0.45],
      ],
      0.016,
      GRIPPED,
    ),
    group({ mayFade: true }, post([0, 0, -0.3], [0.2, 0.08]), post([0, 0, 0.45], [0.2, 0.08])),
  );
export const dipBars = () => tagged("dip_bars", parallelBars());

/** The bar must stay on its rails: give the support a rule `keep("hand", "z", …)`. */
export const smithMachine = () =>
  group(
    { equipment: "smith_machine", kilograms: 30 },
    group(
      { at: at("hand", { tilt: 0 }) },
      crossbar([0, 0, 0], 0.72, BAR_RADIUS, GRIPPED),
      pair(block([0.66, 0, 0], [0.06, 0.16, 0.06])),
      sleeves(0.72, "full", 0.26),
    ),
    group(
      { at: fixed("hand", { y: 0 }), ...BACKDROP },
      pair(
        tube(
          [
            [0.66, 0.03, 0],
            [0.66, 2.25, 0],
          ],
          BAR_RADIUS,
          STEEL,
        ),
        tube(
          [
            [0.66, 0.03, -0.32],
            [0.66, 2.25, -0.32],
            [0.66, 2.25, 0.05],
          ],
          0.03,
        ),
        block([0.66, 0.02, -0.05], [0.08, 0.04, 0.9]),
      ),
      crossbar([0, 2.25, -0.32], 0.66, 0.03),
    ),
  );
