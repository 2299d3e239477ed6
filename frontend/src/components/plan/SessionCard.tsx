import { isOpen, itemsOf, minutesWithin, type PlanSession, type Programme } from "@workout/engine/plan";
import { ExerciseStill } from "@/components/ExerciseStill";
import { Card, Icon, Stack, Text, Touchable, useIsCramped } from "@/components/ui";
import { CARDIO_LABELS, counted, SESSION_KIND_LABELS } from "@/constants/labels";
import { useGate } from "@/hooks/useGate";
import { useSessionThere } from "@/hooks/useVenue";
import { exerciseOf } from "@/stores/customExercises";
import { useLimitsStartedWith } from "@/stores/limits";
import { useToday } from "@/stores/today";
import { longDate, shortDate } from "@/utils/dateLabels";
import { SessionBadge } from "./SessionBadge";
import { SESSION_STATE_LABELS, sessionStateOn, totalSets } from "./sessionFacts";
import { useOpenSession } from "./useOpenSession";

const LIFTS_SHOWN = 2;

export function SessionCard({ programme, session: planned }: { programme: Programme; session: PlanSession }) {
  const session = useSessionThere(planned, programme);
  const limits = useLimitsStartedWith(planned);
  const openSession = useOpenSession();
  const isCramped = useIsCramped();
  const isLocked = useGate().isSessionLocked(session);
  const state = useToday(({ today }) => sessionStateOn(session, today));
  const kind = SESSION_KIND_LABELS[session.kind];
  const leads = session.blocks
    .slice(0, LIFTS_SHOWN)
    .flatMap(({ items }) => items.slice(0, 1))
    .map(({ exerciseId }) => exerciseOf(exerciseId));
  const size = [
    `${minutesWithin(session, limits, programme)} min`,
    counted(totalSets(session), "set"),
    ...(session.cardio ? [CARDIO_LABELS[session.cardio.type]] : []),
  ];
  const status = isLocked ? "Locked" : SESSION_STATE_LABELS[state];
  const isClosed = !isOpen(session);
  const showsLifts = !isLocked && !isClosed && !isCramped;
  return (
    <Touchable
      label={[`${kind} session`, longDate(session.date), status, ...(isClosed ? [] : size)].join(", ")}
      onPress={() => openSession(session)}
    >
      <Card>
        <Stack row>
          <Stack grow gap="xxs">
            <Text variant="overline">{`Day ${session.dayNo} · ${shortDate(session.date)}`}</Text>
            <Text variant="metric" color={state === "skipped" ? "muted" : "ink"}>
              {kind}
            </Text>
            {!isClosed && <Text variant="hint">{size.join(" · ")}</Text>}
            {isCramped && !isLocked && (
              <Stack row>
                <SessionBadge state={state} />
              </Stack>
            )}
          </Stack>
          {isLocked ? (
            <Icon name="lock" color="premium" />
          ) : (
            <>
              {!isCramped && <SessionBadge state={state} />}
              <Icon name="chevron-right" size="small" color="muted" />
            </>
          )}
        </Stack>
        {showsLifts && (
          <Stack row gap="md">
            <Stack row gap="xs">
              {leads.map(({ id }) => (
                <ExerciseStill key={id} exerciseId={id} />
              ))}
            </Stack>
            <Stack grow>
              <Text variant="hint">
                {`${leads.map(({ name }) => name).join(", ")} and\u00a0${itemsOf(session).length - leads.length}\u00a0more`}
              </Text>
            </Stack>
          </Stack>
        )}
      </Card>
    </Touchable>
  );
}
