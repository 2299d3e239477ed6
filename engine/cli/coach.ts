import { pipeline } from "node:stream/promises";
import { localDateOf } from "../src/dates";
import { runCoach } from "./commands";
import { UsageError } from "./flags";

try {
  await pipeline(runCoach(process.argv.slice(2), process.stdin, localDateOf(Date.now())), process.stdout);
} catch (error) {
  if (error instanceof UsageError) {
    console.error(error.message);
    process.exitCode = 2;
  } else if ((error as NodeJS.ErrnoException).code !== "EPIPE") throw error;
}
