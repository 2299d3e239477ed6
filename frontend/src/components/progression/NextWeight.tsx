import { formatLoad, type Advice } from "@workout/engine/progression";
import { Badge, Stack, Text, type IconName } from "@/components/ui";
import type { Advised } from "@/hooks/useAdvice";

const ACTIONS: Record<Exclude<Advice["action"], "none">, { title: string; icon: IconName }> = {
  increase: { title: "Step up", icon: "arrow-up" },
  hold: { title: "Hold", icon: "repeat" },
  decrease: { title: "Step back", icon: "arrow-down" },
  convert: { title: "New range", icon: "shuffle" },
};

const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** The weight to load, with the way that it moved, and the suggestion where that is another. */
export function NextWeight({
  advice: { weight, load, loadReason, move },
  request: { exercise, unit },
}: Advised) {
  if (!weight || !load || move === "none") return null;
  const loadWords = formatLoad(exercise, load, unit);
  return (
    <>
      <Stack row>
        <Stack grow>
          <Text variant="timer">
            {loadReason ? `Load ${loadWords}` : capitalised(loadWords)}
            {exercise.perHand && load.weightKg > 0 && <Text variant="hint"> per hand</Text>}
          </Text>
        </Stack>
        <Badge {...ACTIONS[move]} tone={move === "increase" ? "live" : "neutral"} />
      </Stack>
      {loadReason && (
        <Text color="muted">
          Suggested: <Text variant="row">{formatLoad(exercise, weight, unit)}</Text>
        </Text>
      )}
    </>
  );
}
