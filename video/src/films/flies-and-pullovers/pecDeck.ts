import {
  at,
  ball,
  fixed,
  floorRail,
  group,
  handle,
  handleEnd,
  machine,
  seatWithBack,
  STEEL,
  tube,
  weightStack,
} from "../kit";

const TOP = 1.55;
const HUB = fixed("shoulder", { y: TOP });
const SPINE = at(HUB, { x: 0, offset: [0, 0, -0.42] });

/** Each upright handle hangs from an arm that swings about a hub above the shoulder. */
export const pecDeck = (incline: number) =>
  machine(
    seatWithBack(incline),
    group(
      { side: "both" },
      handle(),
      tube([HUB, at(handleEnd("thumb"), { y: TOP }), handleEnd("thumb")], 0.018),
      ball(at(handleEnd("thumb"), { y: TOP }), 0.02),
      tube([at(HUB, { y: TOP - 0.03 }), at(HUB, { y: TOP + 0.03 })], 0.07, STEEL),
      tube([HUB, SPINE]),
    ),
    weightStack(at(SPINE, { y: 0 }), ["handL", fixed("handL")], TOP),
    floorRail(SPINE, [0, 0, 0]),
  );
