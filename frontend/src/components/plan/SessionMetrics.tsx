import { estimatedMinutes, type PlanSession, type Programme } from "@workout/engine/plan";
import { Metric, MetricRow } from "@/components/ui";
import { totalSets } from "./sessionFacts";

export function SessionMetrics({ programme, session }: { programme: Programme; session: PlanSession }) {
  const minutes = estimatedMinutes(session, programme.cycle.phase, programme.memory.builtFor);
  return (
    <MetricRow>
      <Metric label="Estimated" value={minutes} unit="min" />
      <Metric noun="Paired block" value={session.blocks.length} />
      <Metric noun="Set" value={totalSets(session)} />
    </MetricRow>
  );
}
