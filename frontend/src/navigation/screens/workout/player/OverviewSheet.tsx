import { formatRange } from "@workout/engine/progression";
import { blockOf, type ItemProgress } from "@workout/engine/workout";
import { useState } from "react";
import { Badge, Dialog, Icon, Row, RowGroup, Sheet, ToggleRow } from "@/components/ui";
import { CARDIO_LABELS, counted, workoutTitle } from "@/constants/labels";
import { openExactAlarmSettings } from "@/services/exactAlarms";
import { attempt } from "@/stores/attempt";
import { exerciseOf } from "@/stores/customExercises";
import { discardWorkout } from "@/stores/workout";
import { send, type WorkoutView } from "../useOpenWorkout";
import { AddExercisePicker } from "./AddExercisePicker";
import { FinishButton } from "./FinishButton";

function ItemRow({
  progress,
  isCurrent,
  onPress,
}: {
  progress: ItemProgress;
  isCurrent: boolean;
  onPress: () => void;
}) {
  const { item, logged, setCount, openSetNo } = progress;
  const exercise = exerciseOf(item.exerciseId);
  const done = openSetNo === null ? <Icon name="check" color="live" /> : undefined;
  return (
    <Row
      title={exercise.name}
      subtitle={`${logged.length} of ${counted(setCount, "set")} · ${formatRange(exercise, item)}`}
      trailing={isCurrent ? <Badge title="Now" tone="ink" /> : done}
      onPress={onPress}
    />
  );
}

/** Every block, to take them in another order, and the ways to end the workout. */
export function OverviewSheet({ workout, onClose }: { workout: WorkoutView; onClose: () => void }) {
  const [isDiscarding, setDiscarding] = useState(false);
  const [isAdding, setAdding] = useState(false);
  const { open, items } = workout;
  const { sets, cardio } = open;
  const blockNos = open.blocks.map((_, at) => at + 1);

  const fate = open.sessionId === null ? "Your history stays as it was" : "It goes back into your plan";

  function show(itemId: string | null) {
    onClose();
    void send({ type: "shown", itemId });
  }

  if (isAdding) return <AddExercisePicker onClose={onClose} />;
  return (
    <Sheet
      visible
      title={workoutTitle(open)}
      subtitle="Station busy? Pick another and come back."
      onClose={onClose}
      footer={<FinishButton workout={workout} />}
    >
      {blockNos.map((blockNo) => (
        <RowGroup key={blockNo} title={`Block ${blockNo}`}>
          {blockOf(items, blockNo).map((progress) => (
            <ItemRow
              key={progress.item.id}
              progress={progress}
              isCurrent={progress === workout.current}
              onPress={() => show(progress.item.id)}
            />
          ))}
          {workout.current?.blockNo === blockNo && blockOf(items, blockNo).length > 1 && (
            <ToggleRow
              icon="users"
              title="One at a time"
              subtitle="Straight sets for this pair, with full rests"
              value={workout.current.oneAtATime}
              onChange={(oneAtATime) => void send({ type: "pairingChanged", blockNo, oneAtATime })}
            />
          )}
        </RowGroup>
      ))}
      {cardio && (
        <RowGroup title="Intervals">
          <Row
            title={CARDIO_LABELS[cardio.type]}
            subtitle={counted(cardio.rounds, "round")}
            onPress={() => show(null)}
          />
        </RowGroup>
      )}
      <RowGroup>
        <Row icon="plus" title="Add an exercise" onPress={() => setAdding(true)} />
        {openExactAlarmSettings && (
          <Row
            icon="bell"
            title="Rest alerts come late?"
            subtitle="Allow alarms and reminders for this app."
            onPress={openExactAlarmSettings}
          />
        )}
        <Row destructive icon="trash-2" title="Discard workout" onPress={() => setDiscarding(true)} />
      </RowGroup>
      <Dialog
        visible={isDiscarding}
        destructive
        title="Discard this workout?"
        message={`${fate}${sets.length > 0 ? `, without the ${counted(sets.length, "set")} that you logged` : ""}.`}
        confirmTitle="Discard"
        cancelTitle="Keep training"
        onConfirm={() => attempt(discardWorkout)}
        onCancel={() => setDiscarding(false)}
      />
    </Sheet>
  );
}
