import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { isDeloadWeek, minutesWithin, type PlanSession, type Programme } from "@workout/engine/plan";
import { useState } from "react";
import { ElsewhereNotice } from "@/components/gyms/Elsewhere";
import { DeloadNotice } from "@/components/plan/CycleNotices";
import { EditSessionChip } from "@/components/plan/EditSessionChip";
import { LoggedWorkoutLink } from "@/components/plan/LoggedWorkoutLink";
import { SessionBadge } from "@/components/plan/SessionBadge";
import { SessionBlocks } from "@/components/plan/SessionBlocks";
import { placeInCycle, sessionStateOn } from "@/components/plan/sessionFacts";
import { SessionMetrics } from "@/components/plan/SessionMetrics";
import { SkipDialog } from "@/components/plan/SkipDialog";
import { PremiumLock } from "@/components/premium/PremiumLock";
import { Button, ChipRow, EmptyState, Screen, Stack, Text } from "@/components/ui";
import { SESSION_KIND_LABELS } from "@/constants/labels";
import { useGate } from "@/hooks/useGate";
import { useSessionThere } from "@/hooks/useVenue";
import { useLimitsStartedWith } from "@/stores/limits";
import { usePlan } from "@/stores/plan";
import { useToday } from "@/stores/today";
import { longDate } from "@/utils/dateLabels";
import { MoveSheet } from "./MoveSheet";

export function SessionPreviewScreen({ route }: StaticScreenProps<{ sessionId: string }>) {
  const navigation = useNavigation();
  const programme = usePlan((state) => state.programme);
  const session = programme?.cycle.sessions.find(({ id }) => id === route.params.sessionId);
  if (programme && session) return <Preview programme={programme} session={session} />;
  return (
    <Screen onBack={navigation.goBack}>
      <EmptyState
        icon="flag"
        title="Your plan has moved on"
        message="Go back to see the sessions that are ahead."
      />
    </Screen>
  );
}

function Preview({ programme, session }: { programme: Programme; session: PlanSession }) {
  const navigation = useNavigation();
  const today = useToday((state) => state.today);
  const isLocked = useGate().isSessionLocked(session);
  const there = useSessionThere(session, programme);
  const limits = useLimitsStartedWith(session);
  const [asking, setAsking] = useState<"move" | "skip" | null>(null);
  const close = () => setAsking(null);
  const canChange = session.status === "planned" && !isLocked;

  return (
    <Screen
      onBack={navigation.goBack}
      headerRight={<SessionBadge state={sessionStateOn(session, today)} />}
      footer={
        canChange && (
          <Stack row>
            <Stack grow>
              <Button title="Move" icon="calendar" variant="secondary" onPress={() => setAsking("move")} />
            </Stack>
            <Stack grow>
              <Button
                title="Skip"
                icon="skip-forward"
                variant="secondary"
                onPress={() => setAsking("skip")}
              />
            </Stack>
          </Stack>
        )
      }
    >
      <Stack gap="xs">
        <Text variant="overline">{longDate(session.date)}</Text>
        <Text variant="title">{SESSION_KIND_LABELS[session.kind]}</Text>
        <Text color="muted">{placeInCycle(programme.cycle, session.weekNo)}</Text>
      </Stack>
      {session.status === "done" ? (
        <LoggedWorkoutLink date={session.date} />
      ) : (
        <SessionMetrics session={there} minutes={minutesWithin(there, limits, programme)} />
      )}
      {canChange && (
        <ChipRow>
          <EditSessionChip sessionId={session.id} />
        </ChipRow>
      )}
      {canChange && <ElsewhereNotice planned={session} there={there} />}
      {canChange && isDeloadWeek(session.weekNo) && <DeloadNotice />}
      {isLocked ? (
        <PremiumLock feature="plan" />
      ) : (
        <SessionBlocks programme={programme} session={session} trained={there} />
      )}
      {canChange && asking === "move" && (
        <MoveSheet programme={programme} session={session} onClose={close} />
      )}
      <SkipDialog
        session={asking === "skip" ? session : null}
        onClose={close}
        onSkipped={navigation.goBack}
      />
    </Screen>
  );
}
