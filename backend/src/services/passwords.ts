import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import pLimit from "p-limit";
import { ApiError } from "../apiError";

/** One of OWASP's equivalent scrypt settings; 32 MB a hash. A stored hash carries its own, so these can rise. */
const COST = { N: 2 ** 15, r: 8, p: 3 };
const KEY_BYTES = 32;
/** Hashes share Node's four pool threads with file reads, so one thread is kept free for a film's first read. */
const inTurn = pLimit(3);
/** The app gives up at 10 s, so a hash that has waited this long would be work for nobody. */
const LONGEST_WAIT_MS = 8_000;

const busy = () =>
  new ApiError("rate_limited", "The server is busy. Try again in a moment.", {
    retryAfterMs: LONGEST_WAIT_MS,
  });

function deriveKey(password: string, salt: string, cost: PasswordCost): Promise<Buffer> {
  // Keyboards differ in how they encode an accented letter.
  const normalised = password.normalize("NFKC");
  return new Promise((resolve, reject) =>
    scrypt(normalised, salt, KEY_BYTES, { ...cost, maxmem: 256 * cost.N * cost.r }, (error, key) =>
      error ? reject(error) : resolve(key),
    ),
  );
}

export type PasswordCost = typeof COST;

export function passwordService(now: () => Date, cost = COST) {
  function deriveInTurn(...input: Parameters<typeof deriveKey>) {
    const deadline = now().getTime() + LONGEST_WAIT_MS;
    return inTurn(() => (now().getTime() > deadline ? Promise.reject(busy()) : deriveKey(...input)));
  }

  async function hash(password: string): Promise<string> {
    const salt = randomBytes(16).toString("base64url");
    const key = await deriveInTurn(password, salt, cost);
    return ["scrypt", cost.N, cost.r, cost.p, salt, key.toString("base64url")].join("$");
  }

  /** With no stored hash it does the same work, so that the time taken does not tell who has an account. */
  async function matches(password: string, storedHash: string | undefined): Promise<boolean> {
    if (!storedHash) return hash(password).then(() => false);
    const [, N, r, p, salt = "", key = ""] = storedHash.split("$");
    const derived = await deriveInTurn(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
    return timingSafeEqual(derived, Buffer.from(key, "base64url"));
  }

  return { hash, matches };
}

export type PasswordService = ReturnType<typeof passwordService>;
