import { basesOf, centreOfMass } from "../motion/balance";
import { clipFor, loadOf } from "../motion/frame";
import { legRig } from "../motion/pose";
import type { Posture } from "../motion/posture";
import type { Film } from "../motion/types";
import { DEGREE } from "../rig/math";
import type { Body } from "../rig/parts";
import { ARM, LEG, SIDES, SIGN, SOLVED_BONES, type Bone } from "../rig/skeleton";
import { LIMITS, type Findings, type Sample } from "./findings";
import { GAUGES, type GaugeName } from "./measurements";

const BONE_LENGTHS = [
  ["thigh", "shin", LEG.upper],
  ["shin", "foot", LEG.lower],
  ["upperArm", "forearm", ARM.upper],
  ["forearm", "hand", ARM.lower],
] as const;

/** Degrees: the range of a supple adult under load. */
const JOINT_RANGES: Partial<Record<GaugeName, readonly [number, number]>> = {
  kneeBend: [-10, 152],
  elbowBend: [-10, 152],
  hipFlexion: [-40, 140],
  hipAbduction: [-35, 70],
  ankleFlexion: [-65, 42],
  wristExtension: [-75, 100],
  wristDeviation: [0, 42],
  pronation: [-125, 125],
  armForward: [-80, 90],
  shrug: [-15, 40],
  retraction: [-30, 30],
  spineFlexion: [-50, 80],
  sideBend: [0, 42],
  spineTwist: [0, 60],
  neckFlexion: [-60, 62],
};

export function checkJoints(sample: Sample, findings: Findings) {
  const { posture, progress, unmet } = sample;
  if (unmet) findings.within("ruleUnmet", JSON.stringify(unmet.rule), unmet.miss, progress);
  checkLimbs(sample, posture.spans, findings);
}

export function checkLimbs(sample: Body & { progress: number }, spans: Posture["spans"], findings: Findings) {
  const { bones, progress } = sample;
  for (const side of SIDES) {
    for (const [from, to, length] of BONE_LENGTHS) {
      const actual = bones[`${from}${side}`].position.distanceTo(bones[`${to}${side}`].position);
      findings.within("boneLength", from + side, Math.abs(actual - length), progress);
    }
    const legShort = spans[`knee${side}`] - LEG.upper - LEG.lower;
    findings.within("footSlide", `leg${side} cannot reach its foot`, legShort, progress);
    const armShort = spans[`elbow${side}`] - ARM.upper - ARM.lower;
    findings.within("handToGrip", `arm${side} falls short`, armShort, progress);
    for (const [name, [least, most]] of Object.entries(JOINT_RANGES)) {
      const angle = GAUGES[name as GaugeName](sample, side);
      findings.atMost("jointLimit", `${name} ${side}`, angle, most, progress, "°");
      findings.atMost("jointLimit", `-${name} ${side}`, -angle, -least, progress, "°");
    }
  }
}

/** A planted foot may only move while it is being lifted or lowered. */
export function checkFeet(film: Film, samples: readonly Sample[], findings: Findings) {
  for (const side of SIDES.filter((each) => legRig(film.setup, each) === "planted")) {
    const heights = samples.map(({ posture }) => posture.values[side].footY);
    let slid = 0;
    samples.forEach(({ posture, progress }, index) => {
      const now = posture.values[side];
      const before = samples[index - 1]?.posture.values[side] ?? now;
      const isDown = now.footY === before.footY && (now.footY === 0 || heights[index - 2] === now.footY);
      slid = isDown
        ? slid + Math.hypot(now.footZ - before.footZ, SIGN[side] * (now.stance - before.stance))
        : 0;
      findings.within("footSlide", `foot${side} moves without lifting`, slid, progress);
    });
  }
}

export function checkBalance(film: Film, { posture, progress }: Sample, findings: Findings) {
  const { on, braced } = film.setup.support;
  if (on !== "feet" || braced) return;
  const centre = centreOfMass(posture, loadOf(film));
  const bases = basesOf(film.setup, posture);
  for (const axis of ["x", "z"] as const) {
    const places = bases.map((base) => base[axis]);
    const outside = Math.max(centre[axis] - Math.max(...places), Math.min(...places) - centre[axis]);
    const where = `towards ${centre[axis] > Math.max(...places) ? "+" : "-"}${axis} of the feet`;
    findings.within("centreOfMass", where, outside, progress);
  }
}

export function sharpestTurn(from: Body, to: Body): [Bone, number] {
  const turns = SOLVED_BONES.map(
    (bone) => from.bones[bone].rotation.angleTo(to.bones[bone].rotation) / DEGREE,
  );
  const sharpest = Math.max(...turns);
  return [SOLVED_BONES[turns.indexOf(sharpest)] ?? "pelvis", sharpest];
}

/** A quick turn is looked at four times closer, where a real one spreads out and a flip does not. */
export function checkSmoothness(
  film: Film,
  fault: string | undefined,
  samples: readonly Sample[],
  findings: Findings,
) {
  samples.forEach((sample, index) => {
    const before = samples[index - 1];
    if (!before || sharpestTurn(before, sample)[1] <= LIMITS.turn) return;
    let last: Body = before;
    for (const share of [0.25, 0.5, 0.75, 1]) {
      const progress = before.progress + (sample.progress - before.progress) * share;
      const { posture } = clipFor(film, fault).at(progress);
      const [bone, degrees] = sharpestTurn(last, posture);
      findings.atMost("suddenTurn", bone, degrees, LIMITS.turn, progress, "°");
      last = posture;
    }
  });
}
