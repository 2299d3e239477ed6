export const mapValues = <Key extends string, Value, Result>(
  record: Record<Key, Value>,
  change: (value: Value, key: Key) => Result,
) =>
  Object.fromEntries((Object.keys(record) as Key[]).map((key) => [key, change(record[key], key)])) as Record<
    Key,
    Result
  >;
