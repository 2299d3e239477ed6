import { exerciseById, matchName, wordsOf } from "../../catalog";

const CARDIO =
  /\b(run|running|jog|jogging|sprints?|treadmill|cycling|bike|spinning|peloton|elliptical|cross trainer|rowing|rower|erg|skierg|stair\w*|swim|swimming|hike|hiking|walking$|^walk$|cardio|hiit|aerobics|jump rope|skipping|boxing|laufband|laufen|radfahren|correr|caminar|cinta|bicicleta|esteira|corrida|tapis|velo)\b/;

/** For a row that has a time or a distance, and no reps. */
export const isCardio = (name: string): boolean =>
  CARDIO.test(wordsOf(name).join(" ")) && matchName(name) === null;

export function isTimed(name: string): boolean {
  const id = matchName(name);
  return id !== null && exerciseById(id).timed;
}

/** Whether a negative weight on this exercise can mean help. */
export const isHelped = (name: string): boolean =>
  /assist/i.test(name) || matchName(`${name} assisted`) !== null;
