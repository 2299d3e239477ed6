import type { ImportChoices, Match } from "@workout/engine/transfer";
import { useState } from "react";
import { Row } from "@/components/ui";
import { counted } from "@/constants/labels";
import { exerciseOf } from "@/stores/customExercises";
import { LongGroup } from "./LongGroup";
import { MatchSheet } from "./MatchSheet";
import { READING_WORDS } from "./wording";

interface Props {
  matches: Match[];
  onChoose: (choice: ImportChoices[number]) => void;
}

const describe = ({ found, exerciseId, reading }: Match) =>
  [
    exerciseId === null ? "Your own exercise" : `→ ${exerciseOf(exerciseId).name}`,
    counted(found.sets, "set"),
    reading && reading !== "as_written" && READING_WORDS[reading].other,
  ]
    .filter(Boolean)
    .join(" · ");

export function MatchList({ matches, onChoose }: Props) {
  const [openKey, setOpenKey] = useState<string | null>(null);
  // A row stays in its group when its match is changed, so that the list does not move under the finger.
  const [unmatched] = useState(
    () => new Set(matches.flatMap(({ found, exerciseId }) => (exerciseId ? [] : found.key))),
  );
  const open = matches.find(({ found }) => found.key === openKey);
  const rowOf = (match: Match) => (
    <Row
      key={match.found.key}
      title={match.found.name}
      subtitle={describe(match)}
      onPress={() => setOpenKey(match.found.key)}
    />
  );
  const [own, matched] = [true, false].map((wanted) =>
    matches.filter(({ found }) => unmatched.has(found.key) === wanted),
  ) as [Match[], Match[]];
  return (
    <>
      <LongGroup
        title={`Matched: ${matched.length}`}
        footer="Tap one to change its match. Your changes are remembered for the next import."
        items={matched}
        rowOf={rowOf}
      />
      <LongGroup
        title={`No sure match: ${own.length}`}
        footer="These become exercises of your own, with their history and advice. Tap one to match it yourself."
        items={own}
        rowOf={rowOf}
      />
      {open && (
        <MatchSheet
          match={open}
          onChoose={(choice) => onChoose({ key: open.found.key, ...choice })}
          onClose={() => setOpenKey(null)}
        />
      )}
    </>
  );
}
