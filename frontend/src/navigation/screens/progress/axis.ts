const ROUND_STEPS = [1, 2, 2.5, 5, 10];
const MOST_STEPS = 4;

/** Round, whole grid values, lowest first, that enclose `low` to `high`. There are at least two. */
export function gridValues(low: number, high: number): number[] {
  const least = Math.max(1, (high - low) / MOST_STEPS);
  const magnitude = 10 ** Math.floor(Math.log10(least));
  const step =
    ROUND_STEPS.map((round) => round * magnitude).find((size) => size >= least && Number.isInteger(size)) ??
    least;
  const first = Math.floor(low / step);
  const last = Math.max(first + 1, Math.ceil(high / step));
  return Array.from({ length: last - first + 1 }, (_, line) => (first + line) * step);
}

export const gridLabel = (value: number): string => (value >= 1000 ? `${value / 1000}k` : String(value));
