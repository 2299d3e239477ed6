import { create } from "zustand";
import { write, type Db } from "@/db/database";
import { loadPreferences, savePreference } from "@/db/repositories/preferences";

const usePreferences = create<Record<string, unknown>>(() => ({}));

export async function hydratePreferences(db: Db): Promise<void> {
  usePreferences.setState(await loadPreferences(db), true);
}

/** A small stored JSON value. Its name and shape are part of the stored format. */
export function definePreference<Value extends NonNullable<unknown>>(name: string, initial: Value) {
  const select = (values: Record<string, unknown>) => (values[name] as Value | undefined) ?? initial;
  return {
    useValue: (): Value => usePreferences(select),
    get: (): Value => select(usePreferences.getState()),
    set: (value: Value): Promise<void> =>
      write(async ({ db, afterCommit }) => {
        await savePreference(db, name, value);
        afterCommit(() => usePreferences.setState({ [name]: value }));
      }),
  };
}
