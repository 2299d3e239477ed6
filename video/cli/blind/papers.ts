/** Pictures for a blind review. Nothing in them but the lift itself gives the answer away. */
import { catalog } from "@workout/engine/catalog";
import { BUILDS } from "@workout/engine/film";
import { musclesOf } from "../../src/athlete/tint";
import { peakOf, worstMoment } from "../../src/motion/frame";
import type { Picture } from "../darkroom/picture";
import { grid, keyMoments, type UnplacedCell } from "../strips";
import type { Subject } from "../subjects";
import { closestNeighbours, shuffled, type AnswerKey, type Question } from "./quiz";

const AREA = { x: 0, y: 0, width: 1140, height: 800 };
const COLUMNS = 3;

export interface Paper {
  picture: Picture;
  question: Omit<Question, "image">;
  answer: AnswerKey[string];
}

const shuffledText = <Text extends string>(texts: readonly Text[], seed: string) =>
  shuffled(texts, seed, String);

function pictureOf({ exercise, film }: Subject, cells: UnplacedCell[], seed: string): Picture {
  const boxes = grid(cells.length, COLUMNS, AREA);
  return {
    film,
    muscles: musclesOf(exercise),
    build: shuffledText(BUILDS, `${seed}/${exercise.id}`)[0]!,
    width: AREA.width,
    height: AREA.height,
    cells: cells.map((cell, at) => ({ ...cell, box: boxes[at]! })),
    labels: [],
  };
}

/** A row from each camera, tinted as the film is. */
export function exercisePapers(subjects: Subject[], seed: string): Paper[] {
  return shuffled(subjects, seed, ({ exercise }) => exercise.id).map((subject) => {
    const { exercise, film } = subject;
    const cells = keyMoments(film).flatMap((moments, camera) =>
      moments.map((progress) => ({ progress, view: film.views[camera]!, tint: 1 })),
    );
    const names = [exercise, ...closestNeighbours(exercise, catalog)].map(({ name }) => name);
    return {
      picture: pictureOf(subject, cells, seed),
      question: { options: shuffledText(names, `${seed}/${exercise.id}`) },
      answer: { videoId: exercise.videoId, choice: exercise.name },
    };
  });
}

/** A row with the mistake and a row without, at the same moments and from the same camera. */
export function mistakePapers(subjects: Subject[], seed: string): Paper[] {
  const mistakes = subjects.flatMap((subject) =>
    Object.keys(subject.film.mistakes).map((fault) => ({
      subject,
      fault,
      name: `${subject.exercise.id}/${fault}`,
    })),
  );
  return shuffled(mistakes, seed, ({ name }) => name).map(({ subject, fault, name }) => {
    const { exercise, film } = subject;
    const row = shuffledText(["top", "bottom"] as const, `${seed}/${name}`)[0]!;
    const worst = worstMoment(film, fault);
    const peak = peakOf(film);
    const moments = [0, worst > 0 && worst < peak ? worst : peak / 2, peak];
    const { view } = film.mistakes[fault]!;
    const cells = ["top", "bottom"].flatMap((at) =>
      moments.map((progress) => ({ progress, view, fault, mistaken: at === row, tint: 0 })),
    );
    return {
      picture: pictureOf(subject, cells, seed),
      question: { exercise: exercise.name, options: shuffledText(exercise.faults, `${seed}/${name}`) },
      answer: { videoId: exercise.videoId, choice: fault, row },
    };
  });
}
