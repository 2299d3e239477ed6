import type { TableDump } from "./bulk";

/** In a column that has a dictionary, each cell is the index of its value there. */
export interface PackedTable extends TableDump {
  dictionaries?: Record<string, readonly unknown[]>;
}

/** A dictionary pays once its values come up this often. */
const LEAST_REPEATS = 3;

/** Writes each often repeated text or weight once. */
export function packed({ name, columns, rows }: TableDump): PackedTable {
  const indexes = columns.map((_, column) => {
    const values = new Map<unknown, number>();
    for (const row of rows) if (!values.has(row[column])) values.set(row[column], values.size);
    const isWordy = [...values.keys()].some((value) => !Number.isInteger(value));
    return isWordy && values.size * LEAST_REPEATS <= rows.length ? values : null;
  });
  const dictionaries = columns.flatMap((column, at) =>
    indexes[at] ? [[column, [...indexes[at].keys()]] as const] : [],
  );
  if (dictionaries.length === 0) return { name, columns, rows };
  return {
    name,
    columns,
    dictionaries: Object.fromEntries(dictionaries),
    rows: rows.map((row) => row.map((cell, column) => indexes[column]?.get(cell) ?? cell)),
  };
}

export function unpacked({ dictionaries, ...table }: PackedTable): TableDump {
  if (!dictionaries) return table;
  const values = table.columns.map((column) => dictionaries[column]);
  const valueOf = (cell: unknown, column: number) => (values[column] ? values[column][cell as number] : cell);
  return { ...table, rows: table.rows.map((row) => row.map(valueOf)) };
}
