import { exerciseById } from "@workout/engine/catalog";
import { effortCue } from "@workout/engine/plan";
import { formatSet } from "@workout/engine/progression";
import { rackFor, type Weight } from "@workout/engine/weights";
import { warmUpSets, type ItemProgress } from "@workout/engine/workout";
import { AdviceNote } from "@/components/progression/AdviceNote";
import { Button, Stack, Text } from "@/components/ui";
import type { Advised } from "@/hooks/useAdvice";
import { useGate } from "@/hooks/useGate";
import { attempt } from "@/stores/attempt";
import { currentProgramme } from "@/stores/plan";
import { currentProfile } from "@/stores/profile";
import { swapPlanItem } from "@/stores/swaps";

interface Props extends Advised {
  sessionId: string | null;
  current: ItemProgress;
  /** The weight in the field. */
  weight: Weight | null;
  hasStarted: boolean;
  onChoose: () => void;
}

/** The reason for the weight, the alternatives, the warm-up and how hard to go. */
export function Guidance({ advice, request, sessionId, current, weight, hasStarted, onChoose }: Props) {
  const gate = useGate();
  const { item, blockNo } = current;
  const { phase, sessions } = currentProgramme().cycle;
  const weekNo = sessions.find(({ id }) => id === sessionId)?.weekNo;
  const { exercise, unit, adviceState, ownEquipment = null } = request;
  const warmUp =
    weight && !hasStarted
      ? warmUpSets(exercise, { ...item, blockNo }, weight, rackFor(exercise, unit, ownEquipment))
      : [];
  const cue = item.isPlanned && weekNo ? effortCue(item, { phase, weekNo }, currentProfile()) : null;
  const easier = advice.easierExerciseId;
  return (
    <Stack>
      {adviceState && (
        <AdviceNote advice={advice} request={request} offersAlternatives={!hasStarted} onChoose={onChoose} />
      )}
      {!adviceState && !hasStarted && <Text>{advice.nextStep}</Text>}
      {easier && item.isPlanned && !hasStarted && (
        <Button
          compact
          variant="secondary"
          title={`Do ${exerciseById(easier).name} today`}
          onPress={() =>
            gate.guard("swaps", () =>
              attempt(() => swapPlanItem({ itemId: item.id, exerciseId: easier, scope: "session" })),
            )
          }
        />
      )}
      {warmUp.length > 0 && (
        <Text variant="hint">
          <Text variant="chip">Warm up, no need to log: </Text>
          {warmUp.map((set) => formatSet(exercise, set, unit).replace(/ /g, "\u00a0")).join(", ")}
        </Text>
      )}
      {cue && (adviceState || hasStarted) && <Text variant="hint">{cue}</Text>}
    </Stack>
  );
}
