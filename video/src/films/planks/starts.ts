/** The starts that only planks and rollouts need. */
import { downToFloor, like, ontoHandles, touch, type Kind } from "../kit";

export const LOWER_KNEES = "When your hips start to drop, put your knees down. Rest, then stand.";

/** `ontoHandles`, with the way down from a rollout that went too far. */
export const rollingOut = (): Kind => (lift) => {
  const stretched = { lift: 1, holding: true };
  const support = {
    on: "knee",
    rules: [touch("foot", 0, "knee"), touch("hand", lift.where("hand").y, "raise")],
  } as const;
  const lying = like(stretched, { support, hip: -77, pitch: 82, knee: 14, raise: 78, round: -8, neck: -8 });
  return {
    ...ontoHandles()(lift),
    stuck: {
      from: stretched,
      beats: { "Too far to pull back? Lower your hips to the floor. Roll less far next time.": [lying] },
    },
  };
};

/** Sits, and leans over onto the left elbow. Beats: `sit`, `ready`. */
export const ontoTheElbow = (): Kind => (lift) => {
  const { from, beats } = downToFloor()(lift);
  const leaning = like(beats.ready![0]!, {
    support: { on: "hips", height: 0.004, rules: [touch("footL", 0.016, "hip")] },
    pitch: -51,
    hipTwist: 46,
    hip: 76,
    knee: 78,
    ankle: -20,
    raiseL: -26,
    spreadL: 34,
    elbowL: 88,
    raiseR: 20,
    neck: 14,
  });
  return {
    from,
    beats: { ...beats, ready: [leaning, lift.ready] },
    finish: {
      say: "Lower your hip to the floor gently, then sit up before you stand.",
      moves: [lift.ready, leaning, ...[from, ...beats.sit!].reverse()],
    },
  };
};
