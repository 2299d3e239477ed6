import { difference, frameAt, peakOf } from "../motion/frame";
import type { Film } from "../motion/types";
import { LIMITS, type Findings, type Sample } from "./findings";
import { read, type Measurement } from "./measurements";

const MOMENTS = { start: 0, middle: 0.5, peak: 1 };

/** The reading that goes furthest towards the measurement's line, in the correct form or in a mistake. */
function worstReading(
  film: Film,
  fault: string | undefined,
  samples: readonly Sample[],
  measure: Measurement,
): number {
  const start = frameAt(film, 0);
  const bodies = measure.at ? [frameAt(film, MOMENTS[measure.at] * peakOf(film), fault)] : samples;
  const readings = bodies.flatMap((body) => read(measure, body, start));
  return "above" in measure ? Math.max(...readings) : Math.min(...readings);
}

export function checkMistake(
  film: Film,
  fault: string,
  measure: Measurement,
  clips: Record<"correct" | "faulty", readonly Sample[]>,
  findings: Findings,
) {
  const moved =
    Math.max(...clips.faulty.map((sample, index) => difference(sample, clips.correct[index] ?? sample))) *
    1000;
  if (!(moved >= LIMITS.mistakeMoves)) {
    findings.fail(
      "mistakeMoves",
      `no joint moves more than ${moved.toFixed(0)} mm (needs ${LIMITS.mistakeMoves})`,
    );
  }
  const correct = worstReading(film, undefined, clips.correct, measure);
  const faulty = worstReading(film, fault, clips.faulty, measure);
  const [way, line, sign] = "above" in measure ? ["above", measure.above, 1] : ["below", measure.below, -1];
  if (!(sign * correct < sign * line && sign * faulty > sign * line)) {
    const readings = `correct form reaches ${correct.toFixed(0)}, the mistake ${faulty.toFixed(0)}`;
    findings.fail("measurement", `only the mistake may take ${measure.name} ${way} ${line}: ${readings}`);
  }
}
