import { isCustomId, searchExercises, wordsOf, type Exercise } from "@workout/engine/catalog";
import { otherReadingOf, type ImportChoices, type Match } from "@workout/engine/transfer";
import { useCallback, useState } from "react";
import { ExerciseStill } from "@/components/ExerciseStill";
import { ExercisePicker } from "@/components/picker/ExercisePicker";
import { Button, Row, RowGroup, Sheet, ToggleRow } from "@/components/ui";
import { counted } from "@/constants/labels";
import { exerciseOf } from "@/stores/customExercises";
import { READING_WORDS } from "./wording";

interface Props {
  match: Match;
  onChoose: (choice: Omit<ImportChoices[number], "key">) => void;
  onClose: () => void;
}

/** As much of the name as finds anything. Its last words usually say most. */
function queryFor(name: string): string {
  const words = wordsOf(name.replace(/\(.*/, ""));
  return (
    words.map((_, from) => words.slice(from).join(" ")).find((query) => searchExercises(query).length > 0) ??
    ""
  );
}

export function MatchSheet({ match: { found, exerciseId, reading }, onChoose, onClose }: Props) {
  const [isPicking, setPicking] = useState(false);
  const accepts = useCallback(({ timed }: Exercise) => timed === found.timed, [found.timed]);
  const other = otherReadingOf(found, exerciseId);
  return (
    <Sheet
      visible
      title={found.name}
      subtitle={`${counted(found.sets, "set")} in the file`}
      onClose={onClose}
      footer={<Button title="Done" onPress={onClose} />}
    >
      <RowGroup title="Imported as">
        {exerciseId === null ? (
          <Row icon="user" title="Your own exercise" subtitle="With history and advice, and no video" />
        ) : (
          <Row leading={<ExerciseStill exerciseId={exerciseId} />} title={exerciseOf(exerciseId).name} />
        )}
        {other && (
          <ToggleRow
            title={READING_WORDS[other].other}
            subtitle={READING_WORDS[other].effect}
            value={reading === other}
            onChange={(isOn) => onChoose({ reading: isOn ? other : "as_written" })}
          />
        )}
      </RowGroup>
      <RowGroup>
        <Row
          icon="search"
          title={exerciseId ? "Choose another exercise" : "Choose an exercise"}
          onPress={() => setPicking(true)}
        />
        {exerciseId && !isCustomId(exerciseId) && (
          <Row
            icon="user"
            title="Keep it as my own exercise"
            trailing={null}
            onPress={() => onChoose({ exerciseId: null })}
          />
        )}
      </RowGroup>
      {isPicking && (
        <ExercisePicker
          title="Choose its match"
          subtitle={found.name}
          initialQuery={queryFor(found.name)}
          accepts={accepts}
          onPick={({ id }) => onChoose({ exerciseId: id, reading: reading ?? "as_written" })}
          onClose={() => setPicking(false)}
        />
      )}
    </Sheet>
  );
}
