import { customType } from "drizzle-orm/sqlite-core";
import * as v from "valibot";

/** A column of JSON that is checked against `schema` when it is read. */
export const json = <Schema extends v.GenericSchema>(schema: Schema) =>
  customType<{ data: v.InferOutput<Schema>; driverData: string }>({
    dataType: () => "text",
    toDriver: (value) => JSON.stringify(value),
    fromDriver: (text) => v.parse(schema, JSON.parse(text)),
  })();
