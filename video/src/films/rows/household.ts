/** What a home has to row on. */
import { at, BACKDROP, ball, block, fixed, group, pair, post, tube, type Look } from "../kit";

/** Woodwork that the hands may close on. */
const WOOD: Look = { finish: "frame", role: "load", mayFade: true };
const DOOR_HEIGHT = 2.05;

/** An open doorway, with the near edge of each side in a fist. */
export const doorway = () =>
  group(
    { side: "both", at: fixed("hand", { y: 0 }), ...WOOD, mayCrop: true },
    tube(
      [
        [0, 0, 0],
        [0, DOOR_HEIGHT, 0],
      ],
      0.014,
      { role: "handle" },
    ),
    block([0.05, DOOR_HEIGHT / 2, 0.06], [0.1, DOOR_HEIGHT, 0.12]),
    block(at([0, DOOR_HEIGHT + 0.05, 0.06], { x: 0.25 }), [0.5, 0.1, 0.12]),
  );

/** It stands over the legs, with its edge in the hands. */
export const table = (height: number) =>
  group(
    { at: fixed("hand"), ...WOOD },
    tube(
      [
        [-0.6, 0, 0],
        [0.6, 0, 0],
      ],
      0.016,
      { role: "handle" },
    ),
    block([0, 0, 0.4], [1.2, 0.032, 0.8]),
    pair(...[0.05, 0.75].map((z) => block([0.55, -height / 2, z], [0.06, height, 0.06]))),
  );

/** Round a post at `z`, with an end in each fist. */
export function towelRoundPost(y: number, z: number) {
  const bends = [
    [0.045, y, z + 0.02],
    [0, y, z + 0.048],
  ] as const;
  const end = at("hand", { local: [-0.08, 0, 0] });
  const exit = at("hand", { local: [0.05, 0, 0] });
  return group(
    {},
    group(BACKDROP, post([0, 2.2, z], [0.24, 0.24])),
    group(
      { name: "towel", side: "both", finish: "cable", role: "cable" },
      tube([end, exit, ...bends], 0.019),
      ...[end, exit, ...bends].map((bend) => ball(bend, 0.019)),
    ),
  );
}
