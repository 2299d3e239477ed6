import type { Connection } from "@/db/connection";
import { replaceDatabase } from "@/db/database";
import type { PersonalData } from "@/db/personalData";
import { loadEntitlements, saveEntitlements } from "@/db/repositories/entitlement";
import { giveUpUnsynced } from "@/db/repositories/health";
import { checkSoundness, type Contents } from "@/db/soundness";
import { stage } from "@/db/staging";
import { readStores, rehearseLaunch, startOver } from "./hydrate";
import { usePremium } from "./premium";

/** Data that has been proved to open, and waits in memory to take the place of what is stored. */
export interface ReplacementData extends Contents {
  staged: Connection;
}

/** Changes nothing. Rejects if the app could not run on the data. */
export async function prepareReplacement(data: PersonalData, isSalvaged = false): Promise<ReplacementData> {
  const staged = await stage(data, isSalvaged);
  try {
    const contents = await checkSoundness(staged.db);
    // What was unsent when the data was saved may have reached the health store since.
    await giveUpUnsynced(staged.db);
    await staged.transact(() => rehearseLaunch(staged.db));
    return { ...contents, staged };
  } catch (error) {
    await staged.close();
    throw error;
  }
}

/** Frees its memory. */
export const dropReplacement = ({ staged }: ReplacementData): void => void staged.close().catch(console.warn);

/** What the store and the backend said of Premium stays. Where that cannot be read, the answer in force does. */
export async function putInPlace(replacement: ReplacementData): Promise<void> {
  await replaceDatabase(replacement.staged, async (transaction, old) => {
    const { granted } = usePremium.getState();
    await saveEntitlements(
      transaction.db,
      await loadEntitlements(old).catch(() => (granted ? [granted] : [])),
    );
    await readStores(transaction);
  });
  dropReplacement(replacement);
  await startOver();
}
