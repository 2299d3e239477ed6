import { intervalsLengthSec } from "@workout/engine/plan";
import {
  intervalPhases,
  intervalsProgress,
  type IntervalsCommand,
  type OpenWorkout,
} from "@workout/engine/workout";
import { Badge, Button, Card, ProgressBar, Stack, Text } from "@/components/ui";
import { CARDIO_LABELS } from "@/constants/labels";
import { useNow } from "@/hooks/useNow";
import { clockTime, secondsUntil } from "@/utils/timeLabels";
import { send, type WorkoutView } from "../useOpenWorkout";
import { FinishButton } from "./FinishButton";
import { PlayerFrame } from "./PlayerFrame";

const PHASE_WORDS = {
  work: { title: "Work", cue: "Hard, at a pace that you can repeat every round." },
  rest: { title: "Recover", cue: "Keep moving gently and get your breath back." },
};

const control = (command: IntervalsCommand) => () => send({ type: "intervalsControlled", command });

/** The interval timer that ends a session with cardio. */
export function Intervals({
  workout,
  cardio,
}: {
  workout: WorkoutView;
  cardio: NonNullable<OpenWorkout["cardio"]>;
}) {
  const watch = workout.open.intervals;
  const { doneMs, completed } = intervalsProgress(cardio, watch, useNow());
  const phase = intervalPhases(cardio).find(({ endsAtSec }) => endsAtSec * 1000 > doneMs);
  const lengthMs = intervalsLengthSec(cardio) * 1000;
  const isRunning = watch.runningSince !== null;
  const isWorking = isRunning && phase?.kind === "work";

  return (
    <PlayerFrame
      workout={workout}
      footer={
        completed ? (
          <FinishButton workout={workout} />
        ) : isRunning ? (
          <Button icon="pause" title="Pause" onPress={control("pause")} />
        ) : (
          <Button icon="play" title={doneMs > 0 ? "Carry on" : "Start intervals"} onPress={control("run")} />
        )
      }
    >
      <Stack gap="xs">
        <Text variant="overline">Intervals</Text>
        <Text variant="title">{CARDIO_LABELS[cardio.type]}</Text>
        <Text color="muted">
          {cardio.rounds} rounds of {cardio.workSec} s hard, with {cardio.restSec} s easy between them.
        </Text>
      </Stack>
      <Card variant="hero">
        <Stack row>
          <Stack grow>
            <Text variant="metric" role="heading" aria-live="polite">
              {phase ? `Round ${phase.round} of ${cardio.rounds}` : "Intervals done"}
            </Text>
          </Stack>
          {phase && doneMs > 0 && (
            <Badge
              title={isRunning ? PHASE_WORDS[phase.kind].title : "Paused"}
              tone={isWorking ? "live" : "neutral"}
            />
          )}
        </Stack>
        <Text
          variant="entry"
          centered
          allowFontScaling={false}
          role="timer"
          aria-label="Interval time"
          color={isWorking ? "live" : "ink"}
        >
          {clockTime(phase ? secondsUntil(phase.endsAtSec * 1000, doneMs) : lengthMs / 1000)}
        </Text>
        <ProgressBar value={doneMs / lengthMs} label="Intervals" color="live" />
        {phase && (
          <Text variant="hint">
            {PHASE_WORDS[phase.kind].cue} {clockTime(secondsUntil(lengthMs, doneMs))} to go.
          </Text>
        )}
      </Card>
      {!isRunning && !completed && (
        <Stack>
          <Button
            compact
            variant="plain"
            title="I timed them myself"
            icon="check"
            onPress={control("complete")}
          />
          <FinishButton workout={workout} variant="secondary" />
        </Stack>
      )}
    </PlayerFrame>
  );
}
