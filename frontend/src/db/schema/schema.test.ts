import { is } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { getTableConfig, SQLiteTable } from "drizzle-orm/sqlite-core";
import { expect, test } from "vitest";
import { freshApp } from "@/testing/app";
import { contents, rows } from "@/testing/sqlite";

const declared = Object.values(import.meta.glob(["./*.ts", "!./*.test.ts"], { eager: true }))
  .flatMap(Object.values)
  .filter((value) => is(value, SQLiteTable))
  .map(getTableConfig);

test("the migrations build exactly the tables and columns that the schema declares", async () => {
  await freshApp();
  const built = Object.keys(contents()).map((table) => [
    table,
    rows(`SELECT name, lower(type), "notnull" FROM pragma_table_info('${table}')`).sort(),
  ]);
  const wanted = declared.map(({ name, columns }) => [
    name,
    columns.map((column) => [toSnakeCase(column.name), column.getSQLType(), Number(column.notNull)]).sort(),
  ]);
  expect(Object.fromEntries(built)).toEqual(Object.fromEntries(wanted));
});
