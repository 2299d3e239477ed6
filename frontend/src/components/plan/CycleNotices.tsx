import { exerciseById } from "@workout/engine/catalog";
import { keepCurrentMove, type EarnedProgression } from "@workout/engine/plan";
import { Button } from "@/components/ui";
import { attempt } from "@/stores/attempt";
import { changePlan } from "@/stores/plan";
import { Notice } from "./Notice";

export const DeloadNotice = () => (
  <Notice
    icon="battery-charging"
    title="Deload week"
    message="Fewer sets on purpose, so that you recover and start the next cycle fresh."
  />
);

export function ProgressionNotice({ earned: { from, to, kept } }: { earned: EarnedProgression }) {
  const current = exerciseById(from).name;
  const harder = exerciseById(to).name;
  return (
    <Notice
      icon="award"
      title={kept ? `You are keeping ${current}` : `You have earned ${harder}`}
      message={
        kept
          ? `${harder} is yours if you change your mind this cycle.`
          : `It takes over from ${current} next cycle.`
      }
    >
      <Button
        title={kept ? "Move up after all" : "Keep current"}
        label={kept ? `Move up after all, to ${harder}` : `Keep current, ${current}`}
        variant="secondary"
        compact
        onPress={() => attempt(() => changePlan((plan) => keepCurrentMove(plan, from, !kept)))}
      />
    </Notice>
  );
}
