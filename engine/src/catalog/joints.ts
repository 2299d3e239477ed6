// The moves that load each joint most. These follow from movement and equipment, with exceptions by id.
import type { Exercise } from "./schema";
import type { Movement } from "./vocabulary";

export const JOINTS = ["knees", "shoulders", "lower_back", "wrists", "elbows"] as const;
export type Joint = (typeof JOINTS)[number];

interface JointLoad {
  /** Every exercise of these movements. */
  movements: readonly Movement[];
  /** Exercises of other movements, by id. */
  named: RegExp;
  /** Exercises of other movements, by how they are done. */
  alsoWhen?: (exercise: Exercise) => boolean;
}

const onStraightBar = ({ equipment: [tool] }: Exercise) => tool === "barbell" || tool === "smith_machine";
const movesAs = ({ movement }: Exercise, ...movements: Movement[]) => movements.includes(movement);

const LOADS: Record<Joint, JointLoad> = {
  // Deep bending on one leg, the knee far past the toes, kneeling under load, and landing.
  knees: {
    movements: ["lunge", "side_lunge", "single_leg_squat", "step_up"],
    named: /sissy|nordic|heels-elevated|hack-squat|pendulum|jump|single-leg-leg-press/,
  },
  // Pressing overhead, a deep stretch under load, and raising the arm while it is turned in.
  shoulders: {
    movements: ["dip", "upright_row", "rollout"],
    named:
      /overhead-squat|waiters-carry|cross-body-carry|deficit-push-up|archer|wide-grip-pull-up|wide-grip-bench|wide-push-up|behind-the-neck|snatch|get-up/,
    alsoWhen: (exercise) =>
      (movesAs(exercise, "overhead_press") && exercise.equipment[0] !== "landmine") ||
      movesAs(exercise, "overhead_triceps_extension") ||
      (movesAs(exercise, "pullover") &&
        ["dumbbell", "barbell", "kettlebell"].includes(exercise.equipment[0])) ||
      (movesAs(exercise, "chest_fly") && exercise.equipment.includes("bench")),
  },
  // A free bar or a bent-over stance with no support, and bending or twisting the spine under load.
  lower_back: {
    movements: ["good_morning", "swing", "back_extension", "rollout"],
    named:
      /^bent-over|-bent-over|gorilla|two-hand-kettlebell-row|smith-machine-row|superman|sit-up|v-up|twist|side-bend|lying-leg-raise|push-press|z-press|^barbell-overhead-press|clean|snatch|windmill/,
    alsoWhen: (exercise) =>
      exercise.loadsSpine ||
      (movesAs(exercise, "deadlift", "romanian_deadlift") &&
        exercise.loadType === "external" &&
        !["cable", "band"].includes(exercise.equipment[0])),
  },
  // Body weight on a flat palm, a straight bar that fixes the palms up or bends them back, and direct wrist work.
  wrists: {
    movements: ["push_up", "wrist_curl", "rollout"],
    named:
      /push-up|bench-dip|high-plank|bear-|shoulder-tap|plank-drag|mountain-climber|renegade|bodyweight-triceps|wall-triceps|barbell-front-squat|overhead-squat|bottoms-up|reverse-grip-bench|clean|handstand/,
    alsoWhen: (exercise) =>
      onStraightBar(exercise) &&
      movesAs(
        exercise,
        "curl",
        "hammer_curl",
        "upright_row",
        "close_grip_press",
        "overhead_triceps_extension",
      ),
  },
  // The elbow fully bent or fully stretched under load, and curls or chin-ups on a straight bar.
  elbows: {
    movements: ["dip", "close_grip_press", "overhead_triceps_extension"],
    named: /skull-crusher|tate-press|jm-press|preacher|chin-up|diamond|bodyweight-triceps|zercher/,
    alsoWhen: (exercise) => onStraightBar(exercise) && movesAs(exercise, "curl", "hammer_curl"),
  },
};

/** Whether the exercise is among those that load the joint most. */
export function loadsJoint(exercise: Exercise, joint: Joint): boolean {
  const { movements, named, alsoWhen } = LOADS[joint];
  return movements.includes(exercise.movement) || named.test(exercise.id) || (alsoWhen?.(exercise) ?? false);
}
