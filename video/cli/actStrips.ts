/** Lays a film's acts out as a strip of a contact sheet: the end of every move, under the caption that shows then. */
import { musclesOf } from "../src/athlete/tint";
import { beatsOf, passagesOf } from "../src/motion/acts/act";
import { ACT_NAMES } from "../src/motion/acts/types";
import type { Picture } from "./darkroom/picture";
import { FILMS_PER_SHEET, grid, SHEET_SIZE, TITLE_HEIGHT, type StripOptions } from "./strips";
import type { Subject } from "./subjects";

const NOTE_HEIGHT = 28;
const CHARACTER_WIDTH = 5.6;
const COLOURS = { setup: "#bbb", finish: "#8fd", stuck: "#fb7" };

function momentsOf({ exercise, film }: Subject, large: boolean) {
  return ACT_NAMES.filter((act) => film.acts?.[act]).flatMap((act) => {
    const passages = passagesOf(film, act);
    const whole = passages.reduce((sum, { seconds }) => sum + seconds, 0);
    const beats = beatsOf(film, act);
    // The finish is mostly the set-up backwards, so fewer pictures tell it.
    const isShown = (at: number) => act !== "finish" || (passages.length - 1 - at) % 3 === 0;
    return passages.flatMap(({ start, seconds, beat }, at) => {
      const { view, say = exercise.setup[beat] ?? "" } = beats[beat]!;
      const times = [
        ...(at === 0 && act === "setup" ? [0] : []),
        ...(large && act !== "finish" ? [0.5] : []),
        1,
      ];
      const name = `${act} move ${at + 1}`;
      return isShown(at)
        ? times.map((time) => ({ act, view, progress: (start + seconds * time) / whole, name, say }))
        : [];
    });
  });
}

export function actStripOf(subject: Subject, { large, build, view }: StripOptions): Picture {
  const { exercise, film } = subject;
  if (!film.acts) throw new Error("It has no start.");
  const height = large ? SHEET_SIZE : SHEET_SIZE / FILMS_PER_SHEET;
  const moments = momentsOf(subject, large);
  const columns = Math.ceil(large ? Math.sqrt(moments.length) : moments.length / 2);
  const boxes = grid(moments.length, columns, {
    x: 0,
    y: TITLE_HEIGHT,
    width: SHEET_SIZE,
    height: height - TITLE_HEIGHT,
  });
  return {
    film,
    muscles: musclesOf(exercise),
    build,
    width: SHEET_SIZE,
    height,
    cells: moments.map(({ act, progress, view: own }, at) => {
      const box = boxes[at]!;
      return {
        act,
        progress,
        view: view ?? own,
        tint: 0,
        box: { ...box, y: box.y + NOTE_HEIGHT, height: box.height - NOTE_HEIGHT },
      };
    }),
    labels: [
      { text: exercise.videoId, x: 4, y: 17, colour: "#fff", size: 17 },
      ...moments.flatMap(({ act, name, say }, at) => {
        const { x, y, width } = boxes[at]!;
        const lines = [name, say.slice(0, width / CHARACTER_WIDTH)];
        return lines.map((text, row) => ({
          text,
          x: x + 3,
          y: y + 12 * (row + 1),
          colour: COLOURS[act],
          size: 11,
        }));
      }),
    ],
  };
}
