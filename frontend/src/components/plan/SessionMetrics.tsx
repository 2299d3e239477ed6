import type { LimitedSession } from "@workout/engine/plan";
import { Metric, MetricRow } from "@/components/ui";
import { totalSets } from "./sessionFacts";

export function SessionMetrics({ session, minutes }: LimitedSession) {
  const isPaired = session.blocks.every(({ items }) => items.length === 2);
  return (
    <MetricRow>
      <Metric label="Estimated" value={minutes} unit="min" />
      <Metric noun={isPaired ? "Paired block" : "Block"} value={session.blocks.length} />
      <Metric noun="Set" value={totalSets(session)} />
    </MetricRow>
  );
}
