/** The left half of each build's body. Both keep the same outline wherever a pad, a bar or the floor touches. */
import type { Build } from "@workout/engine/film";
import { capsule, muscle, spindle, type FormSpec } from "./forms";

const abs = (depth: number, blend: number) =>
  (
    [
      [1.235, 0.087, 0.045],
      [1.172, 0.083, 0.045],
      [1.11, 0.079, 0.045],
      [1.02, 0.072, 0.08],
    ] as const
  ).map(([y, z, half]) =>
    spindle("trunk", [0.032, y - half, z + depth], [0.034, y + half, z + depth], [0.038, 0.026], blend),
  );

const GLUTES = muscle(
  "glutes",
  spindle("trunk", [0.078, 0.825, -0.052], [0.066, 1.035, -0.048], [0.08, 0.076], 0.025),
  spindle("trunk", [0, 0.84, -0.055], [0, 1.02, -0.05], [0.09, 0.066], 0.025),
  spindle("trunk", [0.135, 0.9, -0.01], [0.11, 1.05, -0.015], [0.036, 0.058], 0.025),
);

// prettier-ignore
const MALE_TRUNK = [
  spindle("trunk", [0, 0.84, 0], [0, 1.09, -0.005], [0.142, 0.098], 0.03),
  spindle("trunk", [0, 0.93, 0.01], [0, 1.3, 0.005], [0.13, 0.095], 0.03),
  spindle("trunk", [0, 1.1, 0.005], [0, 1.51, -0.01], [0.15, 0.118], 0.03),
  capsule("collar", [0.02, 1.44, -0.02], [0.16, 1.44, -0.012], [0.055, 0.04], 0.03),
  capsule("trunk", [0, 1.47, -0.028], [0, 1.63, -0.008], [0.064, 0.052]),
  capsule("trunk", [0.015, 1.48, 0.03], [0.038, 1.62, -0.005], [0.012, 0.014], 0.015),
  ...muscle("chest",
    spindle("trunk", [-0.005, 1.33, 0.09], [0.185, 1.385, 0.048], [0.062, 0.04]),
    spindle("collar", [0, 1.405, 0.068], [0.2, 1.41, 0.028], [0.046, 0.035], 0.022)),
  ...muscle("lats", spindle("trunk", [0.055, 1.06, -0.035], [0.165, 1.44, -0.04], [0.052, 0.06], 0.02)),
  ...muscle("traps",
    spindle("collar", [-0.01, 1.565, -0.045], [0.18, 1.455, -0.02], [0.034, 0.04], 0.02),
    spindle("trunk", [0.01, 1.36, -0.08], [0.05, 1.55, -0.052], [0.05, 0.03], 0.015)),
  ...muscle("upper_back",
    spindle("trunk", [0.015, 1.2, -0.085], [0.055, 1.5, -0.06], [0.05, 0.036], 0.015),
    spindle("collar", [0.075, 1.28, -0.085], [0.15, 1.46, -0.045], [0.052, 0.034], 0.015)),
  ...muscle("lower_back", spindle("trunk", [0.028, 0.94, -0.068], [0.036, 1.34, -0.078], [0.03, 0.032])),
  ...muscle("obliques", spindle("trunk", [0.095, 0.97, 0.015], [0.105, 1.23, 0.025], [0.036, 0.056], 0.02)),
  ...muscle("abs", ...abs(0, 0.008)),
  ...GLUTES,
];

// prettier-ignore
const FEMALE_TRUNK = [
  spindle("trunk", [0, 0.84, -0.004], [0, 1.09, -0.01], [0.148, 0.094], 0.03),
  spindle("trunk", [0, 0.93, 0], [0, 1.3, -0.006], [0.104, 0.083], 0.035),
  spindle("trunk", [0, 1.12, -0.008], [0, 1.5, -0.022], [0.128, 0.1], 0.035),
  capsule("collar", [0.02, 1.438, -0.025], [0.158, 1.438, -0.015], [0.048, 0.033], 0.03),
  capsule("trunk", [0, 1.47, -0.028], [0, 1.63, -0.008], [0.05, 0.043], 0.025),
  capsule("collar", [0.02, 1.458, 0.028], [0.14, 1.46, 0.004], [0.008, 0.008], 0.018),
  ...muscle("chest",
    spindle("collar", [0, 1.385, 0.05], [0.185, 1.41, 0.016], [0.05, 0.028], 0.025),
    spindle("trunk", [0.068, 1.258, 0.077], [0.064, 1.392, 0.061], [0.062, 0.056], 0.022),
    spindle("trunk", [0, 1.27, 0.075], [0, 1.39, 0.061], [0.06, 0.036], 0.02)),
  ...muscle("lats", spindle("trunk", [0.045, 1.08, -0.04], [0.14, 1.43, -0.04], [0.04, 0.052], 0.025)),
  ...muscle("traps",
    spindle("collar", [-0.01, 1.535, -0.045], [0.17, 1.45, -0.025], [0.026, 0.034], 0.025),
    spindle("trunk", [0.01, 1.36, -0.08], [0.04, 1.53, -0.052], [0.046, 0.028], 0.02)),
  ...muscle("upper_back",
    spindle("trunk", [0.015, 1.2, -0.085], [0.05, 1.49, -0.062], [0.046, 0.033], 0.02),
    spindle("collar", [0.07, 1.28, -0.085], [0.135, 1.455, -0.045], [0.046, 0.03], 0.02)),
  ...muscle("lower_back", spindle("trunk", [0.026, 0.94, -0.066], [0.032, 1.34, -0.075], [0.028, 0.03], 0.016)),
  ...muscle("obliques", spindle("trunk", [0.1, 0.96, 0.006], [0.068, 1.24, 0.01], [0.03, 0.05], 0.025)),
  ...muscle("abs", ...abs(-0.021, 0.014)),
  ...GLUTES,
  ...muscle("glutes", spindle("trunk", [0.146, 0.82, -0.01], [0.104, 1.06, -0.015], [0.04, 0.06], 0.03)),
];

