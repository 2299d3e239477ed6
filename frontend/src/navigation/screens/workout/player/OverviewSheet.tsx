import { exerciseById } from "@workout/engine/catalog";
import { formatRange } from "@workout/engine/progression";
import { blockOf, type Station } from "@workout/engine/workout";
import { useState } from "react";
import { Badge, Dialog, Icon, Row, RowGroup, Sheet } from "@/components/ui";
import { CARDIO_LABELS, counted, SESSION_KIND_LABELS } from "@/constants/labels";
import { openExactAlarmSettings } from "@/services/exactAlarms";
import { attempt } from "@/stores/attempt";
import { goTo } from "@/stores/player";
import { discardWorkout } from "@/stores/workout";
import type { Workout } from "../useOpenWorkout";
import { FinishButton } from "./FinishButton";

function StationRow({
  station,
  isCurrent,
  onPress,
}: {
  station: Station;
  isCurrent: boolean;
  onPress: () => void;
}) {
  const { item, logged, setCount, openSetNo } = station;
  const exercise = exerciseById(item.exerciseId);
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
export function OverviewSheet({ workout, onClose }: { workout: Workout; onClose: () => void }) {
  const [isDiscarding, setDiscarding] = useState(false);
  const { session, stations, sets } = workout;
  const blockNos = session.blocks.map((_, at) => at + 1);

  function show(itemId: string | null) {
    onClose();
    void attempt(() => goTo(itemId));
  }

  return (
    <Sheet
      visible
      title={SESSION_KIND_LABELS[session.kind]}
      subtitle="Station busy? Pick another and come back."
      onClose={onClose}
      footer={<FinishButton workout={workout} />}
    >
      {blockNos.map((blockNo) => (
        <RowGroup key={blockNo} title={`Block ${blockNo}`}>
          {blockOf(stations, blockNo).map((station) => (
            <StationRow
              key={station.item.id}
              station={station}
              isCurrent={station === workout.station}
              onPress={() => show(station.item.id)}
            />
          ))}
        </RowGroup>
      ))}
      {session.cardio && (
        <RowGroup title="Intervals">
          <Row
            title={CARDIO_LABELS[session.cardio.type]}
            subtitle={counted(session.cardio.rounds, "round")}
            onPress={() => show(null)}
          />
        </RowGroup>
      )}
      <RowGroup>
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
        message={`It goes back into your plan${sets.length > 0 ? `, without the ${counted(sets.length, "set")} that you logged` : ""}.`}
        confirmTitle="Discard"
        cancelTitle="Keep training"
        onConfirm={() => attempt(discardWorkout)}
        onCancel={() => setDiscarding(false)}
      />
    </Sheet>
  );
}
