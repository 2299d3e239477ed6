/** Sets and marks a blind review: can someone who sees no words tell the exercise, each step of its set-up, and the mistake? */
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join, relative } from "node:path";
import { parseArgs } from "node:util";
import * as v from "valibot";
import { runCommand } from "../command";
import { inDarkroom } from "../darkroom";
import { saveStacked } from "../darkroom/stack";
import { findSubjects } from "../subjects";
import { exercisePapers, mistakePapers, numbered, QUESTIONS_PER_IMAGE, setupPapers, STRIP } from "./papers";
import { mark, type AnswerKey, type Question } from "./quiz";

const USAGE = `npm run -s films:blind -- exercises|setups|mistakes [video ids or families] --out <folder> --key <file>
  --seed <text>   the draw and every order follow from it
  --count 100     how many to draw (all unless told)
npm run -s films:blind -- score --key <file> --answers <file>`;

const KINDS = {
  exercises: {
    papers: exercisePapers,
    instructions:
      "Each numbered strip shows one exercise in six pictures, in reading order: three moments from one camera, " +
      "then more from a second, and last a close look at the grip if the hands hold something. " +
      'Choose its name from the options. Answer as JSON, by number: {"1": {"choice": "<an option>"}, ...}',
  },
  setups: {
    papers: setupPapers,
    instructions:
      "Each numbered strip shows one step of getting ready for an exercise, in four pictures from left to right. " +
      'Choose the line that describes it. Answer as JSON, by number: {"1": {"choice": "<an option>"}, ...}',
  },
  mistakes: {
    papers: mistakePapers,
    instructions:
      "Each numbered strip shows an exercise twice, in its left and its right half, at the same three moments in " +
      "reading order. One half is correct and the other has one fault. " +
      'Answer as JSON, by number: {"1": {"side": "<left or right: the faulty one>", "choice": "<an option>"}, ...}',
  },
};

const settingFlags = v.pipe(
  v.object(
    {
      out: v.string(),
      key: v.string(),
      seed: v.string(),
      count: v.optional(v.pipe(v.string(), v.digits("--count is a whole number."), v.toNumber())),
    },
    "--out, --key and --seed are all needed.",
  ),
  v.check(
    ({ out, key }) => relative(out, key).startsWith(".."),
    "Keep the key outside the reviewer's folder.",
  ),
);
const scoringFlags = v.object(
  { key: v.string(), answers: v.string() },
  "--key and --answers are both needed.",
);
const answersSchema = v.record(
  v.string(),
  v.object({ choice: v.optional(v.string()), side: v.optional(v.string()) }),
);

const readJson = (path: string): unknown => JSON.parse(readFileSync(path, "utf8"));
const writeJson = (path: string, value: unknown) => writeFileSync(path, JSON.stringify(value, null, 1));

async function setReview(kind: keyof typeof KINDS, names: string[], flags: unknown): Promise<void> {
  const { out, key, seed, count } = v.parse(settingFlags, flags);
  const papers = KINDS[kind].papers(await findSubjects(names.length ? names : ["all"]), seed, count);
  const questions: Question[] = [];
  const answerKey: AnswerKey = {};
  mkdirSync(out, { recursive: true });
  await inDarkroom(async (develop) => {
    for (let first = 0; first < papers.length; first += QUESTIONS_PER_IMAGE) {
      const image = `${String(first / QUESTIONS_PER_IMAGE + 1).padStart(3, "0")}.png`;
      const strips: Buffer[] = [];
      for (const { picture, question, answer } of papers.slice(first, first + QUESTIONS_PER_IMAGE)) {
        const number = questions.length + 1;
        strips.push(await develop(numbered(picture, number)));
        questions.push({ number, image, ...question });
        answerKey[number] = answer;
      }
      await saveStacked(strips, STRIP, join(out, image));
    }
  });
  writeJson(join(out, "questions.json"), { instructions: KINDS[kind].instructions, questions });
  writeJson(key, answerKey);
  console.log(
    `${questions.length} questions are in ${join(out, "questions.json")}, and their answers in ${key}.`,
  );
}

function score(flags: unknown): void {
  const { key, answers } = v.parse(scoringFlags, flags);
  const { asked, right, misses } = mark(
    readJson(key) as AnswerKey,
    v.parse(answersSchema, readJson(answers)),
  );
  const said = (answer?: { choice?: string; side?: string }) =>
    answer ? [answer.choice, answer.side].filter(Boolean).join(", ") : "nothing";
  for (const { number, expected, given } of misses)
    console.log(`${number} ${expected.videoId}: is ${said(expected)}; answered ${said(given)}`);
  console.log(`${right} of ${asked} right (${((100 * right) / asked).toFixed(1)}%)`);
}

runCommand(USAGE, async () => {
  const text = { type: "string" } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { out: text, key: text, seed: text, count: text, answers: text },
  });
  const [action, ...names] = positionals;
  if (action === "score") return score(values);
  if (action !== "exercises" && action !== "setups" && action !== "mistakes")
    throw new Error("Say exercises, setups, mistakes or score.");
  await setReview(action, names, values);
});