// prettier-ignore
const LEG = [
  capsule("thigh", [0, -0.03, 0], [0, -0.41, 0], [0.08, 0.05], 0.025),
  ...muscle("quads",
    spindle("thigh", [0.03, -0.03, 0.005], [0.026, -0.42, 0.012], [0.058, 0.068]),
    spindle("thigh", [0.005, -0.01, 0.04], [0, -0.39, 0.043], [0.044, 0.051]),
    spindle("thigh", [-0.015, -0.19, 0.03], [-0.028, -0.425, 0.018], [0.037, 0.042])),
  ...muscle("adductors", spindle("thigh", [-0.045, 0, 0], [-0.025, -0.33, -0.005], [0.04, 0.055], 0.015)),
  ...muscle("hamstrings",
    spindle("thigh", [0.018, -0.04, -0.04], [0.022, -0.42, -0.024], [0.038, 0.045]),
    spindle("thigh", [-0.02, -0.04, -0.04], [-0.02, -0.42, -0.024], [0.036, 0.043])),
  capsule("shin", [0, 0, 0], [0, -0.42, -0.003], [0.049, 0.029], 0.015),
  spindle("shin", [0, 0.04, 0.032], [0, -0.04, 0.032], [0.026, 0.019]),
  ...muscle("calves",
    spindle("shin", [-0.018, -0.01, -0.028], [-0.02, -0.28, -0.038], [0.039, 0.046]),
    spindle("shin", [0.02, -0.01, -0.026], [0.02, -0.25, -0.036], [0.037, 0.042]),
    spindle("shin", [0, -0.08, -0.015], [0, -0.39, -0.02], [0.04, 0.032])),
  ...muscle("tibialis", spindle("shin", [0.016, -0.03, 0.021], [0.006, -0.35, 0.016], [0.026, 0.027])),
];

// prettier-ignore
const UPPER_ARM = [
  capsule("upperArm", [0, -0.01, 0], [0, -0.3, 0], [0.046, 0.036], 0.015),
  ...muscle("side_delts", spindle("upperArm", [0.008, 0.055, 0], [0.03, -0.16, 0], [0.044, 0.05])),
  ...muscle("front_delts", spindle("upperArm", [-0.018, 0.045, 0.025], [0.018, -0.14, 0.024], [0.036, 0.036])),
  ...muscle("rear_delts", spindle("upperArm", [-0.015, 0.04, -0.028], [0.018, -0.13, -0.022], [0.034, 0.034])),
  ...muscle("biceps", spindle("upperArm", [-0.003, -0.07, 0.018], [-0.003, -0.295, 0.022], [0.034, 0.039], 0.008)),
  ...muscle("triceps",
    spindle("upperArm", [-0.008, -0.04, -0.022], [-0.004, -0.28, -0.022], [0.035, 0.038], 0.008),
    spindle("upperArm", [0.02, -0.07, -0.014], [0.014, -0.24, -0.018], [0.028, 0.03], 0.008)),
];

// prettier-ignore
const FOREARM = [
  capsule("forearm", [0, 0, -0.003], [0, -0.255, 0], [0.037, 0.024], 0.012),
  ...muscle("forearms",
    spindle("forearm", [0.012, 0.04, 0.018], [0.003, -0.19, 0.008], [0.028, 0.03]),
    spindle("forearm", [-0.012, 0.005, -0.004], [-0.003, -0.21, 0], [0.032, 0.034]),
    spindle("forearm", [0.012, 0, -0.008], [0.002, -0.2, -0.002], [0.026, 0.028])),
];

/** A limb drawn in towards its bone, with softer lines between the muscles. */
const slimmed = (limb: FormSpec[], scale: number) =>
  limb.map<FormSpec>(({ from, to, radii, blend, ...rest }) => ({
    ...rest,
    from: [from[0] * scale, Math.min(from[1], from[1] * scale), from[2] * scale],
    to: [to[0] * scale, to[1], to[2] * scale],
    radii: [radii[0] * scale, radii[1] * scale],
    blend: blend * 1.3,
  }));

export const BODY: Record<Build, FormSpec[]> = {
  male: [...MALE_TRUNK, ...LEG, ...UPPER_ARM, ...FOREARM],
  female: [...FEMALE_TRUNK, ...slimmed(LEG, 0.95), ...slimmed(UPPER_ARM, 0.79), ...slimmed(FOREARM, 0.87)],
};
