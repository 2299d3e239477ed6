/** The lower of the two middle values, or 0 of none. */
export const median = (values: readonly number[]): number =>
  Float64Array.from(values).sort()[(values.length - 1) >> 1] ?? 0;
