import { exerciseById } from "@workout/engine/catalog";
import {
  itemsOf,
  shorterLengths,
  withinLimits,
  type LimitedSession,
  type Limits,
  type PlanSession,
  type Programme,
} from "@workout/engine/plan";
import { useState } from "react";
import { ElsewhereChip } from "@/components/gyms/Elsewhere";
import { EditSessionChip } from "@/components/plan/EditSessionChip";
import { totalSets } from "@/components/plan/sessionFacts";
import { Chip, ChipRow, OptionCard, Sheet, Stack, Text } from "@/components/ui";
import { counted } from "@/constants/labels";
import { attempt } from "@/stores/attempt";
import { limitToday } from "@/stores/limits";

interface Props {
  programme: Programme;
  /** As today's gym has it. */
  session: PlanSession;
  limits: Limits;
}

function difference(planned: PlanSession, { session, minutes }: LimitedSession, limits: Limits): string {
  const kept = itemsOf(session);
  const leftOut = itemsOf(planned)
    .filter(({ id }) => !kept.some((item) => item.id === id))
    .map(({ exerciseId }) => exerciseById(exerciseId).name)
    .concat(planned.cardio && !session.cardio ? ["the intervals"] : []);
  const hasFewerSets = itemsOf(planned).some(({ id, sets }) =>
    kept.some((item) => item.id === id && item.sets < sets),
  );
  return [
    limits.oneAtATime && "Straight sets, with full rests.",
    limits.minutes !== null && minutes > limits.minutes && `The main lifts alone take ${minutes} minutes.`,
    leftOut.length > 0 && `Left out: ${leftOut.join(", ")}.`,
    hasFewerSets && "Some exercises have fewer sets.",
    "Only for today.",
  ]
    .filter(Boolean)
    .join(" ");
}

/** The ways to fit the session to the day, which cost no tap to those who want none. */
export function TodayLimits({ programme, session, limits }: Props) {
  const [isAsking, setAsking] = useState(false);
  const { minutes, oneAtATime } = limits;
  return (
    <Stack gap="xs">
      <ChipRow>
        <Chip
          icon="clock"
          role="button"
          title={minutes === null ? "Short on time" : `I have ${minutes} minutes`}
          selected={minutes !== null}
          onPress={() => setAsking(true)}
        />
        <Chip
          icon="users"
          title="One at a time"
          selected={oneAtATime}
          onPress={() =>
            attempt(() => limitToday((before) => ({ ...before, oneAtATime: !before.oneAtATime })))
          }
        />
        <ElsewhereChip />
        <EditSessionChip sessionId={session.id} />
      </ChipRow>
      {(minutes !== null || oneAtATime) && (
        <Text variant="hint" aria-live="polite">
          {difference(session, withinLimits(session, limits, programme), limits)}
        </Text>
      )}
      {isAsking && (
        <TimeSheet programme={programme} session={session} limits={limits} onClose={() => setAsking(false)} />
      )}
    </Stack>
  );
}

function TimeSheet({ programme, session, limits, onClose }: Props & { onClose: () => void }) {
  function choose(minutes: number | null) {
    onClose();
    return attempt(() => limitToday((before) => ({ ...before, minutes })));
  }
  return (
    <Sheet
      visible
      title="How long do you have?"
      subtitle="The main lifts stay, and your plan does not change."
      onClose={onClose}
    >
      <Stack role="radiogroup" aria-label="Time">
        {[...shorterLengths(session, limits.oneAtATime, programme), null].map((minutes) => {
          const option = withinLimits(session, { ...limits, minutes }, programme);
          return (
            <OptionCard
              key={minutes ?? "whole"}
              title={minutes === null ? `The whole session, ${option.minutes} minutes` : `${minutes} minutes`}
              hint={[
                counted(itemsOf(option.session).length, "exercise"),
                counted(totalSets(option.session), "set"),
                ...(option.session.cardio ? ["intervals"] : []),
              ].join(" · ")}
              selected={minutes === limits.minutes}
              onPress={() => choose(minutes)}
            />
          );
        })}
      </Stack>
    </Sheet>
  );
}
