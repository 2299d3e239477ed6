/** Whatever a caption names must be in the picture. */
import { actFrameAt } from "../motion/acts/act";
import type { Film } from "../motion/types";
import { equipmentOf } from "../props/shapes";
import type { Miss } from "./findings";

/** Words for a prop, then the equipment tags, part names or roles of which one must be there. */
const PROP_WORDS: readonly (readonly [RegExp, ...string[]])[] = [
  [/\b(un|re-?)?rack(ed)?\b(?! position)/i, "rack", "smith_machine", "stand", "kettlebell"],
  [/\bhooks?\b(?! (grip|your|the|one|both))/i, "hooks", "smith_machine"],
  [/\bsafet(y|ies)\b|\bstops\b|\bcatch(es)?\b/i, "safeties", "stops"],
  [/\bbench\b/i, "bench", "preacher_bench"],
  [/\bseat\b/i, "seat"],
  [/\b(pads?|rollers?)\b/i, "pad"],
  [/\bpins?\b(?! (your|the))/i, "pin", "safeties"],
  [/\b(pulley|cable|rope)s?\b/i, "cable"],
  [/\bbox\b|\ba step\b(?! (back|forward|away|from|in|behind))/i, "box"],
  [/\bwall\b/i, "wall"],
  [/\b(bars?|handles?)\b/i, "handle"],
  [/\bbarbell\b/i, "barbell", "landmine"],
  [/\bdumbbells?\b/i, "dumbbell"],
  [/\b(kettle)?bells?\b/i, "kettlebell"],
  [/\bbands?\b/i, "band"],
  [/\btowel\b/i, "towel"],
  [/\b(spotter|partner|chair)\b/i],
  [/\bmat\b/i, "mat"],
];

export function checkNamedProps(film: Film, setupLines: readonly string[]): Miss[] {
  if (!film.acts) return [];
  const { scenery, finish, stuck } = film.acts;
  const present = new Set([
    ...equipmentOf([...film.props, ...scenery]),
    ...actFrameAt(film, "setup", 0).shapes.flatMap(({ name, role }) => [name, role]),
  ]);
  const said = [...finish.beats, ...(stuck?.beats ?? [])].flatMap(({ say }) => say ?? []);
  return [...setupLines, ...said].flatMap((line) =>
    PROP_WORDS.flatMap(([words, ...props]) => {
      const [word] = words.exec(line) ?? [];
      if (!word || props.some((prop) => present.has(prop))) return [];
      return { check: "absentProp", detail: `"${line}" names "${word}", which the film does not show` };
    }),
  );
}
