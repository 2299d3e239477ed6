import { formatLoad, type Advice } from "@workout/engine/progression";
import { Badge, Stack, Text, type IconName } from "@/components/ui";
import type { Advised } from "@/hooks/useAdvice";

const ACTIONS: Record<Exclude<Advice["action"], "none">, { title: string; icon: IconName }> = {
  increase: { title: "Step up", icon: "arrow-up" },
  hold: { title: "Hold", icon: "repeat" },
  decrease: { title: "Step back", icon: "arrow-down" },
  convert: { title: "New range", icon: "shuffle" },
};

/** A suggested weight with the way that it moved, unless the load goes another way. */
export function NextWeight({ advice: { weight, action, loadReason }, request: { exercise, unit } }: Advised) {
  if (!weight || action === "none") return null;
  const load = formatLoad(exercise, weight, unit);
  return (
    <Stack row>
      <Stack grow>
        <Text variant="timer">
          {load.charAt(0).toUpperCase() + load.slice(1)}
          {exercise.perHand && weight.weightKg > 0 && <Text variant="hint"> per hand</Text>}
        </Text>
      </Stack>
      {loadReason ? (
        <Badge title="Suggested" tone="neutral" />
      ) : (
        <Badge {...ACTIONS[action]} tone={action === "increase" ? "live" : "neutral"} />
      )}
    </Stack>
  );
}
