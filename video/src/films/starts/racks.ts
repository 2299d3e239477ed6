/** A bar out of a rack, or off a Smith machine's hooks, and back; and down onto the safety arms when it will not go up. */
import type { Stance } from "../../motion/acts/types";
import { armRig } from "../../motion/pose";
import { smithHooks, smithStops } from "../../props/kit/catches";
import { rack, UPRIGHT_X } from "../../props/kit/stations";
import type { Prop } from "../../props/types";
import { touch } from "../kit/rules";
import { beforeSetting, setting } from "./adjusting";
import { lyingBack, sittingDown } from "./seats";
import { bothHands, like, movedHands, standing, type Lift } from "./stances";
import type { Kind, Way } from "./start";

/** From the middle of an upright to a bar on its hook. */
const ON_HOOK = 0.075;
const WALK_OUT = 0.6;
/** The knees lift the bar so far off its hooks. */
const UNRACK = 0.08;
const HOOKED = { parts: { hooks: [0, 0, -0.045] } } as const;

const withRack = ({ film }: Lift, made: Prop) => [...film.props.filter(({ name }) => name !== "rack"), made];
const isOnBack = ({ film }: Lift) => armRig(film.setup, "L").stop === "back";

/** The wrists roll a Smith bar's hooks onto their pegs. */
const hooked = (lift: Lift, stance: Stance) => like(stance, { wrist: lift.body.values.L.wrist + 24 }, HOOKED);

const onHooks = (stance: Stance) => ({ ...stance, parts: { ...stance.parts, ...HOOKED.parts } });
const HOOK_IT = "Roll your wrists to hook the bar, and check that it holds.";

/** A standing athlete takes hold of the bar and gets under it, or up to it. */
function gettingUnder(lift: Lift, under: Stance): [free: Stance, ...Stance[]] {
  const hands = lift.handsAt(under);
  const { y, z } = lift.where("hand", under);
  const { palm } = lift.body.values.L;
  const free = standing({ at: [0, z - (y > 1.1 ? 0.45 : 0.24)] });
  const grip = lift.reaching(free, hands, "bar", { palm, flare: y > 1.1 ? 10 : 45 });
  const dip = like(grip, { knee: 84, pitch: 30, neck: 26, flare: 0 });
  const duck = like(dip, { pitch: 34, flare: -10, retract: 12 }, { at: [0, z - 0.14] });
  return [free, grip, ...(isOnBack(lift) ? [dip, duck] : []), under];
}

function smithStuck(lift: Lift, after: readonly Stance[]): NonNullable<Way["stuck"]> {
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

/** For a standing lift in a Smith machine. Beats: `stops`, `grip`, `unrack`. */
export const offSmithHooks = (): Kind => (lift) => {
  const { y, z } = lift.where("hand");
  const under = like(lift.ready, { knee: 25, settle: [touch("hand", y - 0.025, "knee")] });
  const [free, ...gripping] = gettingUnder(lift, hooked(lift, under));
  const back = standing({ at: [0, z - 0.6] });
  const stops = lift.lowest("hand") - 0.12;
  const set = setting(lift, back, "stops", bothHands([0.58, stops + 0.04, z - 0.12]), [0, -0.06, 0]);
  const [from, ...stopping] = [...beforeSetting(set, back), ...set, free].map(onHooks);
  const stalled = lift.where("hand", { lift: 0.6, holding: true }).y;
  return {
    from: from!,
    beats: { stops: stopping, grip: gripping.map(onHooks), unrack: [under, lift.ready] },
    finish: { say: HOOK_IT, until: stopping.at(-1) },
    stuck: smithStuck(lift, [
      lift.letGo(
        { lift: 0.6 },
        { raise: 40, spread: 35, elbow: 80, knee: lift.see({ lift: 0.6 }).values.L.knee + 12 },
      ),
    ]),
    props: [...lift.film.props, smithStops(stops, z)],
    scenery: [smithHooks([y - 0.025, stalled], z)],
  };
};

/** For a standing lift. Beats: `safeties` (if it has them), `grip`, `unrack`, `walkOut`. */
export const outOfRack =
  ({ safeties: hasSafeties = false } = {}): Kind =>
  (lift) => {
    const hooks = lift.where("hand").y - UNRACK;
    const lifted = like(lift.ready, {}, { at: [0, WALK_OUT] });
    const under = like(lifted, { knee: 40, settle: [touch("hand", hooks, "knee")] });
    const z = lift.where("hand", under).z + ON_HOOK;
    const [free, ...grip] = gettingUnder(lift, under);
    const beats = { grip, unrack: [lifted], walkOut: [lift.ready] };
    const finish = {
      say: "Walk in until the bar touches both uprights, then lower it onto the hooks.",
      until: free,
    };
    const view = [125, 10] as const;
    if (!hasSafeties) return { from: free, beats, finish, view, scenery: [rack({ z, hooks })] };

    const safeties = lift.lowest("hand") - 0.02;
    const inside = standing({ at: [0, z - 0.62] });
    const set = setting(
      lift,
      inside,
      "safeties",
      bothHands([UPRIGHT_X - 0.02, safeties + 0.035, z - 0.55]),
      [0, -0.12, 0],
    );
    const bottom: Stance = { lift: 1, holding: true };
    const { pitch, round } = lift.see(bottom).values.trunk;
    const down = like(bottom, {
      pitch: pitch + 8,
      round: round + 10,
      settle: [touch("hand", safeties, "knee")],
    });
    const bar = lift.where("hand", down);
    const clear = standing({ at: [0, isOnBack(lift) ? 0.42 : -0.35] }, lift.feet);
    const released = lift.letGo(down, {
      round: round + 22,
      pitch: pitch + 6,
      raise: 80,
      spread: 18,
      elbow: 110,
      neck: 0,
      knee: lift.see(down).values.L.knee + 1,
    });
    return {
      from: beforeSetting(set, inside)[0]!,
      beats: { safeties: [...set, free], ...beats },
      finish,
      view,
      stuck: {
        from: { lift: 0.75, holding: true },
        view: [118, 10],
        beats: {
          "If you cannot stand up, sink straight down until the safety arms take the bar.": [down],
          "Let go, move out from under it and stand. Unload the bar before you lift it back.": [
            released,
            like(clear, { knee: 96, pitch: 40, round: 32, raise: 35, elbow: 50 }),
            clear,
          ],
        },
      },
      props: withRack(lift, rack({ z, hooks, safeties, reach: z - bar.z + 0.35 })),
    };
  };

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
