/** Lays one film out as a strip of a contact sheet. */
import type { Build } from "@workout/engine/film";
import { musclesOf } from "../src/athlete/tint";
import { closeUpOf } from "../src/film/moment";
import { peakOf, worstMoment } from "../src/motion/frame";
import type { Film, View } from "../src/motion/types";
import { framingOf } from "../src/stage/stage";
import { Take } from "../src/stage/take";
import { pixelsPerMetre, type Box } from "../src/stage/framing";
import { COLOURS } from "../src/stage/palette";
import type { Cell, Label, Picture } from "./darkroom/picture";
import type { Subject } from "./subjects";

export const SHEET_SIZE = 1896;
export const FILMS_PER_SHEET = 4;
export const TITLE_HEIGHT = 22;
const NOTE_HEIGHT = 16;
const GAP = 2;

export type UnplacedCell = Omit<Cell, "box">;

export interface StripOptions {
  build: Build;
  /** One film fills the sheet, with more moments. */
  large: boolean;
  /** Replaces the film's first camera and every mistake's. */
  view?: View;
  /** Replaces the moments of the lift. */
  moments?: number[];
}

/** The moments that tell a lift, as seen by its first and its second camera. */
export function keyMoments(film: Film): [number[], number[]] {
  const peak = peakOf(film);
  const rise = [0, peak / 2, peak];
  return film.play === "cycle" ? [rise, [peak, (peak + 0.25) % 1, (peak + 0.5) % 1]] : [rise, rise];
}

/** Equal boxes that fill an area row by row. */
export function grid(count: number, columns: number, area: Box): Box[] {
  const width = Math.floor(area.width / columns);
  const height = Math.floor(area.height / Math.ceil(count / columns));
  return Array.from({ length: count }, (_, at) => ({
    x: area.x + (at % columns) * width,
    y: area.y + Math.floor(at / columns) * height,
    width: width - GAP,
    height: height - GAP,
  }));
}

/** The layout, a box for each cell, that shows the athlete largest. */
export function roomiest(film: Film, cells: UnplacedCell[], layouts: Box[][]): Box[] {
  const take = new Take(film);
  const athleteSize = ([box]: Box[]) =>
    cells.reduce(
      (sum, { view, closeUp }) => sum + Math.log(pixelsPerMetre(framingOf([take], closeUp), view, box!)),
      0,
    );
  return layouts.reduce((best, layout) => (athleteSize(layout) > athleteSize(best) ? layout : best));
}

function cellsOf(film: Film, { large, view, moments }: StripOptions): UnplacedCell[] {
  const closeSteps = film.play === "cycle" ? [0, 0.17, 0.33, 0.5, 0.67, 0.83] : [0, 0.2, 0.4, 0.6, 0.8, 1];
  const chosen = moments ?? (large ? closeSteps : undefined);
  const [first, second] = chosen ? [chosen, chosen] : keyMoments(film);
  return [
    ...first.map((progress) => ({ progress, view: view ?? film.views[0], tint: 1 })),
    ...second.map((progress) => ({
      progress,
      view: film.views[1],
      tint: 1,
      guide: film.guide,
      closeUp: closeUpOf(film),
    })),
    ...Object.entries(film.mistakes).flatMap(([fault, mistake]) => {
      const shared = {
        fault,
        progress: worstMoment(film, fault),
        view: view ?? mistake.view,
        guide: mistake.guide,
        closeUp: closeUpOf(film, fault),
      };
      return [true, false].map((mistaken) => ({ ...shared, mistaken, tint: 0 }));
    }),
  ];
}

function noteOf({ fault, mistaken, progress, view }: UnplacedCell): Pick<Label, "text" | "colour"> {
  const where = `at ${Number(progress.toFixed(2))} from ${view.join(",")}`;
  if (fault === undefined) return { text: where, colour: "#bbb" };
  return mistaken
    ? { text: fault, colour: COLOURS.mistake }
    : { text: `correct ${where}`, colour: COLOURS.correct };
}

export function stripOf({ exercise, film }: Subject, options: StripOptions): Picture {
  const height = options.large ? SHEET_SIZE : SHEET_SIZE / FILMS_PER_SHEET;
  const area = { x: 0, y: TITLE_HEIGHT, width: SHEET_SIZE, height: height - TITLE_HEIGHT };
  const cells = cellsOf(film, options);
  const belowNote = (box: Box) => ({ ...box, y: box.y + NOTE_HEIGHT, height: box.height - NOTE_HEIGHT });
  // An even number of columns keeps each mistake beside its correct form.
  const layouts = [2, 4, 6, cells.length].map((columns) => grid(cells.length, columns, area).map(belowNote));
  const boxes = roomiest(film, cells, layouts);

  const title = `${exercise.videoId}   (${exercise.equipment.join(", ")}; ${options.build})`;
  return {
    film,
    muscles: musclesOf(exercise),
    build: options.build,
    width: SHEET_SIZE,
    height,
    cells: cells.map((cell, at) => ({ ...cell, box: boxes[at]! })),
    labels: [
      { text: title, x: 4, y: 17, colour: "#fff", size: 17 },
      ...cells.map((cell, at) => ({ ...noteOf(cell), x: boxes[at]!.x + 3, y: boxes[at]!.y - 4, size: 12 })),
    ],
  };
}
