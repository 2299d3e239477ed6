import * as v from "valibot";
import { create } from "zustand";
import { write, type Transaction } from "@/db/database";
import { loadPreferences, savePreference } from "@/db/repositories/preferences";

const usePreferences = create<Record<string, unknown>>(() => ({}));

export async function hydratePreferences({ db, afterCommit }: Transaction): Promise<void> {
  const values = await loadPreferences(db);
  afterCommit(() => usePreferences.setState(values, true));
}

/** A small stored JSON value, `initial` until one that fits `schema` is stored. Both name and shape are part of the stored format. */
export function definePreference<Value extends NonNullable<unknown>>(
  name: string,
  schema: v.GenericSchema<unknown, Value>,
  initial: NoInfer<Value>,
) {
  // Parsing makes a new object, and a screen must get the same one until the value changes.
  let latest = { stored: undefined as unknown, value: initial };
  function select({ [name]: stored }: Record<string, unknown>): Value {
    if (stored !== latest.stored) latest = { stored, value: v.parse(v.fallback(schema, initial), stored) };
    return latest.value;
  }
  const get = (): Value => select(usePreferences.getState());
  /** As part of a larger transaction. */
  async function setIn({ db, afterCommit }: Transaction, value: Value): Promise<void> {
    await savePreference(db, name, value);
    afterCommit(() => usePreferences.setState({ [name]: value }));
  }
  /** Each edit sees the one before, so that quick taps build on each other. */
  const edit = (change: (value: Value) => Value): Promise<void> =>
    write((transaction) => setIn(transaction, change(get())));
  return {
    setIn,
    useValue: (): Value => usePreferences(select),
    get,
    edit,
    set: (value: Value) => edit(() => value),
  };
}
