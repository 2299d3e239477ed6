import * as v from "valibot";
import { searchExercises } from "../src/catalog";
import { adviseRequestSchema, answerAdvice, formatAdvice } from "./advise";
import { catalogEntry, formatCatalog } from "./catalog";
import {
  adviseRequestOf,
  planRequestOf,
  readArguments,
  refuseStrayFlags,
  USAGE,
  UsageError,
  type Flags,
} from "./flags";
import { formatImport, importAnswer, importFile } from "./import";
import { linesOf, LONGEST_LINE_BYTES } from "./lines";
import { answerPlan, formatPlan, planRequestSchema } from "./plan";

function command<Schema extends v.GenericSchema, Answer>(
  schema: Schema,
  answer: (request: v.InferOutput<Schema>) => Answer,
  format: (answer: Answer) => string,
  requestOf: (flags: Flags, today: string) => unknown,
) {
  const answerTo = (request: unknown) => {
    const checked = v.safeParse(schema, request, { abortEarly: true });
    if (!checked.success) throw new UsageError(checked.issues[0].message);
    return answer(checked.output);
  };
  return { answerTo, print: (flags: Flags, today: string) => format(answerTo(requestOf(flags, today))) };
}

const COMMANDS = {
  plan: command(planRequestSchema, answerPlan, formatPlan, planRequestOf),
  advise: command(adviseRequestSchema, answerAdvice, formatAdvice, adviseRequestOf),
};

/** Every text in a request is a lower-case word, an id or a date. */
const tidied = (_key: string, value: unknown) =>
  typeof value === "string" ? value.trim().toLowerCase() : value;

function answerLine(line: string | null, answerTo: (request: unknown) => unknown): unknown {
  if (line === null) return { error: `A request may be ${LONGEST_LINE_BYTES} bytes long at most.` };
  try {
    return answerTo(JSON.parse(line.trim(), tidied));
  } catch (error) {
    if (error instanceof SyntaxError)
      return { error: "The line is not valid JSON. Write each request on one line." };
    if (error instanceof UsageError) return { error: error.message };
    throw error;
  }
}

/** Yields the command's output, an answer at a time. Throws a UsageError for a bad command line. */
export async function* runCoach(
  args: string[],
  input: AsyncIterable<Buffer>,
  today: string,
): AsyncGenerator<string> {
  const { values: flags, positionals } = readArguments(args);
  const name = positionals.join(" ");
  if (flags.help) return yield `${USAGE}\n`;
  if (positionals[0] === "import") {
    refuseStrayFlags("import", flags);
    if (positionals.length !== 2) throw new UsageError("import takes one file.");
    const history = await importFile(positionals[1]!, flags, input);
    return yield `${flags.json ? JSON.stringify(importAnswer(history)) : formatImport(history)}\n`;
  }
  if (name !== "catalog" && name !== "plan" && name !== "advise")
    throw new UsageError(`The command must be catalog, plan, advise or import.\n\n${USAGE}`);
  refuseStrayFlags(name, flags);

  if (name === "catalog") {
    const found = searchExercises(flags.search ?? "");
    yield `${flags.json ? JSON.stringify(found.map(catalogEntry)) : formatCatalog(found)}\n`;
  } else if (!flags.json) yield `${COMMANDS[name].print(flags, today)}\n`;
  else if (Object.keys(flags).length > 1)
    throw new UsageError("--json reads its requests from standard input, and takes no other flag.");
  else
    for await (const line of linesOf(input))
      if (line?.trim() !== "") yield `${JSON.stringify(answerLine(line, COMMANDS[name].answerTo))}\n`;
}
