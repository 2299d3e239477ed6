import { StorageUnavailable } from "./errors";

/** Long enough for a reloading page to let go. */
const WAIT_MS = 1500;

/** Takes the database for this tab until it closes: the browser lets only one tab open the file. */
export const claimDatabase = (): Promise<void> =>
  new Promise((resolve, reject) => {
    const holdForever = () => new Promise(() => resolve());
    navigator.locks
      .request("database", { signal: AbortSignal.timeout(WAIT_MS) }, holdForever)
      .catch(() =>
        reject(new StorageUnavailable("The app is open in another tab. Close that tab, then reload.")),
      );
  });
