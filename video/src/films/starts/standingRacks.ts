/** A standing athlete takes a bar out of a rack or off a Smith machine's hooks, puts it back, and gets out from under it. */
import type { Stance } from "../../motion/acts/types";
import { armRig } from "../../motion/pose";
import { smithHooks, smithStops } from "../../props/kit/catches";
import { rack, UPRIGHT_X } from "../../props/kit/stations";
import { touch } from "../kit/rules";
import { beforeSetting, setting } from "./adjusting";
import { HOOK_IT, hooked, ON_HOOK, onHooks, smithStuck, withRack } from "./racks";
import { bothHands, like, standing, type Lift } from "./stances";
import type { Kind } from "./start";

const WALK_OUT = 0.6;
/** The knees lift the bar so far off its hooks. */
const UNRACK = 0.08;

const isOnBack = ({ film }: Lift) => armRig(film.setup, "L").stop === "back";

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
