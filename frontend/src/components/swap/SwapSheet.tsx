import { useIsFocused, useNavigation } from "@react-navigation/native";
import { exerciseById, type Exercise } from "@workout/engine/catalog";
import {
  excludeExercise,
  itemsOf,
  type PlanItem,
  type Programme,
  type SwapScope,
} from "@workout/engine/plan";
import { alternativesFor, NO_ALTERNATIVE } from "@workout/engine/swaps";
import { useState } from "react";
import { Segments } from "@/components/plan/Segments";
import { Button, Dialog, EmptyState, Row, RowGroup, Sheet, useIsCramped } from "@/components/ui";
import { haptics } from "@/services/haptics";
import { attempt } from "@/stores/attempt";
import { changePlan, usePlan } from "@/stores/plan";
import { swapPlanItem } from "@/stores/swaps";
import { showToast } from "@/stores/toast";
import { AlternativeRow } from "./AlternativeRow";

const SCOPES = [
  { value: "session", title: "This session" },
  { value: "cycle", title: "Whole cycle" },
] as const;

interface Props {
  /** Null while closed. */
  itemId: string | null;
  onClose: () => void;
}

export function SwapSheet({ itemId, onClose }: Props) {
  const programme = usePlan((state) => state.programme);
  const session = programme?.cycle.sessions.find((session) =>
    itemsOf(session).some(({ id }) => id === itemId),
  );
  const item = session && itemsOf(session).find(({ id }) => id === itemId);
  if (!programme || !session || !item) return null;
  return (
    <Alternatives
      key={item.id}
      programme={programme}
      item={item}
      isUnderWay={session.status === "in_progress"}
      onClose={onClose}
    />
  );
}

interface AlternativesProps {
  programme: Programme;
  item: PlanItem;
  isUnderWay: boolean;
  onClose: () => void;
}

function Alternatives({ programme, item, isUnderWay, onClose }: AlternativesProps) {
  const navigation = useNavigation();
  // The sheet steps aside while an alternative's page is open, and comes back as it was.
  const isFocused = useIsFocused();
  const isCramped = useIsCramped();
  const [scope, setScope] = useState<SwapScope>("session");
  const [isAsking, setAsking] = useState(false);
  const { excluded } = programme.memory;
  const current = exerciseById(item.exerciseId);
  const isExcluded = excluded.includes(current.id);
  const original =
    item.swappedFrom && !excluded.includes(item.swappedFrom) ? exerciseById(item.swappedFrom) : null;
  const alternatives = alternativesFor(programme, item.id);

  async function swapTo({ id, name }: Exercise, reach: SwapScope) {
    onClose();
    if (!(await attempt(() => swapPlanItem({ itemId: item.id, exerciseId: id, scope: reach })))) return;
    haptics.success();
    showToast(`${name} is in for ${reach === "cycle" ? "the rest of this cycle" : "this session"}.`);
  }

  async function exclude() {
    setAsking(false);
    // The plan never changes a workout that is under way, so the trainee picks today's stand-in.
    if (!isUnderWay) onClose();
    const saved = await attempt(() =>
      changePlan((plan, context) => excludeExercise(plan, current.id, context)),
    );
    if (saved && !isUnderWay) showToast(`${current.name} is out of your plan.`);
  }

  const exclusion = !isExcluded && (
    <Button
      title="Never give me this exercise"
      icon="slash"
      variant="plain"
      compact
      onPress={() => setAsking(true)}
    />
  );

  return (
    <Sheet
      visible={isFocused}
      title={`Swap ${current.name}`}
      subtitle={
        isExcluded
          ? "It is out of your future sessions. Pick one for today."
          : `Best match first.${isUnderWay ? " Your done sets are kept." : ""}`
      }
      onClose={onClose}
      footer={!isCramped && exclusion}
    >
      {alternatives.length > 0 && (
        <Segments label="Swap for" options={SCOPES} value={scope} onChange={setScope} />
      )}
      {original && (
        <RowGroup>
          <Row
            icon="rotate-ccw"
            title={`Back to ${original.name}`}
            trailing={null}
            onPress={() => swapTo(original, item.swapScope ?? scope)}
          />
        </RowGroup>
      )}
      {alternatives.length > 0 ? (
        <RowGroup>
          {alternatives.map((alternative) => (
            <AlternativeRow
              key={alternative.exercise.id}
              alternative={alternative}
              range={item}
              onPick={() => swapTo(alternative.exercise, scope)}
              onInspect={() => navigation.navigate("ExerciseDetail", { exerciseId: alternative.exercise.id })}
            />
          ))}
        </RowGroup>
      ) : (
        <EmptyState
          icon="repeat"
          title={NO_ALTERNATIVE}
          message="You can keep this exercise, or skip its sets."
        />
      )}
      {isCramped && exclusion}
      <Dialog
        visible={isAsking}
        title={`Never plan ${current.name}?`}
        message="Another exercise takes its place, in this cycle and every later one. You can undo this under Excluded exercises, on the Plan tab."
        confirmTitle="Exclude it"
        onConfirm={exclude}
        onCancel={() => setAsking(false)}
      />
    </Sheet>
  );
}
