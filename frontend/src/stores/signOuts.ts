import { postSignOut } from "@/api/auth";
import { isUnauthorized } from "@/api/client";
import { secrets } from "@/services/secrets";
import { createQueue } from "@/utils/queue";

/** The tokens that were signed out here and that the backend still honours, apart by spaces. */
const SECRET = "signOuts";

const owed = async (): Promise<string[]> => (await secrets.get(SECRET))?.split(" ") ?? [];

const enqueue = createQueue();

const changeOwed = (change: (tokens: string[]) => string[]) =>
  enqueue(async () => {
    const tokens = change(await owed());
    await (tokens.length > 0 ? secrets.set(SECRET, tokens.join(" ")) : secrets.remove(SECRET));
  });

export const oweSignOut = (token: string): Promise<void> => changeOwed((tokens) => [...tokens, token]);

/** Tells the backend of each sign-out. One that does not arrive is kept for the next time. */
export async function deliverSignOuts(): Promise<void> {
  for (const token of await owed()) {
    const hasEnded = await postSignOut(token).then(() => true, isUnauthorized);
    if (hasEnded) await changeOwed((tokens) => tokens.filter((other) => other !== token));
  }
}
