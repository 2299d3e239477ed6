/** Resistance bands, and what they are fixed to. */
import type { Triple } from "../../rig/math";
import type { Side } from "../../rig/skeleton";
import type { Look, Prop, Spot } from "../types";
import { stirrup } from "./cables";
import { at, BACKDROP, ball, between, block, group, tube } from "./pieces";

const RADIUS = 0.008;
const LATEX: Look = { finish: "band", role: "cable" };
const STRAP: Look = { name: "anchor", finish: "rubber" };
const POST = { width: 0.08, height: 2.25 };

export const band = (...path: Spot[]) => group({ equipment: "band" }, tube(path, RADIUS, LATEX));

interface HeldBand {
  /** The hand that holds it. `both` mirrors the left strand. */
  side?: Side | "both";
  /** The fist closes on the band itself, with no handle. */
  bare?: boolean;
  /** What it bends round on its way from the hand. */
  via?: readonly Spot[];
}

/** A strand from the hand, through `via`, along `path`. */
export function heldBand(path: readonly [Spot, ...Spot[]], options: HeldBand = {}): Prop {
  const { side = "both", bare } = options;
  const straight = between("hand", path[0]);
  const via = (options.via ?? []).map((bend) => at(bend, { whileHanging: straight }));
  const hook = at("hand", { aim: via[0] ?? path[0], local: [0, 0.11, 0] });
  return group(
    { side },
    ...(bare ? [] : [...stirrup(hook), ball(hook, 0.014, LATEX)]),
    band(bare ? "hand" : hook, ...via, ...path),
  );
}

/** A spot beside the arch of a foot, `out` from its middle. */
export const bySole = (out: number, up = RADIUS + 0.001) => at("foot", { local: [out, up, 0] });

/** The athlete stands on its middle or, sitting with the legs straight, has it round the soles. */
export const bandUnderFeet = (options?: HeldBand) =>
  heldBand([bySole(0.062), at(bySole(0), { x: 0 })], options);

/** A post beyond `anchor`, as seen from the origin, with a strap that holds a band there. */
export function bandPost([x, y, z]: Triple): Prop {
  const { width, height } = POST;
  const beyond = 0.03 + width / 2;
  const away: Triple =
    Math.abs(x) > Math.abs(z) ? [Math.sign(x) * beyond, 0, 0] : [0, 0, Math.sign(z) * beyond];
  return group(
    { at: at([x, 0, z], { offset: away }), ...BACKDROP },
    block([0, height / 2, 0], [width, height, width]),
    block([0, 0.008, 0], [0.24, 0.016, 0.24]),
    block([0, y, 0], [width + 0.012, 0.05, width + 0.012], STRAP),
    ball({ world: [x, y, z] }, 0.032, { ...STRAP, role: "cable" }),
  );
}

/** From the hands to a post. For a band on an ankle or the hips, join `bandPost` and `band` instead. */
export const anchoredBand = (anchor: Triple, options?: HeldBand) =>
  group(
    {},
    bandPost(anchor),
    group({ name: "anchor", mayCrop: true }, heldBand([{ world: anchor }], options)),
  );
