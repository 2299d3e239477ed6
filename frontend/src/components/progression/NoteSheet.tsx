import type { Exercise } from "@workout/engine/catalog";
import { useState } from "react";
import { Button, Sheet, TextField } from "@/components/ui";
import { attempt } from "@/stores/attempt";
import { editNote, noteOf } from "@/stores/notes";

const LONGEST_NOTE = 300;

/** Edits an exercise's lasting note. Closing it saves too, so that nothing typed is lost. */
export function NoteSheet({ exercise, onClose }: { exercise: Exercise; onClose: () => void }) {
  const [text, setText] = useState(() => noteOf(exercise.id));
  const note = text.trim();
  const error =
    note.length > LONGEST_NOTE
      ? `A note holds ${LONGEST_NOTE} characters; this one has ${note.length}.`
      : null;

  async function save() {
    if (error) return;
    if (note === noteOf(exercise.id) || (await attempt(() => editNote(exercise.id, note)))) onClose();
  }

  return (
    <Sheet
      visible
      title="Your note"
      subtitle={exercise.name}
      onClose={save}
      footer={<Button title="Save note" onPress={save} disabled={!!error} />}
    >
      <TextField
        label="Note"
        hideLabel
        autoFocus
        multiline
        numberOfLines={3}
        value={text}
        onChangeText={setText}
        error={error}
        placeholder="Seat on 4, narrow grip"
        hint="Shown every time this exercise comes up."
      />
    </Sheet>
  );
}
