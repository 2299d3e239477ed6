import { exerciseById } from "@workout/engine/catalog";
import { doneSets, formatCount, formatRange, countOf } from "@workout/engine/progression";
import { blockOf, prefill, stationAfter, type Station, type WorkoutSet } from "@workout/engine/workout";
import { useRef, useState } from "react";
import type { TextInput } from "react-native";
import { Button, Stack } from "@/components/ui";
import { useAdvice } from "@/hooks/useAdvice";
import { attempt } from "@/stores/attempt";
import { goTo } from "@/stores/player";
import type { Workout } from "../useOpenWorkout";
import { BlockTabs } from "./BlockTabs";
import { Guidance } from "./Guidance";
import { HoldTimer } from "./HoldTimer";
import { LogButtons } from "./LogButtons";
import { PlayerFrame } from "./PlayerFrame";
import { draftOf, readDraft, type Draft } from "./setEntry";
import { SetFields } from "./SetFields";
import { SetList } from "./SetList";
import { StationHeading } from "./StationHeading";

type Place = Pick<WorkoutSet, "planItemId" | "exerciseId" | "setNo">;

const keyOf = ({ planItemId, exerciseId, setNo }: Place) => `${planItemId} ${exerciseId} ${setNo}`;

function MoveOnButton({ next }: { next: Station | null }) {
  const title = next ? `Next: ${exerciseById(next.item.exerciseId).name}` : "Continue";
  return <Button title={title} onPress={() => attempt(() => goTo(next?.item.id ?? null))} />;
}

/** One exercise of a block, with its next set ready to log. */
export function StationPage({ workout, station }: { workout: Workout; station: Station }) {
  const { session, stations } = workout;
  const { item, logged, setCount, openSetNo } = station;
  const advised = useAdvice(item, session.date);
  const { exercise, unit } = advised.request;
  const weightInput = useRef<TextInput>(null);
  // By set, so that what was typed survives a look at the other exercise.
  const [drafts, setDrafts] = useState<Record<string, Partial<Draft>>>({});
  const [refusedKey, setRefusedKey] = useState<string | null>(null);

  const place = { planItemId: item.id, exerciseId: exercise.id, setNo: openSetNo ?? setCount };
  const key = keyOf(place);
  const setsToday = logged.filter((set) => set.exerciseId === exercise.id);
  const filled = prefill(advised.request, advised.advice, place.setNo, setsToday);
  const typed = drafts[key];
  const entry = readDraft(
    { reps: typed?.reps ?? filled.reps, weight: typed?.weight ?? filled.weight ?? "" },
    exercise,
    unit,
  );
  const edit = (change: Partial<Draft>, at = key) =>
    setDrafts((all) => ({ ...all, [at]: { ...all[at], ...change } }));

  function refuse() {
    setRefusedKey(key);
    if (!entry.weight.parsed.ok) weightInput.current?.focus();
  }

  const block = blockOf(stations, item.blockNo);
  const blockCount = session.blocks.length;
  const progress = openSetNo === null ? "Done" : `Set ${openSetNo} of ${setCount}`;
  const { goal } = advised.advice;
  const target =
    goal > countOf(exercise, item.repHigh) ? formatCount(exercise, goal) : formatRange(exercise, item);

  return (
    <PlayerFrame
      workout={workout}
      onUndo={(set) => set.status === "done" && edit(draftOf(set), keyOf(set))}
      footer={
        openSetNo === null ? (
          <MoveOnButton next={stationAfter(stations, item)} />
        ) : (
          <LogButtons {...advised} place={place} entry={entry} setsToday={setsToday} onInvalid={refuse} />
        )
      }
    >
      <Stack gap="md">
        <BlockTabs block={block} current={station} />
        <StationHeading
          exercise={exercise}
          itemId={item.id}
          position={`Block ${item.blockNo} of ${blockCount} · ${progress}`}
        />
        {openSetNo !== null && (
          <>
            <SetFields
              exercise={exercise}
              unit={unit}
              entry={entry}
              onChange={edit}
              flagsEmpty={refusedKey === key}
              repsAside={`Target ${target}`}
              weightRef={weightInput}
            >
              {exercise.timed && <HoldTimer key={key} onTimed={(reps) => edit({ reps })} />}
            </SetFields>
            <Guidance
              {...advised}
              session={session}
              item={item}
              weight={entry.weight.parsed.ok ? entry.weight.parsed.value : null}
              hasStarted={doneSets(setsToday).length > 0}
              onChoose={() => edit({ weight: undefined })}
            />
          </>
        )}
      </Stack>
      {[station, ...block.filter((other) => other !== station)].map((shown) => (
        <SetList key={shown.item.id} station={shown} unit={unit} />
      ))}
    </PlayerFrame>
  );
}
