/** Left-aligned columns, two spaces apart. */
export function table(rows: readonly (readonly (string | number)[])[], indent = ""): string {
  const width = (column: number) => Math.max(...rows.map((row) => String(row[column] ?? "").length));
  const widths = rows[0]?.map((_, column) => width(column)) ?? [];
  return rows
    .map((row) => indent + row.map((cell, at) => String(cell).padEnd(widths[at] ?? 0)).join("  "))
    .map((line) => line.trimEnd())
    .join("\n");
}
