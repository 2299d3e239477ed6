import {
  at,
  BACKDROP,
  BAR_RADIUS,
  block,
  fixed,
  floorRail,
  GRIPPED,
  group,
  handLevers,
  machine,
  pad,
  padBack,
  pair,
  post,
  seat,
  stackFor,
  thighRollers,
  tube,
  weightStack,
  type Prop,
} from "../kit";

const TOWER_Z = 0.62;
export const STEPS = { x: 0.4, top: 0.375, z: 0.2 };

/** Handles overhead, two steps, and a knee pad that rides up the tower as the stack comes down. */
export function assistMachine(): Prop {
  const kneeling = { size: [0.4, 0.42], shift: -0.12, moving: true } as const;
  const underPad = at(padBack(["knee", "shin"], 0, kneeling), { local: [0, -0.02, 0] });
  const carriage = at(underPad, { z: TOWER_Z });
  const grip = (x: number, z?: number) => fixed("hand", { x, z });
  return machine(
    pad(["knee", "shin"], 0, kneeling),
    tube([underPad, carriage], 0.028),
    pair(tube([grip(0.13), grip(0.46)], BAR_RADIUS, GRIPPED)),
    group(
      BACKDROP,
      block(carriage, [0.5, 0.12, 0.08]),
      tube([grip(-0.46, TOWER_Z), grip(0.46, TOWER_Z)], 0.028),
      pair(
        tube([grip(0.46), grip(0.46, TOWER_Z)], 0.022),
        post(grip(0.22, TOWER_Z), [0.1, 0.3]),
        block([STEPS.x, STEPS.top - 0.015, STEPS.z], [0.2, 0.03, 0.3], { finish: "rubber" }),
        post([STEPS.x, STEPS.top - 0.035, STEPS.z], [0.08, 0.9]),
        floorRail([STEPS.x, 0, TOWER_Z], [0, 0, TOWER_Z]),
      ),
    ),
    weightStack([0, 0, TOWER_Z + 0.2], ["knee", grip(0)]),
  );
}

export const pulldownMachine = () =>
  machine(
    seat(),
    thighRollers(),
    handLevers({ towards: [0, 0, -1], length: 0.85, width: 0.52 }),
    stackFor("hand", [0, 0.95]),
  );
