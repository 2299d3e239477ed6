import { createHash, randomBytes, scrypt, timingSafeEqual } from "node:crypto";

/** One of OWASP's equivalent scrypt settings; 32 MB a hash. A stored hash carries its own, so these can rise. */
const COST = { N: 2 ** 15, r: 8, p: 3 };
const KEY_BYTES = 32;

function deriveKey(password: string, salt: string, cost: typeof COST): Promise<Buffer> {
  // Keyboards differ in how they encode an accented letter.
  const normalised = password.normalize("NFKC");
  return new Promise((resolve, reject) =>
    scrypt(normalised, salt, KEY_BYTES, { ...cost, maxmem: 256 * cost.N * cost.r }, (error, key) =>
      error ? reject(error) : resolve(key),
    ),
  );
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString("base64url");
  const key = await deriveKey(password, salt, COST);
  return ["scrypt", COST.N, COST.r, COST.p, salt, key.toString("base64url")].join("$");
}

/** With no stored hash it does the same work, so that the time taken does not tell who has an account. */
export async function passwordMatches(password: string, storedHash: string | undefined): Promise<boolean> {
  if (!storedHash) return hashPassword(password).then(() => false);
  const [, N, r, p, salt = "", key = ""] = storedHash.split("$");
  const derived = await deriveKey(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, "base64url"));
}

export const newToken = () => randomBytes(32).toString("base64url");

export const digest = (text: string) => createHash("sha256").update(text).digest("base64url");
