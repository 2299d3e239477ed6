import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import * as v from "valibot";
import { actStripOf } from "./actStrips";
import { buildFlag, runCommand } from "./command";
import { inDarkroom } from "./darkroom";
import { saveStacked } from "./darkroom/stack";
import { FILMS_PER_SHEET, SHEET_SIZE, stripOf } from "./strips";
import { findSubjects } from "./subjects";

const USAGE = `npm run -s films:sheet -- <video ids, families or all> --out <folder>
  --build female|male   the athlete (male unless told)
  --acts                the set-up, the finish and getting stuck, in place of the lift
  --large               one film a sheet, with more moments
  --view=120,30         another camera (azimuth, elevation) for the first angle and the mistakes
  --at 0,0.3,1          other moments of the lift`;

const numbers = v.pipe(
  v.string(),
  v.transform((text) => text.split(",").map(Number)),
);
const flags = v.object(
  {
    out: v.string(),
    build: v.optional(buildFlag, "male"),
    acts: v.optional(v.boolean(), false),
    large: v.optional(v.boolean(), false),
    view: v.optional(
      v.pipe(numbers, v.tuple([v.number("--view is two numbers."), v.number("--view is two numbers.")])),
    ),
    at: v.optional(v.pipe(numbers, v.array(v.number("--at is a list of numbers.")))),
  },
  "--out is missing.",
);

runCommand(USAGE, async () => {
  const text = { type: "string" } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      out: text,
      build: text,
      view: text,
      at: text,
      large: { type: "boolean" },
      acts: { type: "boolean" },
    },
  });
  const { out, at: moments, ...options } = v.parse(flags, values);
  if (!positionals.length) throw new Error("Name a film or a family.");
  const subjects = await findSubjects(positionals);
  const perSheet = options.large ? 1 : FILMS_PER_SHEET;
  mkdirSync(out, { recursive: true });

  await inDarkroom(async (develop) => {
    for (let first = 0; first < subjects.length; first += perSheet) {
      const strips = new Map<string, Buffer>();
      for (const subject of subjects.slice(first, first + perSheet)) {
        try {
          strips.set(
            subject.exercise.videoId,
            await develop((options.acts ? actStripOf : stripOf)(subject, { ...options, moments })),
          );
        } catch (error) {
          console.error(`${subject.exercise.videoId} could not be drawn: ${(error as Error).message}`);
          process.exitCode = 1;
        }
      }
      if (!strips.size) continue;
      const ids = [...strips.keys()];
      const path = join(out, `${ids[0]}.png`);
      await saveStacked([...strips.values()], { width: SHEET_SIZE, height: SHEET_SIZE / perSheet }, path);
      console.log(`${path}: ${ids.join(", ")}`);
    }
  });
});
