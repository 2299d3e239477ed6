import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { exerciseById, type Exercise } from "@workout/engine/catalog";
import {
  addItem,
  itemsOf,
  minutesWithin,
  NO_LIMITS,
  type PlanItem,
  type PlanSession,
  type Programme,
} from "@workout/engine/plan";
import { formatRange } from "@workout/engine/progression";
import { useState } from "react";
import { ExerciseRow } from "@/components/plan/ExerciseRow";
import { SessionMetrics } from "@/components/plan/SessionMetrics";
import { PlanExercisePicker } from "@/components/swap/PlanExercisePicker";
import { Button, EmptyState, RowGroup, Screen, Stack, Text } from "@/components/ui";
import { SESSION_KIND_LABELS } from "@/constants/labels";
import { attempt } from "@/stores/attempt";
import { changePlan, usePlan } from "@/stores/plan";
import { showToast } from "@/stores/toast";
import { CycleEdits } from "./CycleEdits";
import { ItemSheet } from "./ItemSheet";

export function EditSessionScreen({ route }: StaticScreenProps<{ sessionId: string }>) {
  const navigation = useNavigation();
  const programme = usePlan((state) => state.programme);
  const session = programme?.cycle.sessions.find(({ id }) => id === route.params.sessionId);
  if (programme && session?.status === "planned") return <Editor programme={programme} session={session} />;
  return (
    <Screen onBack={navigation.goBack}>
      <EmptyState
        icon="flag"
        title="This session can no longer be changed"
        message="Go back to see those ahead."
      />
    </Screen>
  );
}

function Editor({ programme, session }: { programme: Programme; session: PlanSession }) {
  const navigation = useNavigation();
  const [itemId, setItemId] = useState<string | null>(null);
  const [isAdding, setAdding] = useState(false);
  const item = itemsOf(session).find(({ id }) => id === itemId);

  async function add({ id, name }: Exercise) {
    if (await attempt(() => changePlan((plan, context) => addItem(plan, session.id, id, context))))
      showToast(`${name} is added to day ${session.dayNo} for the rest of this cycle.`);
  }

  return (
    <Screen
      onBack={navigation.goBack}
      footer={
        <Button title="Add an exercise" icon="plus" variant="secondary" onPress={() => setAdding(true)} />
      }
    >
      <Stack gap="xs">
        <Text variant="overline">{`Day ${session.dayNo} · ${SESSION_KIND_LABELS[session.kind]}`}</Text>
        <Text variant="title">Make it yours</Text>
        <Text color="muted">Tap an exercise to change or remove it. Changes last until this cycle ends.</Text>
      </Stack>
      <SessionMetrics session={session} minutes={minutesWithin(session, NO_LIMITS, programme)} />
      <CycleEdits programme={programme} />
      {session.blocks.map((block, at) => (
        <RowGroup key={at} title={`Block ${at + 1}`}>
          {block.items.map((one) => (
            <ItemRow key={one.exerciseId} item={one} onPress={() => setItemId(one.id)} />
          ))}
        </RowGroup>
      ))}
      {item && (
        <ItemSheet programme={programme} session={session} item={item} onClose={() => setItemId(null)} />
      )}
      {isAdding && (
        <PlanExercisePicker
          title="Add an exercise"
          programme={programme}
          session={session}
          onPick={add}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}

function ItemRow({ item, onPress }: { item: PlanItem; onPress: () => void }) {
  const exercise = exerciseById(item.exerciseId);
  const target = `${item.sets} × ${formatRange(exercise, item)} · rest ${item.restSec} s`;
  return (
    <ExerciseRow exercise={exercise} label={`Change ${exercise.name}, ${target}`} onPress={onPress}>
      <Text variant="hint">{target}</Text>
    </ExerciseRow>
  );
}
