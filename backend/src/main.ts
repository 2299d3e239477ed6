import { once } from "node:events";
import { rootCause } from "./api-error";
import { readConfig } from "./config";
import { startServer } from "./server";

async function serveUntilSignalled() {
  const config = readConfig(process.env);
  const server = startServer(config);
  // These listeners stay: a terminal and a parent process may each send the signal.
  const stopping = new AbortController();
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => stopping.abort());
  const signalled = once(stopping.signal, "abort");
  try {
    await server.started;
    if (config.isLocal) console.warn("Local mode: anyone who can reach this server can grant premium.");
    await signalled;
  } finally {
    await server.stop();
  }
}

serveUntilSignalled().catch((error) => {
  console.error(rootCause(error).message);
  process.exitCode = 1;
});
