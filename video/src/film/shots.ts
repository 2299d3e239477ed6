/** Fills the screen for a moment: one shot, or a mistake beside the correct form. */
import { MathUtils } from "three";
import type { ActName } from "../motion/acts/types";
import { remembered } from "../motion/frame";
import type { Film, View } from "../motion/types";
import { pixelsPerMetre, type Box } from "../stage/framing";
import { framingOf, type Shot } from "../stage/stage";
import { Take } from "../stage/take";
import type { Moment } from "./moment";

/** Kept free above each half of a comparison, for its label. */
export const LABEL_HEIGHT = 30;
const MARGIN = 6;
const ELEVATION_RANGE = [0, 80] as const;

const inset = ({ x, y, width, height }: Box, top: number): Box => ({
  x,
  y: y + top,
  width,
  height: height - top,
});

/** A film's takes, each worked out when it is first shown. */
export class Takes {
  private readonly byFault = new Map<string | undefined, Take>();

  private readonly byAct = new Map<ActName, Take>();

  constructor(private readonly film: Film) {}

  ofAct(act: ActName): Take {
    return remembered(this.byAct, act, () => Take.ofAct(this.film, act));
  }

  of(fault?: string): Take {
    return remembered(this.byFault, fault, () => new Take(this.film, fault));
  }
}

/** `turn` is how far the viewer has dragged the camera. A comparison gives the mistake first. */
export function shotsFor(takes: Takes, moment: Moment, screen: Box, turn: View = [0, 0]): Shot[] {
  const { progress, tint, guide, closeUp, fault } = moment;
  const view = [
    moment.view[0] + turn[0],
    MathUtils.clamp(moment.view[1] + turn[1], ...ELEVATION_RANGE),
  ] as const;
  const shared = { progress, tint, guide, closeUp, view };
  const correct = moment.act ? takes.ofAct(moment.act) : takes.of();
  if (fault === undefined)
    return [{ ...shared, take: correct, framed: [correct], box: inset(screen, MARGIN), headroom: MARGIN }];

  const framed = [correct, takes.of(fault)] as const;
  const { width, height } = screen;
  const beside = [0, 1].map((at) =>
    inset({ ...screen, x: (at * width) / 2, width: width / 2 }, LABEL_HEIGHT),
  );
  const stacked = [0, 1].map((at) =>
    inset({ ...screen, y: (at * height) / 2, height: height / 2 }, LABEL_HEIGHT),
  );
  // Judged from the film's own camera, so that the layout stays put while the viewer turns it.
  const framing = framingOf(framed, closeUp);
  const size = ([box]: Box[]) => pixelsPerMetre(framing, moment.view, box!);
  const boxes = size(stacked) > size(beside) ? stacked : beside;
  return boxes.map((box, at) => ({
    ...shared,
    take: at === 0 ? framed[1] : correct,
    framed,
    box,
    headroom: LABEL_HEIGHT,
  }));
}
