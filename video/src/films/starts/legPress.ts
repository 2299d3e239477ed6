/** Into a leg press and out of it, and down onto its stops. */
import { sledStops } from "../../props/kit/catches";
import { like } from "./stances";
import type { Kind } from "./start";

const SLED_RESTS = { parts: { stops: [-0.08, 0, 0] } } as const;

/** For a leg press with a `sled`. Beats: `sit`, `feet`, `release`. */
export const intoLegPress = (): Kind => (lift) => {
  const { knee } = lift.body.values.L;
  const bottom = lift.see({ lift: 1 }).values.L.knee;
  const pressing = (bend: number, rest = {}) => like(lift.ready, { knee: bend }, rest);
  const [racked, sunk] = [pressing(knee + 16, SLED_RESTS), pressing(bottom + 6)];
  const onFloor = { legs: "planted", slope: 0, stance: 0.17, footZ: 0.5 } as const;
  const settled = like(lift.ready, onFloor, { ...SLED_RESTS, holding: false });
  const tucked = (bend: number, rest = {}) => pressing(bend, { holding: false, ...rest });
  return {
    from: { ...lift.sitting({ pitch: -20, footZ: 0.5, stance: 0.17 }), ...SLED_RESTS },
    beats: {
      sit: [settled],
      feet: [tucked(95, SLED_RESTS), racked],
      release: [pressing(knee, SLED_RESTS), lift.ready],
    },
    finish: {
      say: "Press up, swing the catches in and feel them take the sled before your feet come off.",
      until: settled,
    },
    view: [105, 16],
    stuck: {
      from: { lift: 0.7, holding: true },
      beats: {
        "If the sled stalls, keep your hips down and lower it onto the stops.": [sunk],
        "Take your feet off only once it rests there, then unload it.": [{ ...settled, parts: undefined }],
      },
    },
    props: [
      ...lift.film.props,
      sledStops(
        lift.body.values.L.slope,
        [racked, sunk].map((stance) => lift.where("foot", stance).distanceTo(lift.where("foot"))),
      ),
    ],
  };
};
