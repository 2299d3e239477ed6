import { exerciseById } from "@workout/engine/catalog";
import { choiceAfterRollover, pendingProgressions } from "@workout/engine/plan";
import { ProgressionNotice } from "@/components/plan/CycleNotices";
import { Notice } from "@/components/plan/Notice";
import { Button } from "@/components/ui";
import { attempt } from "@/stores/attempt";
import { usePlan } from "@/stores/plan";
import { swapPlanItem } from "@/stores/swaps";

/** A harder step that this workout earned, with the choice to keep the current move. */
export function HarderStep({ exerciseId }: { exerciseId: string }) {
  const programme = usePlan((plan) => plan.programme);
  if (!programme) return null;
  const pending = pendingProgressions(programme).find(({ from }) => from === exerciseId);
  if (pending) return <ProgressionNotice earned={pending} />;

  const choice = choiceAfterRollover(programme, exerciseId);
  if (!choice) return null;
  const { to, kept, reversal } = choice;
  const { name } = exerciseById(exerciseId);
  const harder = exerciseById(to).name;
  return (
    <Notice
      icon="award"
      title={kept ? `You are keeping ${name}` : `You have earned ${harder}`}
      message={kept ? `It stays in place of ${harder} for the new cycle.` : `It takes over from ${name} now.`}
    >
      <Button
        compact
        variant="secondary"
        title={kept ? "Move up after all" : "Keep current"}
        label={kept ? `Move up after all, to ${harder}` : `Keep current, ${name}`}
        onPress={() => attempt(() => swapPlanItem(reversal))}
      />
    </Notice>
  );
}
