import {
  at,
  BAR_RADIUS,
  crossbar,
  fixed,
  floorRail,
  GRIPPED,
  group,
  lever,
  machine,
  pad,
  padBack,
  pair,
  post,
  seatWithBack,
  stackFor,
  tube,
} from "../kit";

const WIDTH = 0.42;
const ELBOW_PAD = { size: [0.1, 0.13], shift: 0.07, moving: true } as const;

/** A pad behind each elbow and a bar for the hands, on a frame that turns in line with the shoulders. */
export function pulloverMachine(incline: number) {
  const pivot = fixed("shoulder", { x: WIDTH });
  const column = at(pivot, { offset: [0.07, 0, 0] });
  const behindPad = at(padBack("upperArm", "back", ELBOW_PAD), { local: [0, -0.012, 0] });
  const corner = at(behindPad, { x: WIDTH });
  return machine(
    seatWithBack(incline, 0.62),
    crossbar("hand", WIDTH, BAR_RADIUS, GRIPPED),
    pair(
      pad("upperArm", "back", ELBOW_PAD),
      tube([behindPad, corner], 0.016),
      lever(pivot, corner, at("hand", { x: WIDTH })),
      group({ mayFade: true }, post(column, [0.08, 0.4]), floorRail(column, at(column, { x: 0 }))),
    ),
    stackFor("elbow", [0, -0.8]),
  );
}
