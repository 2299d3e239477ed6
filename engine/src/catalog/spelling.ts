import uFuzzy from "@leeoniya/ufuzzy";

const PLAIN = /^[ -~]*$/;
const withoutAccents = (text: string) =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/ß/g, "ss")
    .replace(/ı/g, "i");

/** Lower case, without accents. */
export const folded = (text: string): string =>
  PLAIN.test(text) ? text.toLowerCase() : withoutAccents(text.toLowerCase());

/** The words of a name or a query, in any script. */
export const wordsOf = (text: string): string[] =>
  folded(text)
    .replace(/['’]/g, "")
    .split(/[^a-z\d\u00c0-\u1fff\u3040-\ud7af]+/)
    .filter(Boolean);

const ONE_SLIP = { intraSlice: [1, Infinity], intraIns: 1, intraSub: 1, intraTrn: 1, intraDel: 1 } as const;
const LONGEST_WORD = 20;
let matcher: uFuzzy | undefined;

/** The words that begin as `typed` does, but for one wrong, missing, extra or swapped letter after the first. */
export function wordsNear(typed: string, words: readonly string[]): string[] {
  if (typed.length > LONGEST_WORD || !/^[a-z]+$/.test(typed)) return [];
  matcher ??= new uFuzzy({
    intraMode: 1,
    interLft: 2,
    intraIns: 1,
    intraRules: () => ({ ...ONE_SLIP, intraSlice: [...ONE_SLIP.intraSlice] }),
    // The default builds a collator, which is slow to start and is needed only for sorting.
    compare: () => 0,
  });
  const alike = words.filter((word) => word[0] === typed[0]);
  return (matcher.filter(alike, typed) ?? []).map((index) => alike[index]!);
}
