/** A bar out of a rack, or off a Smith machine's hooks, and back; and down onto the safety arms when it will not go up. */
import type { Stance } from "../../motion/acts/types";
import { smithHooks, smithStops } from "../../props/kit/catches";
import { rack, UPRIGHT_X } from "../../props/kit/stations";
import type { Prop } from "../../props/types";
import { beforeSetting, setting } from "./adjusting";
import { lyingBack, sittingDown } from "./seats";
import { bothHands, like, movedHands, type Lift } from "./stances";
import type { Kind, Way } from "./start";

/** From the middle of an upright to a bar on its hook. */
export const ON_HOOK = 0.075;
export const HOOKED = { parts: { hooks: [0, 0, -0.045] } } as const;

export const withRack = ({ film }: Lift, made: Prop) => [
  ...film.props.filter(({ name }) => name !== "rack"),
  made,
];

/** The wrists roll a Smith bar's hooks onto their pegs. */
export const hooked = (lift: Lift, stance: Stance) =>
  like(stance, { wrist: lift.body.values.L.wrist + 24 }, HOOKED);

export const onHooks = (stance: Stance) => ({ ...stance, parts: { ...stance.parts, ...HOOKED.parts } });
export const HOOK_IT = "Roll your wrists to hook the bar, and check that it holds.";

export function smithStuck(lift: Lift, after: readonly Stance[]): NonNullable<Way["stuck"]> {
  const halfWay: Stance = { lift: 0.6, holding: true };
  return {
    from: { lift: 1, holding: true },
    beats: {
      "If the bar stalls, roll your wrists until the hooks catch.": [halfWay, hooked(lift, halfWay)],
      "Let go only once it hangs. If you miss, the stops take it.": after.map((stance) => ({
        ...stance,
        ...HOOKED,
      })),
    },
  };
}

/** Lying under a bar: sit, lie back, set what catches the bar and take hold. */
function lyingUnder(lift: Lift, racked: Stance, part: string, grab: readonly [number, number, number]) {
  const [from, ...sit] = sittingDown(lift);
  const lying = lift.letGo(lift.ready, { raise: 20, spread: 12, elbow: 85, palm: 20 });
  const set = setting(lift, lying, part, bothHands(grab), [0, 0.06, 0], { palm: 0, flare: 60 });
  const [start, ...lie] = beforeSetting(set, from, ...sit, lyingBack(lift), lying);
  return { from: start!, lie, set, lying, grip: [racked] };
}

/** For a press on a bench, from a rack. Beats: `lie`, `safeties`, `grip`, `unrack`. */
export const benchFromRack = (): Kind => (lift) => {
  const top = lift.where("hand");
  const eyes = lift.where("head").z + 0.02;
  const lifted = like(
    lift.ready,
    { flare: 50 },
    { hands: bothHands([lift.where("handL").x, top.y - 0.06, eyes]) },
  );
  const racked = like(lifted, {}, { hands: movedHands(lifted.hands!, [0, -0.03, 0]) });
  const bottom: Stance = { lift: 1, holding: true };
  const chest = lift.where("hand", bottom);
  const safeties = chest.y - 0.005;
  const { from, lie, set, lying, grip } = lyingUnder(lift, racked, "safeties", [
    UPRIGHT_X - 0.07,
    safeties - 0.02,
    chest.z + 0.08,
  ]);
  const onArms = (z: number) => ({ holding: true, hands: bothHands([lift.where("handL").x, safeties, z]) });
  const flat = like(bottom, { round: 6, retract: 0 }, onArms(chest.z + 0.02));
  const hips = lift.where("hips").z;
  const z = eyes - ON_HOOK;
  const holdingBar = (stance: Stance, along: number) => ({
    ...lift.reaching(stance, onArms(along).hands, "bar", { palm: lift.body.values.L.palm, flare: 50 }),
    holding: true,
  });
  return {
    from,
    beats: { lie, safeties: set, grip, unrack: [lifted, lift.ready] },
    finish: {
      say: "Lock your arms, move the bar back to the uprights, then lower it onto the hooks.",
      moves: [lifted, racked, lying],
    },
    view: [50, 18],
    stuck: {
      from: { lift: 0.7, holding: true },
      view: [50, 16],
      beats: {
        "If the bar stalls, lower it to your chest and flatten your back: the safety arms take it.": [
          bottom,
          flat,
        ],
        "Roll it towards your hips, never your neck, and sit up.": [
          holdingBar(flat, hips),
          holdingBar(lyingBack(lift), hips + 0.14),
          holdingBar(lift.sitting(), hips + 0.26),
        ],
      },
    },
    props: withRack(lift, rack({ z, hooks: lift.where("hand", racked).y, safeties, reach: hips + 0.36 - z })),
  };
};

/** For a press on a bench in a Smith machine, which brings its own stops. Beats: `lie`, `stops`, `grip`, `unrack`. */
export const benchInSmith = (): Kind => (lift) => {
  const { x, y, z } = lift.where("handL");
  const low = like(lift.ready, {}, { hands: bothHands([x, y - 0.03, z]) });
  const stops = lift.lowest("hand") - 0.12;
  const { set, lying } = lyingUnder(lift, low, "stops", [0.57, stops + 0.02, z + 0.02]);
  // The bar hangs over the chest, in the way of a head that lies back, so the film opens with the athlete under it.
  const [from, ...lie] = beforeSetting(set, like(lying, { footZ: lift.feet.footZ + 0.2, elbow: 60 }), lying);
  const racked = hooked(lift, low);
  const stalled = lift.where("hand", { lift: 0.6, holding: true }).y;
  return {
    from: onHooks(from!),
    beats: { lie: lie.map(onHooks), stops: set.map(onHooks), grip: [racked], unrack: [low, lift.ready] },
    finish: { say: HOOK_IT, moves: [low, racked, onHooks(lying)] },
    view: [40, 20],
    stuck: smithStuck(lift, [lift.letGo(lift.ready, { raise: 0, spread: 40, elbow: 50 })]),
    props: [...lift.film.props, smithStops(stops, z)],
    scenery: [smithHooks([y - 0.03, stalled], z)],
  };
};
