import { minutesWithin, withinLimits, type Programme, type TodayView } from "@workout/engine/plan";
import { sessionInHand } from "@workout/engine/workout";
import type { ReactNode } from "react";
import { GapsNotice } from "@/components/plan/GapsNotice";
import { SessionBlocks } from "@/components/plan/SessionBlocks";
import { SessionMetrics } from "@/components/plan/SessionMetrics";
import { WeekEffort } from "@/components/plan/WeekEffort";
import { Stack } from "@/components/ui";
import { useLimitsOn } from "@/stores/limits";
import { useToday } from "@/stores/today";
import { useWorkout } from "@/stores/workout";
import { TodayLimits } from "./TodayLimits";

interface Props {
  programme: Programme;
  view: TodayView;
  /** They go between its figures and its blocks. */
  notices: ReactNode;
}

/** The session as it will be trained today, or as it is being trained. */
export function TodaySession({ programme, view: { state, session }, notices }: Props) {
  const isStarted = state === "in_progress";
  const limits = useLimitsOn(useToday(({ today }) => (isStarted ? session.date : today)));
  const open = useWorkout((workout) => (workout.open?.sessionId === session.id ? workout.open : null));
  const trained = open ? sessionInHand(session, open) : withinLimits(session, limits, programme).session;
  return (
    <>
      <Stack gap="md">
        <SessionMetrics session={trained} minutes={minutesWithin(trained, limits, programme)} />
        <WeekEffort programme={programme} weekNo={session.weekNo} />
        {!isStarted && <TodayLimits programme={programme} session={session} limits={limits} />}
      </Stack>
      {notices}
      <SessionBlocks programme={programme} session={session} trained={trained} />
      <GapsNotice programme={programme} />
    </>
  );
}
