import {
  choosePhase,
  nextPhaseOf,
  phaseAfter,
  PHASES,
  type Phase,
  type Programme,
} from "@workout/engine/plan";
import { repsOfPhase } from "@/components/plan/sessionFacts";
import { OptionCard, Sheet, Stack } from "@/components/ui";
import { PHASE_LABELS } from "@/constants/labels";
import { attempt } from "@/stores/attempt";
import { changePlan } from "@/stores/plan";

const AIMS: Record<Phase, string> = {
  hypertrophy: "to build muscle",
  strength: "to lift heavier",
  endurance: "to last longer",
};

export function NextPhaseSheet({ programme, onClose }: { programme: Programme; onClose: () => void }) {
  const current = programme.cycle.phase;
  const noteOn = (phase: Phase) =>
    phase === current ? " · once more" : phase === phaseAfter(current) ? " · next in turn" : "";

  function choose(phase: Phase) {
    onClose();
    return attempt(() => changePlan((plan) => choosePhase(plan, phase)));
  }

  return (
    <Sheet
      visible
      title="Next phase"
      subtitle="It starts when this cycle ends, and the phases rotate on from it."
      onClose={onClose}
    >
      <Stack role="radiogroup" aria-label="Next phase">
        {PHASES.map((phase) => (
          <OptionCard
            key={phase}
            title={PHASE_LABELS[phase]}
            hint={`${repsOfPhase(phase)}, ${AIMS[phase]}${noteOn(phase)}`}
            selected={phase === nextPhaseOf(programme)}
            onPress={() => choose(phase)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
