import { BUILDS } from "@workout/engine/film";
import * as v from "valibot";

export const buildFlag = v.picklist(BUILDS, `--build is one of: ${BUILDS.join(", ")}.`);

/** Runs a command, and reports a failure as its message and the usage rather than a stack. */
export function runCommand(usage: string, command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(`${error.message}\n\nUsage: ${usage}`);
    process.exitCode = 1;
  });
}
