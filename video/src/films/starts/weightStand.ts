/** The stand that a free weight is taken from. */
import { block, group, post } from "../../props/kit/pieces";
import { vec } from "../../rig/math";
import { bottomOf, hanging, heldAt, isBar, isCupped, loadAt, loaded } from "./carrying";
import { boundsOf, gripping, like, standing, type Lift } from "./stances";

/** The athlete stands there and takes the load off a stand ahead. */
export function takingAt(lift: Lift, z: number, x = 0) {
  const from = standing({ at: [x, z] });
  const carried = isCupped(lift) ? heldAt(lift, -0.4, 0.5) : hanging(lift);
  const arms = isCupped(lift)
    ? heldAt(lift, -0.75, 0.45)
    : {
        ...(isBar(lift) ? carried : loaded(lift, { arms: gripping("rails"), handOut: 0.22, handUp: -1 })),
        ...loaded(lift, { handForward: 0.2, ...(isBar(lift) && { handUp: -1 }) }),
      };
  const taken = like(from, { ...arms, knee: 26, pitch: 54, neck: -10 }, { holding: true });
  const lifted = like(taken, { pitch: 38, knee: 20 });
  const bounds = boundsOf(loadAt(lift, taken));
  const [middle, size, top] = [bounds.getCenter(vec()), bounds.getSize(vec()), bottomOf(lift, taken)];
  const shelf = block([middle.x, top - 0.015, middle.z], [size.x + 0.1, 0.03, Math.min(size.z, 0.3)]);
  const scenery = [group({ name: "stand" }, shelf, post([middle.x, top - 0.03, middle.z], [0.12, 0.26]))];
  return { from, take: [taken, lifted, { ...like(from, carried), holding: true }], scenery };
}
