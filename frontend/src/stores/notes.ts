import { create } from "zustand";
import { write, type Transaction } from "@/db/database";
import { loadNotes, saveNote } from "@/db/repositories/exercises";

/** Each exercise's lasting note, by its id. */
export const useNotes = create<Partial<Record<string, string>>>(() => ({}));

export async function hydrateNotes({ db, afterCommit }: Transaction): Promise<void> {
  const rows = await loadNotes(db);
  afterCommit(() => useNotes.setState(Object.fromEntries(rows.map(({ id, note }) => [id, note])), true));
}

export const noteOf = (exerciseId: string): string => useNotes.getState()[exerciseId] ?? "";

export const editNote = (exerciseId: string, note: string): Promise<void> =>
  write(async ({ db, afterCommit }) => {
    await saveNote(db, exerciseId, note);
    afterCommit(() => useNotes.setState({ [exerciseId]: note }));
  });
