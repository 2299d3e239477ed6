import { StorageInUse } from "./errors";

const LOCK = "database";
/** Long enough for a reloading page to let go. */
const WAIT_MS = 1500;

/** Takes the database for this tab until it closes: the browser lets only one tab open the file. */
export const claimDatabase = (): Promise<void> =>
  new Promise((resolve, reject) => {
    const waiting = new AbortController();
    const holdForever = () => new Promise(() => resolve());
    navigator.locks
      .request(LOCK, { signal: waiting.signal }, holdForever)
      .catch(() => reject(new StorageInUse("The app is open in another tab. Close that tab, then reload.")));
    // On a slow phone the time can run out before a free lock is handed over, so the browser has the last word.
    const giveUpIfHeld = async () => {
      const { pending = [] } = await navigator.locks.query();
      if (pending.some(({ name }) => name === LOCK)) waiting.abort();
    };
    setTimeout(() => void giveUpIfHeld().catch(reject), WAIT_MS);
  });
